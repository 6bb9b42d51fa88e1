import {
  createFoldEdge,
  type CurveEdge,
  type FoldEdge,
  type RingEdge,
} from '../../composition/foldEdge';
import { getPlaneSize } from '../../composition/planeUnits';
import type { Fold } from '../../document/types';
import type { Position } from '../../utils/geometry';
import { clamp } from '../../utils/math';

// Lengths are in plane units. An edge blends its two sides from `-halfWidth` to
// `halfWidth`.

const MAX_SOFT_HALF_WIDTH = 0.22;
const MAX_FADE_HALF_WIDTH = 1.6;
/** The cubed fade progress at which the edge has half of its faded width. */
const FADE_MIDPOINT = 3;
const MIN_CURVE_FADE_LENGTH = 0.35;
/** A large ring fades over an arc of this length, so that a horizon shows it. */
const MAX_RING_FADE_LENGTH = 0.75;
/** The shadow and light of a ring near this radius or smaller shrink with it. */
const SMALL_RING_RADIUS = 0.2;
/** A larger ring shows too little of itself to be shaded as a sphere. */
const HORIZON_RADIUS = 0.8;

/** Points from the composition toward the light, which is above it and to the left. */
const LIGHT_DIRECTION: Position = { x: -0.6, y: -0.8 };

interface FoldLighting {
  lightDirection: Position;
  /** Fade progress is `fadeGradient · position + fadeOffset`: 0 where the edge is sharpest. */
  fadeGradient: Position;
  fadeOffset: number;
  /** Scales how far the shadow and the light reach. */
  shadingScale: number;
  /** How strongly the inside is shaded as a sphere, 0–1. */
  sphereStrength: number;
}

/** A fold's edge, and how its width and shading vary along it. */
export interface FoldProfile extends FoldLighting {
  fold: Fold;
  edge: FoldEdge;
  minHalfWidth: number;
  fadeHalfWidth: number;
}

function getCurveLighting({ axis, spline }: CurveEdge): FoldLighting {
  'worklet';
  const start = Math.min(...spline.knots);
  const end = Math.max(...spline.knots);
  const fadeLength = Math.max((end - start) / 2, MIN_CURVE_FADE_LENGTH);
  return {
    lightDirection: LIGHT_DIRECTION,
    fadeGradient: { x: axis.x / fadeLength, y: axis.y / fadeLength },
    fadeOffset: -(start + end) / 2 / fadeLength,
    shadingScale: 1,
    sphereStrength: 0,
  };
}

/** A ring centred outside the composition is lit and sharpest on the arc that faces it. */
function getRingLighting(
  { center, radius }: RingEdge,
  aspect: number,
): FoldLighting {
  'worklet';
  const { width, height } = getPlaneSize(aspect);
  const x =
    LIGHT_DIRECTION.x +
    8 * (clamp(center.x, -0.4 * width, 0.4 * width) - center.x);
  const y =
    LIGHT_DIRECTION.y +
    8 * (clamp(center.y, -0.4 * height, 0.4 * height) - center.y);
  // The direction shrinks to zero, and does not flip, where its two terms cancel.
  const length = Math.max(Math.hypot(x, y), 0.5);
  const lightDirection = { x: x / length, y: y / length };
  const fadeDepth = Math.min(
    2 * radius,
    MAX_RING_FADE_LENGTH ** 2 / (2 * radius),
  );
  const fadeGradient = {
    x: -lightDirection.x / fadeDepth,
    y: -lightDirection.y / fadeDepth,
  };
  return {
    lightDirection,
    fadeGradient,
    fadeOffset:
      radius * Math.hypot(fadeGradient.x, fadeGradient.y) -
      (fadeGradient.x * center.x + fadeGradient.y * center.y),
    shadingScale: radius / Math.hypot(radius, SMALL_RING_RADIUS),
    sphereStrength: 1 / (1 + (radius / HORIZON_RADIUS) ** 4),
  };
}

export function createFoldProfile(fold: Fold, aspect: number): FoldProfile {
  'worklet';
  const edge = createFoldEdge(fold, aspect);
  const widthScale = edge.shape === 'ring' ? Math.min(1, 2 * edge.radius) : 1;
  return {
    fold,
    edge,
    minHalfWidth: widthScale * MAX_SOFT_HALF_WIDTH * (1 - fold.sharpness) ** 2,
    fadeHalfWidth: widthScale * MAX_FADE_HALF_WIDTH * fold.fade ** 2,
    ...(edge.shape === 'ring'
      ? getRingLighting(edge, aspect)
      : getCurveLighting(edge)),
  };
}

/** Must match `getHalfWidth` in `FOLD_PROFILE_SHADER`. */
export function getHalfWidth(profile: FoldProfile, { x, y }: Position): number {
  'worklet';
  if (profile.fadeHalfWidth === 0) {
    return profile.minHalfWidth;
  }
  const { fadeGradient, fadeOffset } = profile;
  const progress = Math.abs(
    fadeGradient.x * x + fadeGradient.y * y + fadeOffset,
  );
  const cubed = progress * progress * progress;
  return (
    profile.minHalfWidth +
    (profile.fadeHalfWidth * cubed) / (cubed + FADE_MIDPOINT)
  );
}

export const FOLD_PROFILE_SHADER = `
// fade: gradient, offset, half width.
float getHalfWidth(float2 plane, float4 fade, float minHalfWidth) {
  float progress = abs(dot(fade.xy, plane) + fade.z);
  float cubed = progress * progress * progress;
  return minHalfWidth + fade.w * cubed / (cubed + ${FADE_MIDPOINT});
}
`;
