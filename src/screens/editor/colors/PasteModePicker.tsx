import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Color } from '../../../color/types';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import type { Project } from '../../../document/types';
import { spreadColors } from '../../../edits/spreadColors';
import { recolorDesign } from '../../../edits/recolor/recolorDesign';
import { createThemedStyles } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { DesignTile } from './DesignTile';

export const PASTE_MODES = [
  { label: 'Same design', applyColors: recolorDesign },
  { label: 'Even spread', applyColors: spreadColors },
] as const;
const MAX_PICTURE_WIDTH = 210;
/** Of the window's height. */
const MAX_PICTURE_HEIGHT_FRACTION = 0.24;

export type PasteMode = (typeof PASTE_MODES)[number];

interface PasteModePickerProps {
  project: Project;
  colors: Color[];
  value: PasteMode;
  onChange: (mode: PasteMode) => void;
}

/** The two ways to put `colors` on `project`, each shown as its result. */
export function PasteModePicker({
  project,
  colors,
  value,
  onChange,
}: PasteModePickerProps) {
  const styles = useStyles();
  const aspectRatio = ASPECT_RATIO_VALUES[project.aspectRatio];
  const maxHeight = useWindowDimensions().height * MAX_PICTURE_HEIGHT_FRACTION;
  const maxWidth = Math.min(MAX_PICTURE_WIDTH, maxHeight * aspectRatio);
  const options = useMemo(
    () =>
      PASTE_MODES.map(mode => ({
        mode,
        design: mode.applyColors(project, colors),
      })),
    [project, colors],
  );

  return (
    <View role="radiogroup" aria-label="Result" style={styles.row}>
      {options.map(({ mode, design }) => (
        <PressableScale
          key={mode.label}
          role="radio"
          aria-label={mode.label}
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          style={[styles.option, mode === value && styles.selected]}
        >
          <DesignTile
            design={design}
            width={maxWidth}
            style={{ width: '100%', maxWidth, aspectRatio }}
          />
          <AppText
            variant="strong"
            color={mode === value ? 'accentText' : 'text'}
            isCompact
            style={styles.label}
          >
            {mode.label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    ...surfaces.control,
    flex: 1,
    alignItems: 'center',
    gap: 6,
    padding: 6,
    borderRadius: RADIUS.card,
  },
  selected: surfaces.selectedControl,
  label: { textAlign: 'center' },
}));
