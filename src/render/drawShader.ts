import type { Uniforms } from '@shopify/react-native-skia';
import { LEVELS_SHADER } from './levelsShader';
import {
  buildPassSource,
  getScopedName,
  SHARED_DECLARATIONS,
} from './passShader';
import type { Draw } from './planDraws';
import type { FramePlan } from './planFrame';
import { getGridTransform } from './texelGrid';

/** Shifts the dither pattern between draws, so that their rounding errors cancel. */
const DITHER_PHASE_STEP = 24;

const FINAL_MAIN_SOURCE = `
half4 main(float2 texel) {
  float4 color = getDrawColor(texelAxes * texel - halfExtent);
  return ditherToLevels(color, texel, 0) * (1.0 / 255);
}
`;

const STORING_MAIN_SOURCE = `
uniform float ditherPhase;

half4 main(float2 texel) {
  float4 color = getDrawColor(texelAxes * texel - halfExtent);
  return encodeResidual(ditherToLevels(color, texel, ditherPhase), color) * (1.0 / 255);
}
`;

function buildInputSource(index: number): string {
  'worklet';
  return `
uniform shader image${index};  // Evaluated in artwork units.

float4 getOutput${index}(float2 position, float2x2 footprint) {
  return decodeResidual(image${index}.eval(position));
}
`;
}

export function buildDrawShader(draw: Draw): string {
  'worklet';
  const { passes, inputIndexes, outputIndex, isFinal } = draw;
  // The outermost texels of a surface lie just past the overscan, where its inputs end.
  const isClamped = !isFinal && !passes[passes.length - 1]?.axis;
  return `${SHARED_DECLARATIONS}${LEVELS_SHADER}
${inputIndexes.map(buildInputSource).join('')}
${passes.map(buildPassSource).join('')}
uniform float2x2 texelAxes;

float4 getDrawColor(float2 position) {
  return getOutput${outputIndex}(${isClamped ? 'clampToOverscan(position)' : 'position'}, texelAxes);
}
${isFinal ? FINAL_MAIN_SOURCE : STORING_MAIN_SOURCE}`;
}

/** Returns a string that is equal for two draws only if their shaders are, and is quicker to build. */
export function getShaderKey({ passes, isFinal }: Draw): string {
  'worklet';
  const passKeys = passes.map(
    ({ index, axis, blend, source }) =>
      `${index} ${!axis} ${blend?.shape} ${blend?.baseIndex} ${source}`,
  );
  return `${isFinal} ${passKeys.join('')}`;
}

export function getDrawUniforms(
  { passes, outputIndex, grid }: Draw,
  { halfExtent, isOpaque }: FramePlan,
): Uniforms {
  'worklet';
  const { xAxis, yAxis } = getGridTransform(grid, halfExtent);
  const drawUniforms: Uniforms = {
    halfExtent,
    density: Math.max(grid.density.x, grid.density.y),
    texelAxes: [xAxis, yAxis],
    ditherPhase: (outputIndex + 1) * DITHER_PHASE_STEP,
    isOpaque: Number(isOpaque),
  };
  passes.forEach(({ index, uniforms, blend }) => {
    Object.entries({ ...uniforms, ...blend?.uniforms }).forEach(
      ([name, value]) => {
        drawUniforms[getScopedName(name, index)] = value;
      },
    );
  });
  return drawUniforms;
}
