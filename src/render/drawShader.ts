import type { Uniforms } from '@shopify/react-native-skia';
import type { Position } from '../utils/geometry';
import type { FramePass } from './framePasses';
import { buildInputSource } from './inputShader';
import {
  OPAQUE_LEVELS_SHADER,
  TRANSLUCENT_LEVELS_SHADER,
} from './levelsShader';
import {
  buildPassSource,
  getScopedName,
  SHARED_DECLARATIONS,
} from './passShader';
import type { Draw } from './planDraws';
import type { ShaderLayout } from './shaderLayout';
import { getGridTransform } from './texelGrid';

/** Shifts the dither pattern between draws, so that their rounding errors cancel. */
const DITHER_PHASE_STEP = 24;

function buildDirectReads({ inputs, isDirect }: ShaderLayout): string {
  'worklet';
  return (isDirect ? inputs : [])
    .map(({ index }) => `directTexel${index} = image${index}.eval(texel);`)
    .join(' ');
}

function getOutputIndex({ passes, inputs }: ShaderLayout): number {
  'worklet';
  return passes.length + inputs.length - 1;
}

function buildFinalMain(layout: ShaderLayout): string {
  'worklet';
  return `
uniform float2 gridOrigin;
uniform float pixelSize;

half4 main(float2 texel) {
  halfExtent = -gridOrigin;
  float size = pixelSize;
  ${buildDirectReads(layout)}
  float4 color = getOutput${getOutputIndex(layout)}(texel * size - halfExtent, float2x2(size));
  return ditherToLevels(color, texel, 0) * (1.0 / 255);
}
`;
}

function buildStoringMain(layout: ShaderLayout): string {
  'worklet';
  const drawnPosition = layout.isClamped
    ? 'clampToOverscan(position)'
    : 'position';
  return `
uniform float2 gridOrigin;
uniform float2x2 texelAxes;
uniform float ditherPhase;

half4 main(float2 texel) {
  halfExtent = -gridOrigin;
  float2x2 axes = texelAxes;
  ${buildDirectReads(layout)}
  float2 position = axes * texel - halfExtent;
  float4 color = getOutput${getOutputIndex(layout)}(${drawnPosition}, axes);
  return encodeResidual(ditherToLevels(color, texel, ditherPhase), color) * (1.0 / 255);
}
`;
}

/** Returns whether the base of the pass's blend is stored, and no later pass can compress it. */
function canReadBaseOnce(
  { index, blend }: FramePass,
  { passes, inputs }: ShaderLayout,
): boolean {
  'worklet';
  return (
    inputs.some(input => input.index === blend?.baseIndex) &&
    !passes.some(pass => pass.index > index && pass.isDisplacing)
  );
}

export function buildDrawShader(layout: ShaderLayout): string {
  'worklet';
  const { passes, inputs, isFinal, isOpaque, isDirect } = layout;
  return [
    SHARED_DECLARATIONS,
    isOpaque ? OPAQUE_LEVELS_SHADER : TRANSLUCENT_LEVELS_SHADER,
    ...inputs.map(input => buildInputSource(input, isDirect)),
    ...passes.map(pass => buildPassSource(pass, canReadBaseOnce(pass, layout))),
    isFinal ? buildFinalMain(layout) : buildStoringMain(layout),
  ].join('');
}

/** Returns a string that is equal for two layouts only if their shaders are, and is quicker to build. */
export function getShaderKey({ passes, ...settings }: ShaderLayout): string {
  'worklet';
  const passKeys = passes.map(
    ({ index, blend, source }) =>
      `${index} ${blend?.shape} ${blend?.baseIndex} ${source}`,
  );
  return JSON.stringify(settings) + passKeys.join('');
}

export function getDrawUniforms(
  { outputIndex, grid }: Draw,
  { passes }: ShaderLayout,
  halfExtent: Position,
): Uniforms {
  'worklet';
  const { xAxis, yAxis, origin } = getGridTransform(grid, halfExtent);
  const drawUniforms: Uniforms = {
    gridOrigin: origin,
    density: Math.max(grid.density.x, grid.density.y),
    pixelSize: xAxis.x,
    texelAxes: [xAxis, yAxis],
    ditherPhase: (outputIndex + 1) * DITHER_PHASE_STEP,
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
