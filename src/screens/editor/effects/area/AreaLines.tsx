import { useDerivedValue } from 'react-native-reanimated';
import { findLayer } from '../../../../edits/effectLayers';
import type { LayerArea } from '../../../../effects/layerArea';
import type { AreaGeometry } from '../../../../render/areaGeometry';
import {
  getDistance,
  type Position,
  type Rect,
} from '../../../../utils/geometry';
import { addVector, getUnitVector } from '../../../../utils/vector';
import { useEditor } from '../../editorContext';
import { GuideLines } from '../../stage/GuideLines';
import { useStage } from '../../stage/stageContext';
import { getStageGeometry } from './areaTargets';

const CIRCLE_SEGMENT_COUNT = 96;
/** In stage points. The limits of a narrower feather would merge with the edge's line. */
const MIN_OUTLINED_FEATHER = 4;

/** Returns the polylines that lie `offset` outside the edge of `shape`. Straight ones cross all of `artworkRect`. */
function getOutlines(
  shape: LayerArea['shape'],
  { center, normal, radius }: AreaGeometry,
  offset: number,
  artworkRect: Rect,
): Position[][] {
  'worklet';
  if (shape === 'circle') {
    const circle = Array.from(
      { length: CIRCLE_SEGMENT_COUNT + 1 },
      (_, index) =>
        addVector(
          center,
          getUnitVector((2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT),
          radius + offset,
        ),
    );
    return [circle];
  }
  const tangent = { x: -normal.y, y: normal.x };
  const halfLength =
    getDistance(center, artworkRect) +
    Math.hypot(artworkRect.width, artworkRect.height);
  const distances =
    shape === 'half' ? [-offset] : [radius + offset, -radius - offset];
  return distances.map(distance => {
    const midpoint = addVector(center, normal, distance);
    return [
      addVector(midpoint, tangent, -halfLength),
      addVector(midpoint, tangent, halfLength),
    ];
  });
}

function useOutlines(layerId: string, part: 'edge' | 'feather') {
  const { liveProject } = useEditor();
  const { mapping } = useStage();
  return useDerivedValue(() => {
    const area = findLayer(liveProject.get(), layerId)?.area;
    if (!area) {
      return [];
    }
    const geometry = getStageGeometry(liveProject.get(), area, mapping.get());
    const { featherRadius } = geometry;
    const featherOffsets =
      featherRadius < MIN_OUTLINED_FEATHER
        ? []
        : [-featherRadius, featherRadius];
    return (part === 'edge' ? [0] : featherOffsets).flatMap(offset =>
      getOutlines(area.shape, geometry, offset, mapping.get().artworkRect),
    );
  });
}

/** Traces an area's edge, and the limits of its feather. */
export function AreaLines({ layerId }: { layerId: string }) {
  const { artworkRect } = useStage();
  const featherOutlines = useOutlines(layerId, 'feather');
  const edgeOutlines = useOutlines(layerId, 'edge');
  return (
    <GuideLines
      layers={[
        { polylines: featherOutlines, lineStyle: 'dotted', clip: artworkRect },
        { polylines: edgeOutlines, lineStyle: 'dashed', clip: artworkRect },
      ]}
    />
  );
}
