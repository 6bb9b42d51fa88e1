import { getColorDistance } from '../../../color/distance';
import { mapToComposition } from '../../../composition/framing';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import type { Design } from '../../../document/types';
import { sampleMeshColors } from '../../../render/sampleMeshColors';
import { findMaxBy, sumBy } from '../../../utils/aggregate';
import type { Rect, Size } from '../../../utils/geometry';
import { getItem } from '../../../utils/getItem';

/** In points. A smaller picture shows the middle of it. */
export const CLOSE_UP_SIZE: Size = { width: 120, height: 72 };
const PIXELS_PER_POINT = 3;
/** Makes the narrowest artwork, 9:16, as wide as a close-up. */
const PIXELS_PER_UNIT = 480;

/** Fractions of the room that a close-up has to move in, on each axis. */
const CANDIDATE_OFFSETS = [0.5, 0.25, 0.75, 0, 1];
/** Fractions of a close-up, within its middle. */
const SAMPLE_POSITIONS = [
  { x: 0.25, y: 0.3 },
  { x: 0.75, y: 0.3 },
  { x: 0.75, y: 0.7 },
  { x: 0.25, y: 0.7 },
];

/** Returns the part of `design` where its colours change most, since a solid ink shows no pattern. */
export function findCloseUp(design: Design): { pixelSize: Size; region: Rect } {
  const aspectRoot = Math.sqrt(ASPECT_RATIO_VALUES[design.aspectRatio]);
  const pixelSize = {
    width: Math.round(PIXELS_PER_UNIT * aspectRoot),
    height: Math.round(PIXELS_PER_UNIT / aspectRoot),
  };
  const width = CLOSE_UP_SIZE.width * PIXELS_PER_POINT;
  const height = CLOSE_UP_SIZE.height * PIXELS_PER_POINT;
  const regions = CANDIDATE_OFFSETS.flatMap(offsetY =>
    CANDIDATE_OFFSETS.map(offsetX => ({
      x: Math.round(offsetX * (pixelSize.width - width)),
      y: Math.round(offsetY * (pixelSize.height - height)),
      width,
      height,
    })),
  );
  const positions = regions.flatMap(region =>
    SAMPLE_POSITIONS.map(({ x, y }) =>
      mapToComposition(design, pixelSize, {
        x: region.x + x * width,
        y: region.y + y * height,
      }),
    ),
  );
  const colors = sampleMeshColors(design, positions);
  const sampleCount = SAMPLE_POSITIONS.length;
  const regionIndex = findMaxBy([...regions.keys()], index => {
    const samples = colors.slice(
      index * sampleCount,
      (index + 1) * sampleCount,
    );
    return sumBy(samples, first =>
      sumBy(samples, second => getColorDistance(first, second)),
    );
  });
  return { pixelSize, region: getItem(regions, regionIndex) };
}

/** Returns `design` up to the layer with `layerId`, which takes `params` and covers the whole canvas. */
export function createCloseUpDesign(
  design: Design,
  layerId: string,
  params: Record<string, number>,
): Design {
  const layerIndex = design.effects.findIndex(({ id }) => id === layerId);
  const { id, type, order } = getItem(design.effects, layerIndex);
  const layer = { id, type, order, visible: true, opacity: 1, params };
  return {
    ...design,
    effects: [...design.effects.slice(0, layerIndex), layer],
  };
}
