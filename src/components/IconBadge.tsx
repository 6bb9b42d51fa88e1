import { View } from 'react-native';
import type { IconName } from '../theme/iconName';
import { createThemedStyles } from '../theme/theme';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
}

export function IconBadge({ icon, size = 26 }: IconBadgeProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color="accentText" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}));
