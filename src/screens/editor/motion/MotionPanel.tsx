import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import { Toggle } from '../../../components/Toggle';
import { DURATION_SEC_RANGE, INTENSITY_RANGE } from '../../../document/limits';
import type { ProjectEdit } from '../../../document/types';
import { rerollMotion, updateMotion } from '../../../edits/motion';
import { MOTION_DEFINITIONS } from '../../../motion/registry';
import { SPACING } from '../../../theme/tokens';
import { useEditor, useEditorState } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import { PanelScrollView } from '../PanelScrollView';
import { useIsTallInspector } from '../useIsTallInspector';
import { PinButton } from './PinButton';
import { StylePicker } from './StylePicker';
import { Timeline } from './Timeline';

/** Changing any setting turns motion on, so no control is ever inert. */
export function MotionPanel() {
  const { applyEdit, setPlaying } = useEditor();
  const motion = useEditorState(state => state.project.motion);
  const isTall = useIsTallInspector();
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
  const sliders = (
    <View style={isTall ? styles.sliderColumn : styles.sliderRow}>
      <EditSliderRow
        label="Intensity"
        value={motion.intensity}
        range={INTENSITY_RANGE}
        step={1}
        formatValue={String}
        createEdit={intensity => updateMotion({ enabled: true, intensity })}
        style={!isTall && styles.fill}
      />
      <EditSliderRow
        label="Loop"
        value={motion.durationSec}
        range={DURATION_SEC_RANGE}
        step={1}
        formatValue={durationSec => `${Number(durationSec.toFixed(1))} s`}
        createEdit={durationSec => updateMotion({ enabled: true, durationSec })}
        style={!isTall && styles.fill}
      />
    </View>
  );
  const pathButtons = (
    <View style={styles.row}>
      <Button
        label="New paths"
        icon="dice-outline"
        onPress={() => applyEditAndPlay('New paths', rerollMotion)}
        style={styles.fill}
      />
      <PinButton style={styles.fill} />
    </View>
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
      <View style={styles.row}>
        <SectionHeader icon="pulse" title="Animate" style={styles.fill} />
        {toggle}
      </View>
      {stylePicker}
      <AppText color="textMuted">
        {MOTION_DEFINITIONS[motion.style].description}
      </AppText>
      {sliders}
      <SectionHeader icon="film" title="Timeline" style={styles.section} />
      <Timeline />
      <SectionHeader icon="infinite" title="Paths" style={styles.section} />
      <AppText color="textMuted">
        Tap a point to see its path. Pin it to hold its colour still, behind a
        logo for example.
      </AppText>
      {pathButtons}
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  section: { marginTop: SPACING.md },
  sliderColumn: { marginTop: SPACING.sm, gap: SPACING.xs },
  // Sliders and the timeline have blank margins inside their touch targets.
  sliderRow: { flexDirection: 'row', gap: SPACING.lg, marginBottom: -6 },
  compactTiming: { marginTop: -2, marginBottom: -SPACING.xs },
});
