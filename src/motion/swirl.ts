import type { FieldInput, MotionDefinition, MotionField } from './definition';
import { getLaggedPhase } from './laggedPhase';
import { getSeededSign } from './seededValues';

/** The core turns as one piece. Its radius is this much more than half of the amplitude. */
const MIN_CORE_RADIUS = 0.18;
const LAG_RAD = 0.7;
/** The squared radius that is neither early nor late. */
const LAG_RADIUS_SQUARED = 0.2;

/** A vortex that winds up and unwinds. Each circle round the focus turns, the inner ones first. */
function createSwirlField(input: FieldInput): MotionField {
  'worklet';
  const { seed, loopAngle, amplitude } = input;
  const { base, slope } = getLaggedPhase(loopAngle, LAG_RAD);
  const arcLength = amplitude * getSeededSign(seed);
  const coreSquared = (MIN_CORE_RADIUS + amplitude / 2) ** 2;
  return {
    uniforms: { swirlVortex: [base, slope, arcLength, coreSquared] },
    getOffset: ({ x, y }) => {
      const squared = x * x + y * y;
      const phase = base + (slope * squared) / (squared + LAG_RADIUS_SQUARED);
      const radius = Math.sqrt(Math.hypot(squared, coreSquared));
      const angle = (arcLength * Math.sin(phase)) / radius;
      const sine = Math.sin(angle);
      const versine = 1 - Math.cos(angle);
      return { x: x * versine - y * sine, y: y * versine + x * sine };
    },
  };
}

const SOURCE = `
uniform float4 swirlVortex;  // phase, its slope, arc length, squared core radius

float2 getFieldOffset(float2 position) {
  float4 vortex = swirlVortex;
  float squared = dot(position, position);
  float phase = vortex.x + vortex.y * squared / (squared + ${LAG_RADIUS_SQUARED});
  float angle = vortex.z * sin(phase) * inversesqrt(length(float2(squared, vortex.w)));
  return position * (1 - cos(angle)) + float2(-position.y, position.x) * sin(angle);
}
`;

export const swirl: MotionDefinition = {
  label: 'Swirl',
  description: 'The middle turns first and the edges follow.',
  resizesRings: false,
  // A ring that turned about its own centre would look still.
  ringPivotOffset: 0.2,
  createField: createSwirlField,
  source: SOURCE,
};
