import type { Uniforms } from '@shopify/react-native-skia';
import {
  MIN_DISTANCE_SQUARED,
  type Displacement,
} from '../composition/animate/displacement';
import { MOTION_DEFINITIONS } from '../motion/registry';
import type { PassProgram } from '../shader/shaderPass';
import type { AffineTransform } from '../utils/affineTransform';

/** Fills the second half of a vector of pinned points. It is too far away to have any weight. */
const DISTANT_POINT = { x: 1e4, y: 1e4 };
/** In the field's units. A pixel of a zoomed view is too small a step for 32-bit differences. */
const DERIVATIVE_STEP = 0.001;

const RESTING_SOURCE = `
void moveToRest(inout float2 position, inout float2x2 edges) {}
`;

const EDGES_STATEMENT = `
  float2x2 slopes = ${1 / DERIVATIVE_STEP} * float2x2(
    getOffset(fieldPosition + float2(${DERIVATIVE_STEP}, 0)) - offset,
    getOffset(fieldPosition + float2(0, ${DERIVATIVE_STEP})) - offset);
  edges -= toArtwork * slopes * toField * edges;`;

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
function createOffsetProgram(displacement: Displacement): PassProgram {
  'worklet';
  const anchors = listAnchors(displacement);
  if (anchors.length === 0) {
    return { source: FREE_OFFSET_SOURCE, uniforms: {} };
  }
  const { field, fieldWeight } = displacement;
  const uniforms: Uniforms = {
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
  const source = `${WEIGHT_SHADER}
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

/**
 * Returns a program that defines `moveToRest`, which replaces a position in artwork
 * units by its resting position and, if `isMovingEdges`, the edges of its texel by theirs.
 */
export function createDisplacementProgram(
  displacement: Displacement | undefined,
  artworkToPlane: AffineTransform,
  isMovingEdges: boolean,
): PassProgram {
  'worklet';
  if (!displacement) {
    return { source: RESTING_SOURCE, uniforms: {} };
  }
  const { xAxis, yAxis, origin } = artworkToPlane;
  const { style, focus, unit, uniforms } = displacement.field;
  const offsetProgram = createOffsetProgram(displacement);
  const toFieldUnits = (length: number) => length / unit;
  return {
    source: `${MOTION_DEFINITIONS[style].source}${offsetProgram.source}
uniform float2x2 artworkToField;
uniform float2 fieldOrigin;

void moveToRest(inout float2 position, inout float2x2 edges) {
  float2x2 toField = artworkToField;
  float2x2 toArtwork = inverse(toField);
  float2 fieldPosition = toField * position + fieldOrigin;
  float2 offset = getOffset(fieldPosition);
  ${isMovingEdges ? EDGES_STATEMENT : ''}
  position -= toArtwork * offset;
}
`,
    uniforms: {
      ...uniforms,
      ...offsetProgram.uniforms,
      artworkToField: [xAxis.x, xAxis.y, yAxis.x, yAxis.y].map(toFieldUnits),
      fieldOrigin: [origin.x - focus.x, origin.y - focus.y].map(toFieldUnits),
    },
  };
}
