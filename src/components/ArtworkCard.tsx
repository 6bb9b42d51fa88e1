import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { GRID_GUTTER } from './useCardGrid';

interface ArtworkCardProps {
  title: string;
  caption?: string;
  /** Fills the picture area. */
  picture: ReactNode;
  pictureAspect?: number;
  /** Shows the animated badge. Null for a still design. */
  loopDurationSec: number | null;
  /** An `IconButton` beside the title. */
  accessory: ReactNode;
  onPress: () => void;
  onLongPress: () => void;
  /** Offers the long press to screen readers as a named action. */
  longPressLabel?: string;
}

/** One cell of the Gallery or preset grid. */
export function ArtworkCard({
  title,
  caption,
  picture,
  pictureAspect = 1,
  loopDurationSec,
  accessory,
  onPress,
  onLongPress,
  longPressLabel,
}: ArtworkCardProps) {
  const styles = useStyles();
  const labelParts = [title, caption, loopDurationSec !== null && 'animated'];

  return (
    <View style={styles.cell}>
      <PressableScale
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        onLongPress={onLongPress}
        accessibilityActions={
          longPressLabel ? [{ name: 'longpress', label: longPressLabel }] : []
        }
        onAccessibilityAction={onLongPress}
        style={styles.card}
      >
        <View style={[styles.picture, { aspectRatio: pictureAspect }]}>
          {picture}
        </View>
        {loopDurationSec !== null && (
          <View style={styles.badge}>
            <Icon name="play" size={10} color="artworkLight" />
            <AppText variant="captionStrong" color="artworkLight">
              {`${Number(loopDurationSec.toFixed(1))} s`}
            </AppText>
          </View>
        )}
        <View style={styles.footer}>
          <AppText variant="strong" numberOfLines={1}>
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {caption}
            </AppText>
          )}
        </View>
      </PressableScale>
      <View style={styles.overlay}>
        <View style={[styles.pictureSpacer, { aspectRatio: pictureAspect }]} />
        <View style={styles.accessory}>{accessory}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  cell: { margin: GRID_GUTTER / 2 },
  card: { ...surfaces.card, borderWidth: 0 },
  picture: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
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
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: MIN_TOUCH_SIZE - SPACING.xs,
    paddingVertical: 9,
  },
  // The accessory is a sibling of the card, since screen readers cannot reach nested buttons.
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  pictureSpacer: { pointerEvents: 'none' },
  accessory: { flex: 1, alignSelf: 'flex-end', justifyContent: 'center' },
}));
