import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { UNIT_RANGE } from '../../../../document/limits';
import type { EffectLayer, ProjectEdit } from '../../../../document/types';
import { setAreaShape, updateArea } from '../../../../edits/layerAreas';
import {
  AREA_SHAPES,
  AREA_SIZE_RANGE,
  type LayerArea,
} from '../../../../effects/layerArea';
import { formatDegrees, formatPercent } from '../../../../utils/format';
import { useEditor } from '../../editorContext';
import { EditSliderRow } from '../../EditSliderRow';
import { SectionHint } from '../../SectionLayout';
import { usePanelShape } from '../../usePanelShape';
import { LayerControls } from '../LayerControls';
import { SwitchCell } from '../SwitchCell';
import { AreaGlyph } from './AreaGlyph';
import { AREA_FIELDS, AREA_LABELS } from './areaShapes';

const SHAPE_OPTIONS = ['whole', ...AREA_SHAPES] as const;
const TURN_RANGE = { min: 0, max: 360 };

function AreaControls({ layerId, area }: { layerId: string; area: LayerArea }) {
  const { applyEdit } = useEditor();
  const fields = AREA_FIELDS[area.shape];
  const createAreaEdit =
    (changes: Partial<LayerArea>): ProjectEdit =>
    project =>
      updateArea(project, layerId, changes);

  return (
    <>
      <EditSliderRow
        label="Feather"
        value={area.feather}
        range={UNIT_RANGE}
        step={0.01}
        formatValue={formatPercent}
        createEdit={feather => createAreaEdit({ feather })}
      />
      <SwitchCell
        label="Invert"
        isOn={area.inverted}
        onChange={inverted =>
          applyEdit('Invert area', createAreaEdit({ inverted }))
        }
      />
      {fields.includes('size') && (
        <EditSliderRow
          label="Size"
          value={area.size}
          // The handle reaches sizes past 100%.
          range={{ min: AREA_SIZE_RANGE.min, max: Math.max(1, area.size) }}
          step={0.01}
          formatValue={formatPercent}
          createEdit={size => createAreaEdit({ size })}
        />
      )}
      {fields.includes('angle') && (
        <EditSliderRow
          label="Angle"
          value={area.angle < 0 ? area.angle + TURN_RANGE.max : area.angle}
          range={TURN_RANGE}
          step={1}
          formatValue={formatDegrees}
          createEdit={angle => createAreaEdit({ angle })}
        />
      )}
    </>
  );
}

export function AreaSettings({ layer }: { layer: EffectLayer }) {
  const { applyEdit } = useEditor();
  const { isNarrow } = usePanelShape();
  const selectedShape = layer.area?.shape ?? 'whole';

  return (
    <LayerControls>
      <View role="radiogroup" aria-label="Area" style={styles.shapes}>
        {SHAPE_OPTIONS.map(shape => (
          <Chip
            key={shape}
            label={AREA_LABELS[shape]}
            isSelected={shape === selectedShape}
            onPress={() =>
              applyEdit('Area', project =>
                setAreaShape(project, layer.id, shape),
              )
            }
            picture={
              !isNarrow && (
                <AreaGlyph shape={shape} isSelected={shape === selectedShape} />
              )
            }
            style={styles.shape}
          />
        ))}
      </View>
      {layer.area ? (
        <AreaControls layerId={layer.id} area={layer.area} />
      ) : (
        <SectionHint>
          Choose a shape to put this effect on part of the picture, then drag it
          into place.
        </SectionHint>
      )}
    </LayerControls>
  );
}

const styles = StyleSheet.create({
  shapes: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginBottom: 10,
  },
  shape: { flexGrow: 1, paddingHorizontal: 2 },
});
