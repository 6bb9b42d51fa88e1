import type { Uniforms } from '@shopify/react-native-skia';
import {
  MIN_DISTANCE_SQUARED,
  type Displacement,
} from '../composition/animate/displacement';
import { MOTION_DEFINITIONS } from '../motion/registry';
import type { PassProgram } from '../shader/shaderPass';

/** Fills the second half of a vector of pinned points. It is too far away to have any weight. */
const DISTANT_POINT = { x: 1e4, y: 1e4 };

const FREE_OFFSET_SOURCE = `
float2 getOffset(float2 fieldPosition) {
  return getFieldOffset(fieldPosition);
}
`;

const WEIGHT_SHADER = `
float getAnchorWeight(float distance) {
  return 1 / (distance * distance + ${MIN_DISTANCE_SQUARED});
}

float getSquaredWeight(float distance) {
  float weight = getAnchorWeight(distance);
  return weight * weight;
}

float sumSquaredWeights(float2 plane, float4 twoPoints) {
  float4 offsets = plane.xyxy - twoPoints;
  offsets *= offsets;
  float2 weights = 1 / (offsets.xz + offsets.yw + ${MIN_DISTANCE_SQUARED});
  return dot(weights, weights);
}

// line: axis, intercept, slope. extra: fifth knot, its weight, height scale.
float getCurveClearance(float2 plane, float4 line, float4 knots, float4 weights, float3 extra) {
  float x = dot(plane, line.xy);
  float4 spans = max(x - knots, 0);
  float span = max(x - extra.x, 0);
  float y = line.z + line.w * x + dot(weights, spans * spans * spans) + extra.y * span * span * span;
  return extra.z * (plane.y * line.x - plane.x * line.y - y);
}

// ring: centre, radius. motion: translation, strain. Returns the weighted offset, and the weight.
float3 getRingTerm(float2 plane, float3 ring, float4 motion) {
  float2 radial = plane - ring.xy;
  float squared = dot(radial, radial);
  float taper = 2 / (1 + squared / (ring.z * ring.z));
  float2 offset = motion.xy + taper * (motion.z * radial + motion.w * float2(-radial.y, radial.x));
  return float3(offset, 1) * getAnchorWeight(sqrt(squared) - ring.z);
}
`;

/** A pin or a ring, as a statement of `getOffset` and the uniform that it reads. */
interface Anchor {
  vectors: number[][];
  buildStatement: (uniformName: string) => string;
}

function listAnchors({ pins, rings }: Displacement): Anchor[] {
  'worklet';
  const pointPairs = pins.points
    .filter((_, index) => index % 2 === 0)
    .map((first, index): Anchor => {
      const second = pins.points[2 * index + 1] ?? DISTANT_POINT;
      return {
        vectors: [[first.x, first.y, second.x, second.y]],
        buildStatement: name =>
          `pinSum += sumSquaredWeights(plane, ${name}[0]);`,
      };
    });
  const pinnedCurves = pins.curves.map(
    ({
      axis,
      spline: { intercept, slope, knots, weights },
      heightScale,
    }): Anchor => ({
      vectors: [
        [axis.x, axis.y, intercept, slope],
        [0, 1, 2, 3].map(index => knots[index] ?? 0),
        [0, 1, 2, 3].map(index => weights[index] ?? 0),
        [knots[4] ?? 0, weights[4] ?? 0, heightScale, 0],
      ],
      buildStatement: name =>
        `pinSum += getSquaredWeight(getCurveClearance(plane, ${name}[0], ${name}[1], ${name}[2], ${name}[3].xyz));`,
    }),
  );
  const pinnedRings = pins.rings.map(({ center, radius }): Anchor => ({
    vectors: [[center.x, center.y, radius, 0]],
    buildStatement: name =>
      `pinSum += getSquaredWeight(length(plane - ${name}[0].xy) - ${name}[0].z);`,
  }));
  const movedRings = rings.map(
    ({ center, radius, translation, strain }): Anchor => ({
      vectors: [
        [center.x, center.y, radius, 0],
        [translation.x, translation.y, strain.x, strain.y],
      ],
      buildStatement: name =>
        `sum += getRingTerm(plane, ${name}[0].xyz, ${name}[1]);`,
    }),
  );
  return [...pointPairs, ...pinnedCurves, ...pinnedRings, ...movedRings];
}

/** Returns a program that defines `getOffset`, in the field's units. It must match `getRestPosition`. */
export function createOffsetProgram(displacement: Displacement): PassProgram {
  'worklet';
  const { field, fieldWeight } = displacement;
  const fieldSource = MOTION_DEFINITIONS[field.style].source;
  const anchors = listAnchors(displacement);
  if (anchors.length === 0) {
    return {
      source: fieldSource + FREE_OFFSET_SOURCE,
      uniforms: field.uniforms,
    };
  }
  const uniforms: Uniforms = {
    ...field.uniforms,
    fieldPlacement: [field.focus.x, field.focus.y, field.unit, fieldWeight],
  };
  anchors.forEach(({ vectors }, index) => {
    uniforms[`anchor${index}`] = vectors.flat();
  });
  const declarations = anchors.map(
    ({ vectors }, index) => `uniform float4 anchor${index}[${vectors.length}];`,
  );
  const statements = anchors.map(({ buildStatement }, index) =>
    buildStatement(`anchor${index}`),
  );
  const source = `${fieldSource}${WEIGHT_SHADER}
uniform float4 fieldPlacement;  // focus, unit, weight
${declarations.join('\n')}

float2 getOffset(float2 fieldPosition) {
  float4 placement = fieldPlacement;
  float2 plane = placement.xy + placement.z * fieldPosition;
  float3 sum = float3(placement.z * getFieldOffset(fieldPosition), 1) * placement.w;
  float pinSum = 0;
  ${statements.join('\n  ')}
  return sum.xy / (placement.z * (sum.z + sqrt(pinSum)));
}
`;
  return { source, uniforms };
}
