import type { FieldInput, MotionDefinition, MotionField } from './definition';
import { getSeededAngle, getSeededSign } from './seededValues';

/** Radians per unit of a wave of low amplitude. A higher wave is longer. */
const MAX_WAVENUMBER = 6.5;
/** The limit of amplitude × wavenumber. */
const MAX_STEEPNESS = 0.7;
/** The phase by which a crest bends, and its wavenumber as a fraction of the wave's. */
const CREST_BEND_RAD = 0.8;
const CREST_BEND_RATIO = 0.7;
/** Waves run near a diagonal, so that they cross both horizontal and vertical edges. */
const MAX_DIAGONAL_DEVIATION_RAD = 0.3;

/**
 * The wave swells from nothing, travels one and a half wavelengths in one
 * direction, and subsides. The easing keeps the speed of the picture even.
 */
function getSwell(loopAngle: number): { height: number; phase: number } {
  'worklet';
  const easedAngle =
    loopAngle + 0.4 * Math.sin(loopAngle) + 0.12 * Math.sin(2 * loopAngle);
  return { height: Math.sin(easedAngle / 2), phase: -1.5 * easedAngle };
}

function getHeading(seed: number): number {
  'worklet';
  const quadrant = Math.floor(getSeededAngle(seed, 0) / (Math.PI / 2));
  const deviation =
    (MAX_DIAGONAL_DEVIATION_RAD * getSeededAngle(seed, 1)) / Math.PI;
  return ((quadrant + 0.5) * Math.PI) / 2 + deviation;
}

/** A trochoidal wave with curved crests: each position orbits, a little later than its neighbour. */
function createDriftField(input: FieldInput): MotionField {
  'worklet';
  const { seed, loopAngle, amplitude } = input;
  const swell = getSwell(loopAngle);
  const wavenumber =
    1 / Math.hypot(1 / MAX_WAVENUMBER, amplitude / MAX_STEEPNESS);
  const waveX = wavenumber * Math.cos(getHeading(seed));
  const waveY = wavenumber * Math.sin(getHeading(seed));
  const wavePhase = swell.phase + getSeededAngle(seed, 2);
  const bendPhase = getSeededAngle(seed, 3);
  const radiusX = amplitude * swell.height;
  const radiusY = radiusX * getSeededSign(seed);
  return {
    uniforms: {
      driftWave: [waveX, waveY, wavePhase, bendPhase],
      driftRadii: [radiusX, radiusY],
    },
    getOffset: ({ x, y }) => {
      const alongCrest = CREST_BEND_RATIO * (y * waveX - x * waveY);
      const bend = CREST_BEND_RAD * Math.sin(alongCrest + bendPhase);
      const phase = x * waveX + y * waveY + wavePhase + bend;
      return { x: radiusX * Math.cos(phase), y: radiusY * Math.sin(phase) };
    },
  };
}

const SOURCE = `
uniform float4 driftWave;  // wave vector, phase, phase of the crest's bend
uniform float2 driftRadii;

float2 getFieldOffset(float2 position) {
  float4 wave = driftWave;
  float alongCrest = ${CREST_BEND_RATIO} * (position.y * wave.x - position.x * wave.y);
  float phase = dot(position, wave.xy) + wave.z + ${CREST_BEND_RAD} * sin(alongCrest + wave.w);
  return driftRadii * float2(cos(phase), sin(phase));
}
`;

export const drift: MotionDefinition = {
  label: 'Drift',
  description: 'Waves roll through it, like silk in a breeze.',
  resizesRings: false,
  createField: createDriftField,
  source: SOURCE,
};
