import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { SPACING } from '../theme/tokens';

interface FormFieldProps {
  label: string;
  hint?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function FormField({ label, hint, children, style }: FormFieldProps) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.header}>
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
