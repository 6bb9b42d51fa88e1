import { View } from 'react-native';
import type { IconName } from '../theme/iconName';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { PressableScale } from './PressableScale';

interface MenuItemProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function MenuItem({
  icon,
  label,
  description,
  isDestructive,
  onPress,
}: MenuItemProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={
        description === undefined ? label : `${label}, ${description}`
      }
      onPress={onPress}
      style={styles.item}
    >
      <IconBadge icon={icon} size={36} />
      <View style={styles.text}>
        <AppText variant="strong" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  item: {
    ...surfaces.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
  },
  text: { flex: 1 },
}));
