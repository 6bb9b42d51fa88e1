import type { ShaderPass } from '../shader/shaderPass';
import { unrollLoop } from '../shader/unrollLoop';
import { lerp } from '../utils/math';
import { createHashSequence } from '../utils/seededHash';
import type { EffectDefinition, LayerLoop, PassContext } from './definition';
import { createPercentParameter, lerpExponential } from './parameters';

const WAVE_COUNT = 8;
const FREQUENCY_RATIO = 1.12;
/** Keeps the directions of consecutive waves far apart. */
const TURN_PER_WAVE = 1.94;
/** How far a wave's phase swings to each side at full intensity, in radians. */
const MAX_PHASE_SWING = 0.8;
/** In radians. Each wave reverses at another time, so the flow never stops. */
const LAG_PER_WAVE = 1.3;

const parameters = {
  amount: createPercentParameter('Amount', 0.6),
  scale: createPercentParameter('Scale', 0.5),
  detail: createPercentParameter('Detail', 0.65),
  seed: { kind: 'seed', label: 'Pattern', defaultValue: 1 } as const,
};
type Key = keyof typeof parameters;

// Each wave shears the result of the one before, as a comb does in marbling.
const SOURCE = `
uniform float4 waves[${WAVE_COUNT}];  // wave vector, phase, amplitude / frequency

void applyWave(inout float2 position, inout float2x2 edges, float4 wave) {
  float phase = dot(position, wave.xy) + wave.z;
  float2 shear = float2(-wave.y, wave.x) * wave.w;
  float2 slopes = (wave.xy * edges) * cos(phase);
  position += shear * sin(phase);
  edges += float2x2(shear * slopes.x, shear * slopes.y);
}

void displaceTexel(inout float2 position, inout float2x2 edges) {
  ${unrollLoop(WAVE_COUNT, index => `applyWave(position, edges, waves[${index}]);`)}
  compressTexel(position, edges);
}

float4 getColor(float2 position, float4 inputColor) {
  return inputColor;
}
`;

function getPhaseOffset(
  { phase, intensity }: LayerLoop,
  waveIndex: number,
): number {
  'worklet';
  const lag = waveIndex * LAG_PER_WAVE;
  const swing = Math.sin(2 * Math.PI * phase - lag) + Math.sin(lag);
  return MAX_PHASE_SWING * intensity * swing;
}

/** `stretch` is the factor by which the waves compress detail where they are steep. */
function createWaves(
  { amount, scale, detail, seed }: Record<Key, number>,
  loop?: LayerLoop,
) {
  'worklet';
  const getRandom = createHashSequence(seed);
  const baseAngle = getRandom() * 2 * Math.PI;
  const waves: number[][] = [];
  let frequency = lerpExponential(18, 2.8, scale);
  let slope = 2 * amount;
  let sampleRadius = 0;
  let stretch = 1;
  for (let index = 0; index < WAVE_COUNT; index++) {
    const angle = baseAngle + index * TURN_PER_WAVE + (getRandom() - 0.5) * 0.7;
    const x = Math.cos(angle);
    const y = Math.sin(angle);
    const amplitude = slope / frequency;
    const phaseOffset = loop ? getPhaseOffset(loop, index) : 0;
    const phase = getRandom() * 2 * Math.PI + phaseOffset;
    waves.push([x * frequency, y * frequency, phase, amplitude / frequency]);
    sampleRadius += amplitude;
    stretch *= 1 + 0.3 * slope;
    frequency *= FREQUENCY_RATIO;
    slope *= lerp(0.55, 0.93, detail);
  }
  return { waves, sampleRadius, stretch };
}

function createPasses(
  params: Record<Key, number>,
  { inputDensity, loop }: PassContext,
): ShaderPass[] {
  'worklet';
  const { waves, sampleRadius, stretch } = createWaves(params, loop);
  return [
    {
      source: SOURCE,
      uniforms: { waves },
      sampleRadius,
      isDisplacing: true,
      density: inputDensity * stretch,
    },
  ];
}

function isCarriedByMotion(): boolean {
  'worklet';
  return true;
}

export const warp: EffectDefinition<Key> = {
  label: 'Noise warp',
  icon: 'finger-print',
  parameters,
  canAnimate: true,
  createPasses,
  isCarriedByMotion,
};
