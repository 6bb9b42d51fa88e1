import type { ComponentProps } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { splitCopySuffix } from '../document/projectName';
import { AppText } from './AppText';

interface NameTextProps extends Pick<
  ComponentProps<typeof AppText>,
  'role' | 'variant' | 'color' | 'isCompact' | 'numberOfLines'
> {
  name: string;
  style?: StyleProp<ViewStyle>;
}

/** A name that is truncated before its "copy" suffix, which tells it from the original. */
export function NameText({
  name,
  role,
  numberOfLines = 1,
  style,
  ...textProps
}: NameTextProps) {
  const { baseName, suffix } = splitCopySuffix(name);
  return (
    <View
      accessible={role !== undefined}
      role={role}
      style={[styles.row, style]}
    >
      <AppText
        {...textProps}
        numberOfLines={suffix === '' ? numberOfLines : 1}
        style={styles.baseName}
      >
        {baseName}
      </AppText>
      {suffix !== '' && (
        <AppText {...textProps} style={styles.suffix}>
          {suffix}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  baseName: { flexShrink: 1 },
  suffix: { flexShrink: 0 },
});
