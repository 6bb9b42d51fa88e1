import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../theme/iconName';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

interface SectionHeaderProps {
  icon: IconName;
  title: string;
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  icon,
  title,
  caption,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.row, style]}>
      <IconBadge icon={icon} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted" isCompact>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
