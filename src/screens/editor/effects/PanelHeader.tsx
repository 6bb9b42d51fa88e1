import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';

interface PanelHeaderProps {
  title: string;
  /** Shows a button that returns to the layer list. */
  onBack?: () => void;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function PanelHeader({ title, onBack, children }: PanelHeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label="All layers"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    marginTop: SPACING.sm,
  },
  backButton: { marginLeft: -12, marginRight: -SPACING.xs },
  title: { flex: 1 },
});
