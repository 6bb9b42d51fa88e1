import type { Project } from '../../../../document/types';
import type { LayerArea } from '../../../../effects/layerArea';
import type { IconName } from '../../../../theme/iconName';
import { GuideFade } from '../../stage/GuideFade';
import { StageHandle } from '../../stage/StageHandle';
import type { StageMapping } from '../../stage/stageMapping';
import { useHandles } from '../../stage/useHandles';
import { ZoomableSurface } from '../../stage/ZoomableSurface';
import { AreaLines } from './AreaLines';
import { AREA_FIELDS, type AreaField } from './areaShapes';
import {
  findAreaTarget,
  getAreaTargets,
  moveAreaTarget,
  type AreaTarget,
} from './areaTargets';

const HANDLE_PROPS: Record<AreaField, { label: string; icon?: IconName }> = {
  center: { label: 'Area position', icon: 'move' },
  angle: { label: 'Area angle', icon: 'sync' },
  size: { label: 'Area size' },
};

function createTargetGetter(layerId: string, field: AreaField) {
  return (project: Project, mapping: StageMapping) => {
    'worklet';
    return getAreaTargets(project, layerId, mapping).find(
      ({ id }) => id === field,
    );
  };
}

interface AreaOverlayProps {
  layerId: string;
  shape: LayerArea['shape'];
}

/** Places, turns and sizes a layer's area. */
export function AreaOverlay({ layerId, shape }: AreaOverlayProps) {
  const handles = useHandles<AreaTarget>({
    label: 'Move area',
    findTarget: (project, pointer, mapping) => {
      'worklet';
      return findAreaTarget(project, layerId, pointer, mapping);
    },
    moveTarget: moveAreaTarget,
  });

  return (
    <ZoomableSurface gesture={handles.gesture}>
      <GuideFade>
        <AreaLines layerId={layerId} />
        {AREA_FIELDS[shape].map(field => (
          <StageHandle
            key={field}
            {...HANDLE_PROPS[field]}
            handles={handles}
            getTarget={createTargetGetter(layerId, field)}
          />
        ))}
      </GuideFade>
    </ZoomableSurface>
  );
}
