import { COPY_PASS } from '../shader/shaderPass';
import type { FramePass } from './framePasses';
import type { Draw, DrawInput } from './planDraws';

/** Everything that determines the source of a draw's shader. */
export interface ShaderLayout {
  /** They and the inputs are numbered from 0, and the highest is the output. */
  passes: FramePass[];
  inputs: DrawInput[];
  isFinal: boolean;
  isOpaque: boolean;
  /**
   * Every input is read only at the texel being drawn. Skia then maps the
   * coordinates per vertex instead of per pixel, provided that `main` passes its
   * own parameter to `eval`. Such inputs are evaluated in texels, and all others
   * in artwork units.
   */
  isDirect: boolean;
  /** The outermost texels lie just past the overscan, where the inputs end. */
  isClamped: boolean;
}

function isPlainCopy({ source, blend }: FramePass): boolean {
  'worklet';
  return !blend && source === COPY_PASS.source;
}

/** Returns whether the draw's shader is that of one generator, with no input. */
export function isGeneratorDraw({ passes }: Draw): boolean {
  'worklet';
  return Boolean(passes[0]?.isGenerator) && passes.slice(1).every(isPlainCopy);
}

function hasDirectInputs({ isFinal, passes, inputs }: Draw): boolean {
  'worklet';
  // Of the stored passes, only the small pass below a detail covers the outermost texels of a working surface.
  const isCovered =
    isFinal || (inputs.length === 1 && passes[0]?.detail !== undefined);
  return (
    isCovered && !passes.some(pass => pass.isDisplacing || pass.sampleCount)
  );
}

/** Leaves out copies and renumbers the rest, so that draws that do the same work share a shader. */
export function getShaderLayout(draw: Draw, isOpaque: boolean): ShaderLayout {
  'worklet';
  const passes = draw.passes.filter(pass => !isPlainCopy(pass));
  const inputs = isGeneratorDraw(draw) ? [] : draw.inputs;
  const keptIndexes = [...inputs, ...passes].map(({ index }) => index);
  // A copy gets the number of its input.
  const renumber = (index: number) =>
    keptIndexes.filter(keptIndex => keptIndex <= index).length - 1;
  const hasInputs = inputs.length > 0;
  const isDirect = hasInputs && hasDirectInputs(draw);
  return {
    passes: passes.map(pass => ({
      ...pass,
      index: renumber(pass.index),
      blend: pass.blend && {
        ...pass.blend,
        baseIndex: renumber(pass.blend.baseIndex),
      },
    })),
    inputs: inputs.map(input => ({ ...input, index: renumber(input.index) })),
    isFinal: draw.isFinal,
    isOpaque,
    isDirect,
    isClamped: hasInputs && !isDirect && !draw.isFinal && !draw.grid.axis,
  };
}
