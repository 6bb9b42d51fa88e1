import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Toggle } from '../../../components/Toggle';
import { DURATION_SEC_RANGE, INTENSITY_RANGE } from '../../../document/limits';
import type { ProjectEdit } from '../../../document/types';
import { rerollMotion, updateMotion } from '../../../edits/motion';
import { useFontScale } from '../../../hooks/useFontScale';
import { MOTION_DEFINITIONS } from '../../../motion/registry';
import { SPACING } from '../../../theme/tokens';
import { formatSeconds } from '../../../utils/format';
import { useEditor, useEditorState } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import { PanelScrollView } from '../PanelScrollView';
import { usePanelShape } from '../usePanelShape';
import { PinButton } from './PinButton';
import { StylePicker } from './StylePicker';
import { Timeline } from './Timeline';

/** At the default text size. */
const MIN_SLIDER_WIDTH = 100;

/** Changing any setting turns motion on, so no control is ever inert. */
export function MotionPanel() {
  const { applyEdit, setPlaying } = useEditor();
  const motion = useEditorState(state => state.project.motion);
  const { isTall } = usePanelShape();
  const fontScale = useFontScale();
  const isMotionReduced = useReducedMotion();

  const applyEditAndPlay = (label: string, edit: ProjectEdit) => {
    applyEdit(label, edit);
    if (!isMotionReduced) {
      setPlaying(true);
    }
  };
  const handleToggle = (enabled: boolean) =>
    enabled
      ? applyEditAndPlay('Motion on', updateMotion({ enabled }))
      : applyEdit('Motion off', updateMotion({ enabled }));

  const toggle = (
    <Toggle label="Motion" isOn={motion.enabled} onChange={handleToggle} />
  );
  const stylePicker = (
    <StylePicker
      variant={isTall ? 'tile' : 'chip'}
      value={motion.enabled ? motion.style : null}
      onChange={style =>
        applyEditAndPlay('Motion style', updateMotion({ enabled: true, style }))
      }
    />
  );
  const sliderStyle = !isTall && {
    flexGrow: 1,
    flexBasis: MIN_SLIDER_WIDTH * fontScale,
  };
  const sliders = (
    <View style={!isTall && styles.sliderRow}>
      <EditSliderRow
        label="Intensity"
        value={motion.intensity}
        range={INTENSITY_RANGE}
        step={1}
        formatValue={String}
        createEdit={intensity => updateMotion({ enabled: true, intensity })}
        style={sliderStyle}
      />
      <EditSliderRow
        label="Loop"
        value={motion.durationSec}
        range={DURATION_SEC_RANGE}
        step={1}
        formatValue={formatSeconds}
        createEdit={durationSec => updateMotion({ enabled: true, durationSec })}
        style={sliderStyle}
      />
    </View>
  );
  const pathButtons = (
    <ButtonPair>
      <Button
        label="New paths"
        icon="dice-outline"
        onPress={() => applyEditAndPlay('New paths', rerollMotion)}
      />
      <PinButton />
    </ButtonPair>
  );

  if (!isTall) {
    return (
      <PanelScrollView>
        <View style={styles.row}>
          {toggle}
          {stylePicker}
        </View>
        <View style={styles.compactTiming}>
          {sliders}
          <Timeline />
        </View>
        {pathButtons}
      </PanelScrollView>
    );
  }
  return (
    <PanelScrollView>
      <Card>
        <View style={styles.row}>
          <SectionHeader icon="pulse" title="Animate" style={styles.fill} />
          {toggle}
        </View>
        {stylePicker}
        <AppText color="textMuted">
          {MOTION_DEFINITIONS[motion.style].description}
        </AppText>
        {sliders}
      </Card>
      <Card>
        <SectionHeader icon="film" title="Timeline" />
        <Timeline />
      </Card>
      <Card>
        <SectionHeader icon="infinite" title="Paths" />
        <AppText color="textMuted">
          Tap a point to see its path. Pin it to hold its colour still, behind a
          logo for example.
        </AppText>
        {pathButtons}
      </Card>
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },

  // Sliders and the timeline have blank margins inside their touch targets.
  sliderRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginBottom: -6,
  },
  compactTiming: { marginTop: -2, marginBottom: -SPACING.xs },
});
