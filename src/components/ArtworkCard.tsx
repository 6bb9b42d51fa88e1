import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  REGULAR_LAYOUT_MIN_WIDTH,
  SPACING,
} from '../theme/tokens';
import { formatSeconds } from '../utils/format';
import { AppText } from './AppText';
import { ArtworkBadge } from './ArtworkBadge';
import { NameText } from './NameText';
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
  /** An `IconButton` beside the last line of text. */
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
  const isNarrowWindow = useWindowDimensions().width < REGULAR_LAYOUT_MIN_WIDTH;
  const isTitleBesideAccessory = caption === undefined;
  const duration =
    loopDurationSec === null ? null : formatSeconds(loopDurationSec);
  const labelParts = [title, caption, duration && `${duration} loop`];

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

        <View
          style={[styles.footer, isTitleBesideAccessory && styles.titleFooter]}
        >
          <NameText
            name={title}
            variant={
              isTitleBesideAccessory && isNarrowWindow
                ? 'captionStrong'
                : 'strong'
            }
            numberOfLines={isTitleBesideAccessory ? 2 : 1}
            isCompact
            style={isTitleBesideAccessory && styles.lastLine}
          />
          {caption !== undefined && (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              isCompact
              style={[styles.lastLine, styles.caption]}
            >
              {caption}
            </AppText>
          )}
        </View>
        {duration !== null && <ArtworkBadge icon="play" label={duration} />}
      </PressableScale>
      <View style={styles.accessory}>{accessory}</View>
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
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  titleFooter: { paddingVertical: 2 },
  lastLine: { marginRight: 22 },
  caption: { marginBottom: SPACING.xs },
  // The accessory is a sibling of the card, since screen readers cannot reach nested buttons.
  accessory: { position: 'absolute', right: 0, bottom: 0 },
}));
