import { View } from 'react-native';
import type { IconName } from '../theme/iconName';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ArtworkBadgeProps {
  label: string;
  icon?: IconName;
}

/** A caption in the top left corner of a picture, legible on any colour. */
export function ArtworkBadge({ label, icon }: ArtworkBadgeProps) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={10} color="artworkLight" />}
      <AppText variant="captionStrong" color="artworkLight" isCompact>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.artworkScrim,
  },
}));
