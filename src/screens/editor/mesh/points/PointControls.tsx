import { INFLUENCE_RANGE, UNIT_RANGE } from '../../../../document/limits';
import type { MeshPoint } from '../../../../document/types';
import { movePoint, setPointInfluence } from '../../../../edits/meshPoints';
import { findShownSwatchIndex } from '../../../../edits/pointColor';
import { assignPointSwatch } from '../../../../edits/swatches';
import { formatPercent } from '../../../../utils/format';
import { ControlGrid } from '../../ControlGrid';
import { useEditor, useEditorState } from '../../editorContext';
import { EditSliderRow } from '../../EditSliderRow';
import { SwatchChoices } from '../../SwatchChoices';

const AXES = [
  { axis: 'x', label: 'Across' },
  { axis: 'y', label: 'Down' },
] as const;

interface PointControlsProps {
  point: MeshPoint;
  onPickColor: () => void;
}

export function PointControls({ point, onPickColor }: PointControlsProps) {
  const { applyEdit } = useEditor();
  const palette = useEditorState(state => state.project.palette);
  const swatchIndex = findShownSwatchIndex(palette, point);

  return (
    <>
      <SwatchChoices
        label="Point colour"
        choices={palette.map((swatch, index) => ({
          swatch,
          label: `Swatch ${index + 1}`,
        }))}
        selectedIndex={swatchIndex ?? -1}
        customColor={swatchIndex === undefined ? point.color : undefined}
        onSelect={(_swatch, index) =>
          applyEdit('Point colour', project =>
            assignPointSwatch(project, point.id, index),
          )
        }
        onPickCustom={onPickColor}
      />
      <ControlGrid minCellWidth={108} maxColumnCount={3}>
        <EditSliderRow
          label="Influence"
          value={point.influence}
          range={INFLUENCE_RANGE}
          step={0.01}
          formatValue={value => value.toFixed(2)}
          createEdit={value => project =>
            setPointInfluence(project, point.id, value)
          }
        />
        {AXES.map(({ axis, label }) => (
          <EditSliderRow
            key={axis}
            label={label}
            value={point[axis]}
            range={UNIT_RANGE}
            step={0.01}
            formatValue={formatPercent}
            createEdit={value => project =>
              movePoint(project, point.id, { [axis]: value })
            }
          />
        ))}
      </ControlGrid>
    </>
  );
}
