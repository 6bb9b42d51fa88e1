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
import { getGridTransform } from './texelGrid';

/** Shifts the dither pattern between draws, so that their rounding errors cancel. */
const DITHER_PHASE_STEP = 24;

/**
 * Returns whether every input is read only at the pixel being drawn. Skia then
 * maps the coordinates per vertex instead of per pixel, provided that `main`
 * passes its own parameter to `eval`. Such inputs are evaluated in pixels, and
 * all others in artwork units.
 */
export function hasDirectInputs({ isFinal, passes, inputs }: Draw): boolean {
  'worklet';
  // Of the stored passes, only the small pass below a detail covers the outermost texels of a working surface.
  const isCovered =
    isFinal || (inputs.length === 1 && passes[0]?.detail !== undefined);
  return (
    isCovered && !passes.some(pass => pass.isDisplacing || pass.sampleCount)
  );
}

function buildDirectReads(draw: Draw): string {
  'worklet';
  const directReads = hasDirectInputs(draw)
    ? draw.inputs.map(
        ({ index }) => `directTexel${index} = image${index}.eval(texel);`,
      )
    : [];
  return directReads.join(' ');
}

function buildFinalMain(draw: Draw): string {
  'worklet';
  return `
uniform float2 gridOrigin;
uniform float pixelSize;

half4 main(float2 texel) {
  halfExtent = -gridOrigin;
  float size = pixelSize;
  ${buildDirectReads(draw)}
  float4 color = getOutput${draw.outputIndex}(texel * size - halfExtent, float2x2(size));
  return ditherToLevels(color, texel, 0) * (1.0 / 255);
}
`;
}

function buildStoringMain(draw: Draw): string {
  'worklet';
  const { grid, outputIndex } = draw;
  // The outermost texels of an unrotated grid lie just past the overscan, where sampled inputs end.
  const drawnPosition =
    grid.axis || hasDirectInputs(draw)
      ? 'position'
      : 'clampToOverscan(position)';
  return `
uniform float2 gridOrigin;
uniform float2x2 texelAxes;
uniform float ditherPhase;

half4 main(float2 texel) {
  halfExtent = -gridOrigin;
  float2x2 axes = texelAxes;
  ${buildDirectReads(draw)}
  float2 position = axes * texel - halfExtent;
  float4 color = getOutput${outputIndex}(${drawnPosition}, axes);
  return encodeResidual(ditherToLevels(color, texel, ditherPhase), color) * (1.0 / 255);
}
`;
}

/** Returns whether the base of the pass's blend is stored, and no later pass can compress it. */
function canReadBaseOnce(
  { index, blend }: FramePass,
  { passes, inputs }: Draw,
): boolean {
  'worklet';
  return (
    inputs.some(input => input.index === blend?.baseIndex) &&
    !passes.some(pass => pass.index > index && pass.isDisplacing)
  );
}

export function buildDrawShader(draw: Draw, isOpaque: boolean): string {
  'worklet';
  const isDirect = hasDirectInputs(draw);
  return [
    SHARED_DECLARATIONS,
    isOpaque ? OPAQUE_LEVELS_SHADER : TRANSLUCENT_LEVELS_SHADER,
    ...draw.inputs.map(input => buildInputSource(input, isDirect)),
    ...draw.passes.map(pass =>
      buildPassSource(pass, canReadBaseOnce(pass, draw)),
    ),
    draw.isFinal ? buildFinalMain(draw) : buildStoringMain(draw),
  ].join('');
}

/** Returns a string that is equal for two draws only if their shaders are, and is quicker to build. */
export function getShaderKey(draw: Draw, isOpaque: boolean): string {
  'worklet';
  const { passes, inputs, grid, isFinal } = draw;
  const flags = [isFinal, isOpaque, !grid.axis, hasDirectInputs(draw)];
  const passKeys = passes.map(
    ({ index, blend, source }) =>
      `${index} ${blend?.shape} ${blend?.baseIndex} ${source}`,
  );
  return JSON.stringify([flags, inputs]) + passKeys.join('');
}

export function getDrawUniforms(
  { passes, outputIndex, grid }: Draw,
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
