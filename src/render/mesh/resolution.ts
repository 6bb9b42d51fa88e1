import type { Flow } from './flow';
import type { Kernel } from './kernels';
import type { PointColor } from './pointColors';

// The factors and exponents here are fits to the bilinear interpolation error of
// random meshes, with saturated colours and every control across its range.

const MAX_HANDLE_RESOLUTION = 3000;

function getInverseRadius({ radiusSquared }: Kernel): number {
  'worklet';
  return 1 / Math.sqrt(radiusSquared);
}

/** Keeps all but the rarest values of the picture within one level. */
function getFieldResolution(kernels: Kernel[], flow: Flow): number {
  'worklet';
  const sharpness = kernels.reduce(
    (sum, kernel) => sum + getInverseRadius(kernel) ** 2,
    0,
  );
  const maxStretch = 1 + flow.creaseDepth / flow.creaseWidth;
  return 18 * Math.pow(sharpness, 0.3) * Math.sqrt(maxStretch);
}

/** Keeps the pixel under one handle within two levels of its colour. */
function getHandleResolution(
  kernel: Kernel,
  color: PointColor,
  [l = 0, a = 0, b = 0]: number[],
): number {
  'worklet';
  // The solved colour departs from the point's own by as much as its neighbours contrast with it.
  const contrast = 0.01 + Math.hypot(l - color.l, a - color.a, b - color.b);
  return (
    5 *
    Math.pow(getInverseRadius(kernel), 0.8) *
    Math.pow(contrast, 0.75) *
    Math.pow(kernel.stretch * (3 + color.toeSteepness), 0.9)
  );
}

/** Returns the texels that the field needs along a canvas edge. */
export function estimateResolution(
  kernels: Kernel[],
  colors: PointColor[],
  coefficients: number[][],
  flow: Flow,
): number {
  'worklet';
  const handleResolutions = kernels.map((kernel, index) => {
    const color = colors[index];
    return color
      ? getHandleResolution(kernel, color, coefficients[index] ?? [])
      : 0;
  });
  return Math.max(
    getFieldResolution(kernels, flow),
    Math.min(Math.max(...handleResolutions), MAX_HANDLE_RESOLUTION),
  );
}
