import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { AspectRatioPicker } from '../../components/AspectRatioPicker';
import { Button } from '../../components/Button';
import { ColorChip } from '../../components/ColorChip';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import type { AspectRatio } from '../../document/aspectRatio';
import { EFFECTS } from '../../effects/registry';
import { applyLibraryView, type LibraryView } from '../../presets/libraryView';
import type { Preset } from '../../presets/preset';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatSeconds } from '../../utils/format';
import { clamp } from '../../utils/math';
import { FavoriteButton } from './FavoriteButton';
import { PreviewStage } from './PreviewStage';

const PANEL_WIDTH = 720;
const MAX_SIDE_BY_SIDE_HEIGHT = 500;
const MIN_SIDE_BY_SIDE_WIDTH = 500;
/** Six ratios of the minimum touch size, with their gaps. */
const MIN_DETAILS_WIDTH = 290;
/** The sheet's margins, title and footer, and the stage's padding. */
const SHEET_FRAME_HEIGHT = 178;
/** The palette, summary and ratio picker. */
const DETAILS_HEIGHT = 146;
const ARTWORK_HEIGHT_RANGE = { min: 140, max: 600 };

function formatSummary({ category, projectTemplate }: Preset): string {
  const { effects, motion } = projectTemplate;
  const effectLabels = effects.map(layer => EFFECTS[layer.type].label);
  const motionLabels = motion.enabled
    ? [`${formatSeconds(motion.durationSec)} loop`]
    : [];
  return [...new Set([category, ...effectLabels, ...motionLabels])].join(' · ');
}

interface PresetPreviewSheetProps {
  preset: Preset;
  view: LibraryView;
  onOpen: (preset: Preset, aspectRatio: AspectRatio) => void;
  onSurprise: () => void;
  onClose: () => void;
}

export function PresetPreviewSheet({
  preset,
  view,
  onOpen,
  onSurprise,
  onClose,
}: PresetPreviewSheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const availableHeight = height - top - bottom;
  const isSideBySide =
    availableHeight < MAX_SIDE_BY_SIDE_HEIGHT &&
    width >= MIN_SIDE_BY_SIDE_WIDTH;
  const maxArtworkHeight = clamp(
    availableHeight - SHEET_FRAME_HEIGHT - (isSideBySide ? 0 : DETAILS_HEIGHT),
    ARTWORK_HEIGHT_RANGE.min,
    ARTWORK_HEIGHT_RANGE.max,
  );
  const shownPreset = useMemo(
    () => applyLibraryView(preset, view),
    [preset, view],
  );
  // A chosen ratio also applies to the presets that "Another preset" shows.
  const [chosenRatio, setChosenRatio] = useState<AspectRatio | null>(null);
  const aspectRatio = chosenRatio ?? shownPreset.aspectRatio;
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(!isMotionReduced);
  const { palette, motion } = shownPreset.projectTemplate;

  return (
    <Sheet
      title={preset.name}
      panelWidth={PANEL_WIDTH}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <FavoriteButton preset={preset} style={styles.iconAction} />
          <IconButton
            icon="dice-outline"
            label="Another preset"
            isRepeatable
            onPress={onSurprise}
            style={styles.iconAction}
          />
          {motion.enabled && (
            <IconButton
              icon={isPlaying ? 'pause-outline' : 'play-outline'}
              label={isPlaying ? 'Pause' : 'Play'}
              isRepeatable
              onPress={() => setIsPlaying(!isPlaying)}
              style={styles.iconAction}
            />
          )}
          <Button
            variant="primary"
            label="Use preset"
            icon="color-wand-outline"
            onPress={() => onOpen(preset, aspectRatio)}
            style={styles.fill}
          />
        </View>
      }
    >
      <View style={[styles.content, isSideBySide && styles.sideBySide]}>
        <PreviewStage
          preset={shownPreset}
          aspectRatio={aspectRatio}
          maxArtworkHeight={maxArtworkHeight}
          isPlaying={isPlaying}
          style={isSideBySide && styles.fill}
        />
        <View style={[styles.details, isSideBySide && styles.fill]}>
          <View
            accessible
            role="img"
            aria-label={`Palette of ${palette.length} colours`}
            style={styles.palette}
          >
            {palette.map((swatch, index) => (
              <ColorChip key={index} color={swatch} size={30} />
            ))}
          </View>
          <AppText variant="caption" color="textMuted" style={styles.summary}>
            {formatSummary(preset)}
          </AppText>
          <AspectRatioPicker value={aspectRatio} onChange={setChosenRatio} />
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  fill: { flex: 1 },
  content: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  details: { gap: 10, minWidth: MIN_DETAILS_WIDTH },
  palette: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  summary: { textAlign: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  iconAction: surfaces.control,
}));
