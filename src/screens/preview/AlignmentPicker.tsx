import { View } from 'react-native';
import { PressableScale } from '../../components/PressableScale';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { FLEX_ALIGNMENTS, type TextAlignment } from './scenes/sceneProps';

const OPTIONS: { alignment: TextAlignment; label: string }[] = [
  { alignment: 'left', label: 'Left' },
  { alignment: 'center', label: 'Centre' },
  { alignment: 'right', label: 'Right' },
];
/** Ionicons has no alignment glyphs, so each is drawn as three lines. */
const LINE_WIDTHS = [17, 9, 13];

interface AlignmentPickerProps {
  value: TextAlignment;
  isVertical: boolean;
  onChange: (alignment: TextAlignment) => void;
}

export function AlignmentPicker({
  value,
  isVertical,
  onChange,
}: AlignmentPickerProps) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label="Text position"
      style={[styles.pill, !isVertical && styles.row]}
    >
      {OPTIONS.map(({ alignment, label }) => (
        <PressableScale
          key={alignment}
          role="radio"
          aria-label={label}
          aria-checked={alignment === value}
          onPress={() => onChange(alignment)}
          style={styles.option}
        >
          <View style={[styles.disc, alignment === value && styles.selected]}>
            <View
              style={[styles.glyph, { alignItems: FLEX_ALIGNMENTS[alignment] }]}
            >
              {LINE_WIDTHS.map(width => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </View>
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    boxShadow: `inset 0px 0px 0px 1px ${colors.barBorder}`,
    backgroundColor: colors.stageControl,
  },
  row: { flexDirection: 'row' },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selected: { backgroundColor: colors.accent },
  glyph: { gap: 3 },
  line: { height: 2, borderRadius: 1, backgroundColor: colors.onStage },
}));
