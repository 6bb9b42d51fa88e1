import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { PressableScale } from '../../components/PressableScale';
import { GRID_GUTTER } from '../../components/useCardGrid';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../theme/tokens';
import { SHOWCASE_ASPECT, ShowcaseFan } from './ShowcaseFan';
import { useStartOptions } from './useStartOptions';

const HEADER_AND_TAB_BAR_HEIGHT = { regular: 310, short: 258 };
const TEXT_AND_OPTIONS_HEIGHT = 228;
const MIN_SHOWCASE_HEIGHT = 80;
const MAX_SHOWCASE_HEIGHT = 380;

export function EmptyGallery() {
  const styles = useStyles();
  const options = useStartOptions();
  const isWide = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  const fontScale = useFontScale();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight =
    window.height -
    insets.top -
    insets.bottom -
    HEADER_AND_TAB_BAR_HEIGHT[isShortWindow ? 'short' : 'regular'];
  const showcaseHeight = Math.min(
    MAX_SHOWCASE_HEIGHT,
    availableHeight - TEXT_AND_OPTIONS_HEIGHT * fontScale,
    (window.width - 2 * SPACING.md) / SHOWCASE_ASPECT,
  );
  // With large text in a short window, the descriptions would push the options under the tab bar.
  const hasDescriptions = !isShortWindow || fontScale < MAX_COMPACT_FONT_SCALE;

  return (
    <View style={[styles.container, { minHeight: availableHeight }]}>
      {showcaseHeight >= MIN_SHOWCASE_HEIGHT && (
        <View style={styles.showcase}>
          <ShowcaseFan height={showcaseHeight} />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.centeredText}>
        No designs yet
      </AppText>
      {hasDescriptions && (
        <AppText color="textMuted" style={styles.centeredText}>
          Shape colour, add glass and grain, set it moving. Export at up to 8K.
        </AppText>
      )}
      <View style={styles.options}>
        {options.map(({ label, description, icon, onPress }) => (
          <PressableScale
            key={label}
            aria-label={`${label}, ${description}`}
            onPress={onPress}
            style={[styles.option, isWide && styles.wideOption]}
          >
            <IconBadge icon={icon} size={40} />
            <View style={isWide && styles.wideText}>
              <AppText variant="strong" style={!isWide && styles.centeredText}>
                {label}
              </AppText>
              {isWide && hasDescriptions && (
                <AppText variant="caption" color="textMuted">
                  {description}
                </AppText>
              )}
            </View>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  container: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 880,
    gap: SPACING.xs,
    padding: GRID_GUTTER / 2,
  },
  showcase: { paddingBottom: SPACING.lg },
  centeredText: { textAlign: 'center' },
  options: { flexDirection: 'row', gap: SPACING.sm, marginTop: 10 },
  option: {
    ...surfaces.card,
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  wideOption: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  wideText: { flex: 1 },
}));
