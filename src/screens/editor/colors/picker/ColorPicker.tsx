import { View } from 'react-native';
import {
  changeHsv,
  changeOpacity,
  changeSpace,
} from '../../../../color/pickerValue';
import type { Color } from '../../../../color/types';
import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { SectionHeader } from '../../../../components/SectionHeader';
import { SliderRow } from '../../../../components/SliderRow';
import { UNIT_RANGE } from '../../../../document/limits';
import { useFontScale } from '../../../../hooks/useFontScale';
import { createThemedStyles } from '../../../../theme/theme';
import { SPACING } from '../../../../theme/tokens';
import { formatDegrees, formatPercent } from '../../../../utils/format';
import { usePanelShape } from '../../usePanelShape';
import { ColorSpaceControl } from './ColorSpaceControl';
import { ColorTextField } from './ColorTextField';
import { ShadeArea } from './ShadeArea';
import { HueTrack, OpacityTrack } from './sliderTracks';
import { usePickerState } from './usePickerState';

/** Holds "Opacity" and "100%" at the default text size. */
const MIN_SLIDER_WIDTH = 112;
const HUE_RANGE = { min: 0, max: 360 };

interface ColorPickerProps {
  title: string;
  initialColor: Color;
  /** Called for each colour during a drag. */
  onChange: (color: Color) => void;
  /** Called when a drag ends, and for each change from a tap or the text field. */
  onCommit: (color: Color) => void;
  onClose: () => void;
}

export function ColorPicker({
  title,
  initialColor,
  onChange,
  onCommit,
  onClose,
}: ColorPickerProps) {
  const styles = useStyles();
  const { isTall, isNarrow } = usePanelShape();
  const fontScale = useFontScale();
  const picker = usePickerState(initialColor, onChange, onCommit);
  const { value, previewValue, commitValue } = picker;

  const handleDone = () => {
    if (picker.finishTyping()) {
      onClose();
    }
  };

  return (
    <View role="group" aria-label={title} style={styles.stack}>
      {isTall && <SectionHeader icon="color-palette" title={title} />}
      <View style={styles.valueRow}>
        <ColorTextField
          text={picker.text}
          sampleColor={isNarrow ? undefined : value.color}
          errorMessage={picker.errorMessage}
          onChangeText={picker.changeText}
          onFinish={picker.finishTyping}
        />
        <ColorSpaceControl
          isCompact={isNarrow}
          value={value.color.space}
          onChange={space => commitValue(changeSpace(value, space))}
        />
        <IconButton
          icon="checkmark"
          label="Done"
          color="onAccent"
          onPress={handleDone}
          style={styles.doneButton}
        />
      </View>
      <View style={[styles.controls, !isTall && styles.sideBySide]}>
        <ShadeArea
          value={value}
          onChange={shade => previewValue(changeHsv(value, shade))}
          onCommit={shade => commitValue(changeHsv(value, shade))}
          style={isTall ? styles.tallArea : styles.column}
        />
        <View
          style={
            !isTall && [
              styles.column,
              { minWidth: MIN_SLIDER_WIDTH * fontScale },
            ]
          }
        >
          {!isTall && (
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </AppText>
          )}
          <SliderRow
            label="Hue"
            value={value.hsv.hue}
            range={HUE_RANGE}
            step={1}
            formatValue={formatDegrees}
            onChange={hue => previewValue(changeHsv(value, { hue }))}
            onCommit={hue => commitValue(changeHsv(value, { hue }))}
            trackContent={<HueTrack />}
          />
          <SliderRow
            label="Opacity"
            value={value.color.a}
            range={UNIT_RANGE}
            step={0.01}
            formatValue={formatPercent}
            onChange={opacity => previewValue(changeOpacity(value, opacity))}
            onCommit={opacity => commitValue(changeOpacity(value, opacity))}
            trackContent={<OpacityTrack color={value.color} />}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { gap: SPACING.md },
  valueRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  doneButton: { backgroundColor: colors.accent },
  controls: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
  tallArea: { height: 240 },
  title: { marginBottom: SPACING.xs },
}));
