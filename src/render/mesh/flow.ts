import type { Uniforms } from '@shopify/react-native-skia';
import { unrollLoop } from '../../shader/unrollLoop';
import type { Position } from '../../utils/geometry';
import { lerp } from '../../utils/math';
import { createHashSequence } from '../../utils/seededHash';

const WAVE_COUNT = 3;
const FOLD_COUNT = 2;
/** How fast a fold widens with the squared distance from its sharpest position. */
const FOLD_TAPER = 0.55;

/** A sinusoidal shear: it slides the plane at right angles to `normal`. */
interface Wave {
  normal: Position;
  frequency: number;
  phase: number;
}

/** A line at `offset` along `normal`, sharpest at `focus` along its length. */
interface Fold {
  normal: Position;
  offset: number;
  focus: number;
}

/** A smooth bend of the plane, applied to pixels and points alike. */
export interface Flow {
  waves: Wave[];
  waveSlope: number;
  folds: Fold[];
  /** Half of the span of the plane that disappears into each fold. */
  foldDepth: number;
  foldWidth: number;
}

export interface BentPosition extends Position {
  /** How many times steeper the folds make a blend near this position. */
  foldStretch: number;
}

export function createFlow(amount: number, seed: number): Flow {
  'worklet';
  const getRandom = createHashSequence(seed);
  const baseAngle = getRandom() * 2 * Math.PI;
  const createNormal = (turn: number) => {
    const angle = baseAngle + turn + (getRandom() - 0.5) * 0.6;
    return { x: Math.cos(angle), y: Math.sin(angle) };
  };
  return {
    waves: Array.from({ length: WAVE_COUNT }, (_, index) => ({
      normal: createNormal(Math.PI / 2 + index * 1.35),
      frequency: 3.6 + index * 0.9 + getRandom() * 1.5,
      phase: getRandom() * 2 * Math.PI,
    })),
    waveSlope: 0.62 * amount * (2 - amount),
    folds: Array.from({ length: FOLD_COUNT }, (_, index) => ({
      normal: createNormal(index * Math.PI),
      offset: 0.08 + 0.14 * index + getRandom() * 0.14,
      focus: getRandom() * 0.35 - 0.05,
    })),
    foldDepth: 0.15 * amount,
    foldWidth: lerp(0.016, 0.3, (1 - amount) * (1 - amount)),
  };
}

/** Must match `bendPosition` in `FLOW_SHADER`. The result is centred on (0, 0). */
export function bendPosition(flow: Flow, position: Position): BentPosition {
  'worklet';
  let x = position.x - 0.5;
  let y = position.y - 0.5;
  let foldStretch = 1;
  flow.waves.forEach(({ normal, frequency, phase }) => {
    const across = x * normal.x + y * normal.y;
    const shift =
      (Math.sin(across * frequency + phase) * flow.waveSlope) / frequency;
    x -= normal.y * shift;
    y += normal.x * shift;
  });
  flow.folds.forEach(({ normal, offset, focus }) => {
    const across = x * normal.x + y * normal.y - offset;
    const along = y * normal.x - x * normal.y - focus;
    const width = flow.foldWidth + FOLD_TAPER * along * along;
    const shift = (flow.foldDepth * across) / Math.hypot(across, width);
    x += normal.x * shift;
    y += normal.y * shift;
    foldStretch *=
      1 + (flow.foldDepth * width) / (across * across + width * width);
  });
  return { x, y, foldStretch };
}

export function getFlowUniforms(flow: Flow): Uniforms {
  'worklet';
  return {
    waves: flow.waves.map(wave => [wave.normal, wave.frequency, wave.phase]),
    waveSlope: flow.waveSlope,
    folds: flow.folds.map(fold => [fold.normal, fold.offset, fold.focus]),
    foldDepth: flow.foldDepth,
    foldWidth: flow.foldWidth,
  };
}

export const FLOW_SHADER = `
uniform float4 waves[${WAVE_COUNT}];  // normal, frequency, phase
uniform float4 folds[${FOLD_COUNT}];  // normal, offset, focus
uniform float waveSlope;
uniform float foldDepth;
uniform float foldWidth;

float2 applyWave(float2 bent, float4 wave) {
  float shift = sin(dot(bent, wave.xy) * wave.z + wave.w) * waveSlope / wave.z;
  return bent + float2(-wave.y, wave.x) * shift;
}

float2 applyFold(float2 bent, float4 fold) {
  float across = dot(bent, fold.xy) - fold.z;
  float along = dot(bent, float2(-fold.y, fold.x)) - fold.w;
  float width = foldWidth + ${FOLD_TAPER} * along * along;
  return bent + fold.xy * (foldDepth * across / length(float2(across, width)));
}

float2 bendPosition(float2 position) {
  float2 bent = position - 0.5;
  ${unrollLoop(WAVE_COUNT, index => `bent = applyWave(bent, waves[${index}]);`)}
  ${unrollLoop(FOLD_COUNT, index => `bent = applyFold(bent, folds[${index}]);`)}
  return bent;
}
`;
