import {
  FRAME_OFFSET_RANGE,
  FRAME_SCALE_RANGE,
} from '../../../document/limits';
import {
  mirrorFrame,
  normalizeRotation,
  resetFrame,
  rotateFrame,
  updateFrame,
} from '../../../edits/frame';
import { formatDegrees, formatPercent } from '../../../utils/format';
import { ActionRow, type Action } from '../ActionRow';
import { ControlGrid } from '../ControlGrid';
import { useEditor, useEditorState } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import { ControlGroup, SectionBody, SectionHint } from '../SectionLayout';
import { usePanelShape } from '../usePanelShape';

const OFFSETS = [
  { key: 'offsetX', label: 'Across' },
  { key: 'offsetY', label: 'Down' },
] as const;
/** Gives a finer slider than `FRAME_OFFSET_RANGE`, which only a close-up needs. */
const FINE_OFFSET_RANGE = { min: -1, max: 1 };
const ROTATION_RANGE = { min: -180, max: 180 };
/** The slider's value is the scale's base-2 logarithm, which puts 100% at its centre. */
const LOG_SCALE_RANGE = {
  min: Math.log2(FRAME_SCALE_RANGE.min),
  max: Math.log2(FRAME_SCALE_RANGE.max),
};

function convertToScale(logScale: number): number {
  return Number((2 ** logScale).toFixed(2));
}

export function ReframeSection() {
  const { applyEdit } = useEditor();
  const frame = useEditorState(state => state.project.frame);
  const isReset = useEditorState(
    ({ project }) => resetFrame(project) === project,
  );
  const { isTall } = usePanelShape();

  const actions: Action[] = [
    {
      icon: 'swap-horizontal',
      label: 'Mirror',
      accessibilityLabel: `Mirror, ${frame.mirrored ? 'on' : 'off'}`,
      isRepeatable: true,
      onPress: () => applyEdit('Mirror', mirrorFrame),
    },
    {
      icon: 'refresh',
      label: 'Rotate',
      accessibilityLabel: 'Rotate, to the next right angle',
      isRepeatable: true,
      onPress: () => applyEdit('Rotate', rotateFrame),
    },
    {
      icon: 'locate-outline',
      label: 'Reset',
      accessibilityLabel: 'Reset framing',
      disabled: isReset,
      onPress: () => applyEdit('Reset framing', resetFrame),
    },
  ];

  return (
    <SectionBody>
      <ControlGroup icon="move" title="Reframe">
        <ActionRow actions={actions} />
        <ControlGrid minCellWidth={108} maxColumnCount={2}>
          {OFFSETS.map(({ key, label }) => (
            <EditSliderRow
              key={key}
              label={label}
              value={frame[key]}
              range={
                Math.abs(frame[key]) > FINE_OFFSET_RANGE.max
                  ? FRAME_OFFSET_RANGE
                  : FINE_OFFSET_RANGE
              }
              step={0.01}
              formatValue={formatPercent}
              createEdit={offset => project =>
                updateFrame(project, { [key]: offset })
              }
            />
          ))}
          <EditSliderRow
            label="Scale"
            value={Math.log2(frame.scale)}
            range={LOG_SCALE_RANGE}
            step={0.002}
            formatValue={logScale => formatPercent(convertToScale(logScale))}
            createEdit={logScale => project =>
              updateFrame(project, { scale: convertToScale(logScale) })
            }
          />
          <EditSliderRow
            label="Angle"
            value={normalizeRotation(frame.rotation)}
            range={ROTATION_RANGE}
            step={1}
            formatValue={formatDegrees}
            createEdit={rotation => project =>
              updateFrame(project, { rotation })
            }
          />
        </ControlGrid>
        {isTall && (
          <SectionHint>
            Drag the design to one side to leave the other calm for a headline.
          </SectionHint>
        )}
      </ControlGroup>
    </SectionBody>
  );
}
