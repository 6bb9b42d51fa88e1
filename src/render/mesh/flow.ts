import type { Uniforms } from '@shopify/react-native-skia';
import { unrollLoop } from '../../shader/unrollLoop';
import type { Position } from '../../utils/geometry';
import { lerp } from '../../utils/math';
import { createHashSequence } from '../../utils/seededHash';

const WAVE_COUNT = 3;
const CREASE_COUNT = 2;
/** How fast a crease widens with the squared distance from its sharpest position. */
const CREASE_TAPER = 0.55;
/** The circle through the composition's corners, in the points' coordinates. */
const CORNER_RADIUS = Math.SQRT1_2;
/** The plane outside that circle is compressed into a margin of this width. */
const MARGIN = 0.2;
/** The angle, in radians, by which the far plane is turned, so that its colours fan out in curves. */
const EXTERIOR_TURN = 0.9;

/** A sinusoidal shear: it slides the plane at right angles to `normal`. */
interface Wave {
  normal: Position;
  frequency: number;
  phase: number;
}

/** A line at `offset` along `normal`, sharpest at `focus` along its length. */
interface Crease {
  normal: Position;
  offset: number;
  focus: number;
}

/** A smooth bend of the plane, applied to pixels and points alike. */
export interface Flow {
  waves: Wave[];
  waveSlope: number;
  creases: Crease[];
  /** Half of the span of the plane that disappears into each crease. */
  creaseDepth: number;
  creaseWidth: number;
}

export interface BentPosition extends Position {
  /** How many times steeper the creases make a blend near this position. */
  stretch: number;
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
    creases: Array.from({ length: CREASE_COUNT }, (_, index) => ({
      normal: createNormal(index * Math.PI),
      offset: 0.08 + 0.14 * index + getRandom() * 0.14,
      focus: getRandom() * 0.35 - 0.05,
    })),
    creaseDepth: 0.15 * amount,
    creaseWidth: lerp(0.016, 0.3, (1 - amount) * (1 - amount)),
  };
}

/** Must match `compressExterior` in `FLOW_SHADER`. */
function compressExterior(x: number, y: number): Position {
  'worklet';
  const excess = Math.hypot(x, y) - CORNER_RADIUS;
  if (excess <= 0) {
    return { x, y };
  }
  const radius = CORNER_RADIUS + (MARGIN * excess) / Math.hypot(excess, MARGIN);
  const scale = radius / (CORNER_RADIUS + excess);
  const turn = (EXTERIOR_TURN * excess * excess) / (excess * excess + 1);
  return {
    x: scale * (x * Math.cos(turn) - y * Math.sin(turn)),
    y: scale * (y * Math.cos(turn) + x * Math.sin(turn)),
  };
}

/** Must match `bendPosition` in `FLOW_SHADER`. The result is centred on (0, 0). */
export function bendPosition(flow: Flow, position: Position): BentPosition {
  'worklet';
  let { x, y } = compressExterior(position.x - 0.5, position.y - 0.5);
  let stretch = 1;
  flow.waves.forEach(({ normal, frequency, phase }) => {
    const across = x * normal.x + y * normal.y;
    const shift =
      (Math.sin(across * frequency + phase) * flow.waveSlope) / frequency;
    x -= normal.y * shift;
    y += normal.x * shift;
  });
  flow.creases.forEach(({ normal, offset, focus }) => {
    const across = x * normal.x + y * normal.y - offset;
    const along = y * normal.x - x * normal.y - focus;
    const width = flow.creaseWidth + CREASE_TAPER * along * along;
    const shift = (flow.creaseDepth * across) / Math.hypot(across, width);
    x += normal.x * shift;
    y += normal.y * shift;
    stretch *=
      1 + (flow.creaseDepth * width) / (across * across + width * width);
  });
  return { x, y, stretch };
}

export function getFlowUniforms(flow: Flow): Uniforms {
  'worklet';
  return {
    waves: flow.waves.map(wave => [wave.normal, wave.frequency, wave.phase]),
    waveSlope: flow.waveSlope,
    creases: flow.creases.map(crease => [
      crease.normal,
      crease.offset,
      crease.focus,
    ]),
    creaseDepth: flow.creaseDepth,
    creaseWidth: flow.creaseWidth,
  };
}

export const FLOW_SHADER = `
uniform float4 waves[${WAVE_COUNT}];  // normal, frequency, phase
uniform float4 creases[${CREASE_COUNT}];  // normal, offset, focus
uniform float waveSlope;
uniform float creaseDepth;
uniform float creaseWidth;

// Far from every point the blend would tend to one dull mean colour.
float2 compressExterior(float2 centered) {
  float excess = max(length(centered) - ${CORNER_RADIUS}, 0);
  float radius = ${CORNER_RADIUS} + ${MARGIN} * excess / length(float2(excess, ${MARGIN}));
  float turn = ${EXTERIOR_TURN} * excess * excess / (excess * excess + 1);
  float2 turned = centered * cos(turn) + float2(-centered.y, centered.x) * sin(turn);
  return turned * (radius / (${CORNER_RADIUS} + excess));
}

float2 applyWave(float2 bent, float4 wave) {
  float shift = sin(dot(bent, wave.xy) * wave.z + wave.w) * waveSlope / wave.z;
  return bent + float2(-wave.y, wave.x) * shift;
}

float2 applyCrease(float2 bent, float4 crease) {
  float across = dot(bent, crease.xy) - crease.z;
  float along = dot(bent, float2(-crease.y, crease.x)) - crease.w;
  float width = creaseWidth + ${CREASE_TAPER} * along * along;
  return bent + crease.xy * (creaseDepth * across / length(float2(across, width)));
}

float2 bendPosition(float2 position) {
  float2 bent = compressExterior(position - 0.5);
  ${unrollLoop(WAVE_COUNT, index => `bent = applyWave(bent, waves[${index}]);`)}
  ${unrollLoop(CREASE_COUNT, index => `bent = applyCrease(bent, creases[${index}]);`)}
  return bent;
}
`;
