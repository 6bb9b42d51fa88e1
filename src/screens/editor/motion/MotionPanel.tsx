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
import { ControlGrid, useGridCell } from '../ControlGrid';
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
const MIN_SINGLE_ROW_WIDTH = 300;
const MIN_REGULAR_WIDTH = 372;

function PathButtons({ hasPinIcon }: { hasPinIcon: boolean }) {
  const { surfaces } = useTheme();
  const { rerollPaths } = useMotionActions();
  return (
    <View style={[useGridCell().style, styles.row]}>
      <IconButton
        label="New paths"
        icon="dice-outline"
        isRepeatable
        onPress={rerollPaths}
        style={surfaces.control}
      />
      <PinButton hasIcon={hasPinIcon} style={styles.pinButton} />
    </View>
  );
}

function CompactMotionPanel() {
  const { setEnabled, selectStyle } = useMotionActions();
  const { enabled, style } = useEditorState(state => state.project.motion);
  const fontScale = useFontScale();
  const { panelWidth } = useEditorLayout();
  const isNarrow = panelWidth < MIN_REGULAR_WIDTH * fontScale;
  const isSwitchAbove = panelWidth < MIN_SINGLE_ROW_WIDTH * fontScale;

  return (
    <PanelScrollView>
      <View style={isSwitchAbove ? styles.stack : styles.row}>
        <View style={isSwitchAbove && styles.row}>
          <AppText
            aria-hidden
            variant="label"
            style={isSwitchAbove ? styles.fill : styles.switchLabel}
          >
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
        <ControlGrid minCellWidth={136} maxColumnCount={2}>
          <MotionSliders />
          <PathButtons hasPinIcon={!isNarrow} />
        </ControlGrid>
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
  stack: { gap: SPACING.sm },
  pinButton: { flex: 1, paddingHorizontal: 0 },

  // The switch, the timeline and the sliders have blank margins inside their touch targets.
  switchLabel: { textAlign: 'center', marginTop: -SPACING.xs },
  switch: { marginVertical: -7 },
  timing: { gap: 2, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
