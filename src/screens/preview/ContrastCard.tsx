import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PressableScale } from '../../components/PressableScale';
import {
  formatContrastRatio,
  getBetterTextColor,
  rateLegibility,
  TEXT_COLORS,
  type Legibility,
  type TextColor,
  type WorstContrast,
} from '../../legibility/contrast';
import type { ColorRole } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { CONTRAST_CARD_HEIGHT } from './previewLayout';
import { TEXT_COLOR_OPTIONS } from './textColorOptions';

const VERDICTS: Record<Legibility, { text: string; color: ColorRole }> = {
  anyText: { text: 'Clear at any size', color: 'success' },
  largeText: { text: 'Large text only', color: 'warning' },
  insufficient: { text: 'Hard to read in places', color: 'danger' },
};

interface ContrastCardProps {
  query: UseQueryResult<WorstContrast>;
  isAnimated: boolean;
  textColor: TextColor;
  onTextColorChange: (textColor: TextColor) => void;
}

function Verdict({
  contrast,
  textColor,
  isAnimated,
}: {
  contrast: WorstContrast;
  textColor: TextColor;
  isAnimated: boolean;
}) {
  const isBetterColor = textColor === getBetterTextColor(contrast);
  const ratio = contrast[textColor];
  const verdict = VERDICTS[rateLegibility(ratio)];
  return (
    <>
      <AppText isCompact variant="strong">
        {`${TEXT_COLOR_OPTIONS[textColor].label} reads ${isBetterColor ? 'better' : 'worse'}`}
      </AppText>
      <AppText isCompact variant="caption" color="textMuted">
        {`${formatContrastRatio(ratio)} at worst${isAnimated ? ' in the loop' : ''}`}
      </AppText>
      <AppText isCompact variant="captionStrong" color={verdict.color}>
        {verdict.text}
      </AppText>
    </>
  );
}

/** Rates the text colour that is shown, and lets the user try the other. */
export function ContrastCard({
  query,
  isAnimated,
  textColor,
  onTextColorChange,
}: ContrastCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contrast = query.isPlaceholderData ? undefined : query.data;

  return (
    <View style={styles.card}>
      <View accessible role="status" aria-live="polite" style={styles.summary}>
        {contrast ? (
          <Verdict
            contrast={contrast}
            textColor={textColor}
            isAnimated={isAnimated}
          />
        ) : (
          <AppText
            isCompact
            variant="label"
            color={query.isError ? 'danger' : 'textMuted'}
          >
            {query.isError ? "Can't check the contrast" : 'Checking contrast…'}
          </AppText>
        )}
      </View>
      {!contrast && !query.isError && (
        <ActivityIndicator
          aria-hidden
          color={colors.accentText}
          style={styles.spinner}
        />
      )}
      {query.isError && (
        <Button label="Retry" onPress={() => query.refetch()} />
      )}
      {contrast && (
        <View role="radiogroup" aria-label="Text colour" style={styles.options}>
          {TEXT_COLORS.map(option => {
            const { label, role, inverseRole } = TEXT_COLOR_OPTIONS[option];
            const ratioText = formatContrastRatio(contrast[option]);
            return (
              <PressableScale
                key={option}
                role="radio"
                aria-label={`${label} text, ${ratioText}`}
                aria-checked={option === textColor}
                onPress={() => onTextColorChange(option)}
                style={[
                  styles.ring,
                  option === textColor && styles.selectedRing,
                ]}
              >
                <View
                  style={[styles.swatch, { backgroundColor: colors[role] }]}
                >
                  <AppText
                    isCompact
                    variant="captionStrong"
                    color={inverseRole}
                  >
                    {ratioText}
                  </AppText>
                </View>
              </PressableScale>
            );
          })}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces, shadows }) => ({
  card: {
    ...surfaces.card,
    minHeight: CONTRAST_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.sm,
    paddingLeft: 16,
    borderRadius: RADIUS.bar,
    boxShadow: shadows.bar,
  },
  summary: { flex: 1 },
  spinner: { width: MIN_TOUCH_SIZE },
  options: { flexDirection: 'row' },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.control + 4,
    borderColor: colors.card,
  },
  selectedRing: { borderColor: colors.accentText },
  swatch: {
    ...surfaces.control,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
}));
