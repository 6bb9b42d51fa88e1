import { ASPECT_RATIO_VALUES } from '../document/aspectRatio';
import { PLANE_COORDINATE_RANGE } from '../document/limits';
import type { EffectLayer, Project } from '../document/types';
import { AREA_SIZE_RANGE, type LayerArea } from '../effects/layerArea';
import { EFFECTS } from '../effects/registry';
import { placeArea } from '../render/areaGeometry';
import { clamp } from '../utils/math';
import { updateLayer } from './effectLayers';

/** A fraction of the canvas's short edge. */
const NEW_AREA_RADIUS = 0.3;
const SOFT_FEATHER = 0.5;

export function clampArea(area: LayerArea): LayerArea {
  'worklet';
  const { min, max } = PLANE_COORDINATE_RANGE;
  return {
    ...area,
    center: {
      x: clamp(area.center.x, min, max),
      y: clamp(area.center.y, min, max),
    },
    size: clamp(area.size, AREA_SIZE_RANGE.min, AREA_SIZE_RANGE.max),
  };
}

/** Returns an upright area in the middle of the canvas, whatever the design's frame. */
function createArea(
  project: Project,
  { type }: EffectLayer,
  shape: LayerArea['shape'],
): LayerArea {
  const width = ASPECT_RATIO_VALUES[project.aspectRatio];
  const unplacedArea = {
    shape,
    center: { x: 0, y: 0 },
    angle: 0,
    size: 0,
    feather: EFFECTS[type].prefersHardEdge ? 0 : SOFT_FEATHER,
    inverted: false,
  };
  const placement = {
    center: { x: width / 2, y: 0.5 },
    normal: { x: 1, y: 0 },
    radius: NEW_AREA_RADIUS * Math.min(width, 1),
  };
  return clampArea(
    placeArea(unplacedArea, project, { width, height: 1 }, placement),
  );
}

/** An existing area keeps its placement, feather and inversion. */
export function setAreaShape(
  project: Project,
  layerId: string,
  shape: LayerArea['shape'] | 'whole',
): Project {
  return updateLayer(project, layerId, ({ area, ...layer }) => {
    if (shape === 'whole') {
      return layer;
    }
    return {
      ...layer,
      area: area ? { ...area, shape } : createArea(project, layer, shape),
    };
  });
}

/** Does nothing to a layer without an area. */
export function updateArea(
  project: Project,
  layerId: string,
  changes: Partial<LayerArea>,
): Project {
  'worklet';
  return updateLayer(project, layerId, layer =>
    layer.area
      ? { ...layer, area: clampArea({ ...layer.area, ...changes }) }
      : layer,
  );
}
