import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { Toggle } from '../../../components/Toggle';
import { useFontScale } from '../../../hooks/useFontScale';
import { MOTION_DEFINITIONS } from '../../../motion/registry';
import { useTheme } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { useEditorState } from '../editorContext';
import { useEditorLayout } from '../editorLayout';
import { PanelScrollView } from '../PanelScrollView';
import { usePanelShape } from '../usePanelShape';
import { MotionSliders } from './MotionSliders';
import { PinButton } from './PinButton';
import { StylePicker } from './StylePicker';
import { Timeline } from './Timeline';
import { useMotionActions } from './useMotionActions';

/** Both are at the default text size. */
const MIN_COLUMN_WIDTH = 136;
const MIN_REGULAR_WIDTH = 372;

function CompactMotionPanel() {
  const { surfaces } = useTheme();
  const { setEnabled, selectStyle, rerollPaths } = useMotionActions();
  const { enabled, style } = useEditorState(state => state.project.motion);
  const fontScale = useFontScale();
  const isNarrow = useEditorLayout().panelWidth < MIN_REGULAR_WIDTH * fontScale;
  const cellStyle = {
    flexGrow: 1,
    flexBasis: MIN_COLUMN_WIDTH * fontScale,
  };

  return (
    <PanelScrollView>
      <View style={styles.row}>
        <View>
          <AppText aria-hidden variant="label" style={styles.switchLabel}>
            Motion
          </AppText>
          <View style={styles.switch}>
            <Toggle label="Motion" isOn={enabled} onChange={setEnabled} />
          </View>
        </View>
        <StylePicker
          variant={isNarrow ? 'narrowChip' : 'chip'}
          value={enabled ? style : null}
          onChange={selectStyle}
        />
      </View>
      <View style={styles.timing}>
        <Timeline />
        <View style={styles.grid}>
          <MotionSliders style={[cellStyle, styles.slider]} />
          <View style={[cellStyle, styles.row]}>
            <IconButton
              label="New paths"
              icon="dice-outline"
              isRepeatable
              onPress={rerollPaths}
              style={surfaces.control}
            />
            <PinButton hasIcon={!isNarrow} style={styles.pinButton} />
          </View>
        </View>
      </View>
    </PanelScrollView>
  );
}

function TallMotionPanel() {
  const { setEnabled, selectStyle, rerollPaths } = useMotionActions();
  const { enabled, style } = useEditorState(state => state.project.motion);

  return (
    <PanelScrollView>
      <Card>
        <View style={styles.row}>
          <SectionHeader icon="pulse" title="Motion" style={styles.fill} />
          <Toggle label="Motion" isOn={enabled} onChange={setEnabled} />
        </View>
        <StylePicker
          variant="tile"
          value={enabled ? style : null}
          onChange={selectStyle}
        />
        <AppText color="textMuted">
          {MOTION_DEFINITIONS[style].description}
        </AppText>
        <View>
          <MotionSliders />
        </View>
      </Card>
      <Card>
        <SectionHeader icon="film" title="Timeline" />
        <Timeline />
      </Card>
      <Card>
        <SectionHeader icon="infinite" title="Paths" />
        <AppText color="textMuted">
          Tap a point or a fold to see its path. Pin it to hold it still, behind
          a logo for example.
        </AppText>
        <ButtonPair>
          <Button
            label="New paths"
            icon="dice-outline"
            isRepeatable
            onPress={rerollPaths}
          />
          <PinButton hasIcon />
        </ButtonPair>
      </Card>
    </PanelScrollView>
  );
}

/** Changing any setting turns motion on, so no control is ever inert. */
export function MotionPanel() {
  return usePanelShape().isTall ? <TallMotionPanel /> : <CompactMotionPanel />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  pinButton: { flex: 1, paddingHorizontal: 0 },

  // The switch, the timeline and the sliders have blank margins inside their touch targets.
  switchLabel: { textAlign: 'center', marginTop: -SPACING.xs },
  switch: { marginVertical: -7 },
  timing: { gap: SPACING.xs, marginTop: -SPACING.xs },
  slider: { marginBottom: -6 },
});
