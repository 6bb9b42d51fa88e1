import { getItem } from '../../utils/getItem';
import type { Flow } from './flow';
import type { Kernel } from './kernels';
import type { PointColor } from './pointColors';
import type { Channels } from './solveCoefficients';

// Bilinear interpolation errs by h² · |f″| / 8 for texels of size h. A feature
// that changes a channel by `levels` within `length` has f″ near levels / length².

const FULL_RANGE_LEVELS = 255;
const MAX_HANDLE_RESOLUTION = 3000;
/** Most frames of a drag then keep their texels, and the strips that depend on them. */
const RESOLUTION_STEP = 8;

/** Returns the texels per unit that keep such a feature within `tolerance` levels, on both axes together. */
function getFeatureResolution(
  length: number,
  levels: number,
  tolerance: number,
): number {
  'worklet';
  return Math.sqrt((2 * levels) / (8 * tolerance)) / length;
}

/**
 * A kernel's weight halves within half of its radius. Rounding to 8 bits
 * leaves half of a level for interpolation.
 */
function getFieldResolution(kernels: Kernel[], flow: Flow): number {
  'worklet';
  const inverseSquareSum = kernels.reduce(
    (sum, kernel) => sum + 1 / kernel.radiusSquared,
    0,
  );
  const blendLength = 0.5 * Math.sqrt(kernels.length / inverseSquareSum);
  const stretch = flow.creaseDepth / flow.creaseWidth;
  // A blend spans about three halving lengths, and a crease changes its slope by `stretch`.
  const creaseLength = Math.sqrt(
    (3 * blendLength * flow.creaseWidth) / stretch,
  );
  return Math.max(
    getFeatureResolution(blendLength, FULL_RANGE_LEVELS, 0.5),
    getFeatureResolution(creaseLength, FULL_RANGE_LEVELS, 1),
  );
}

/**
 * The sharpest feature beside a saturated point is the gamut's toe, which lifts
 * its weakest channel by about an eighth of the range. The blend crosses the toe
 * within `1 / toeSteepness` of a full contrast.
 */
function getHandleResolution(
  kernel: Kernel,
  toeSteepness: number,
  contrast: number,
): number {
  'worklet';
  const slope = (contrast * kernel.stretch) / Math.sqrt(kernel.radiusSquared);
  return getFeatureResolution(
    1 / (slope * (3 + toeSteepness)),
    FULL_RANGE_LEVELS / 8,
    1,
  );
}

/** Returns the texels that the blend needs along an edge of the composition. */
export function estimateResolution(
  kernels: Kernel[],
  colors: PointColor[],
  coefficients: Channels[],
  flow: Flow,
): number {
  'worklet';
  const handleResolutions = colors.map(({ l, a, b, toeSteepness }, index) => {
    // The solved colour departs from the point's own by as much as its neighbours contrast with it.
    const solved = getItem(coefficients, index);
    const contrast = Math.hypot(solved.l - l, solved.a - a, solved.b - b);
    return getHandleResolution(getItem(kernels, index), toeSteepness, contrast);
  });
  const resolution = Math.max(
    getFieldResolution(kernels, flow),
    Math.min(Math.max(...handleResolutions), MAX_HANDLE_RESOLUTION),
  );
  return RESOLUTION_STEP * Math.ceil(resolution / RESOLUTION_STEP);
}
