import type { FieldInput, MotionDefinition, MotionField } from './definition';
import { getLaggedPhase } from './laggedPhase';

/** The core is magnified evenly. Its radius is this much more than half of the amplitude. */
const MIN_CORE_RADIUS = 0.24;
const LAG_RAD = 0.5;
/** The squared radius that is neither early nor late. */
const LAG_RADIUS_SQUARED = 0.25;

/** The plane swells from the focus and contracts toward it, the middle first. */
function createPulseField({ loopAngle, amplitude }: FieldInput): MotionField {
  'worklet';
  const { base, slope } = getLaggedPhase(loopAngle, LAG_RAD);
  const coreSquared = (MIN_CORE_RADIUS + amplitude / 2) ** 2;
  return {
    uniforms: { pulseWave: [base, slope, amplitude, coreSquared] },
    getOffset: ({ x, y }) => {
      const squared = x * x + y * y;
      const phase = base + (slope * squared) / (squared + LAG_RADIUS_SQUARED);
      const radius = Math.sqrt(Math.hypot(squared, coreSquared));
      const scale = (amplitude * Math.sin(phase)) / radius;
      return { x: x * scale, y: y * scale };
    },
  };
}

const SOURCE = `
uniform float4 pulseWave;  // phase, its slope, amplitude, squared core radius

float2 getFieldOffset(float2 position) {
  float4 wave = pulseWave;
  float squared = dot(position, position);
  float phase = wave.x + wave.y * squared / (squared + ${LAG_RADIUS_SQUARED});
  return position * (wave.z * sin(phase) * inversesqrt(length(float2(squared, wave.w))));
}
`;

export const pulse: MotionDefinition = {
  label: 'Pulse',
  description: 'The whole picture breathes out and in.',
  resizesRings: true,
  createField: createPulseField,
  source: SOURCE,
};
