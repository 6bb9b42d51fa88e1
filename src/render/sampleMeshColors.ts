import {
  AlphaType,
  BlendMode,
  ColorType,
  processUniforms,
  Skia,
  type SkShader,
} from '@shopify/react-native-skia';
import type { Color } from '../color/types';
import type { Design } from '../document/types';
import { compileShader } from '../shader/compileShader';
import type { Position } from '../utils/geometry';
import { createMeshScene } from './mesh/meshScene';
import { getBlendSpace } from './mesh/pointColors';
import { solveMesh } from './mesh/solveMesh';

const TRANSPARENT: Color = { r: 0, g: 0, b: 0, a: 0, space: 'srgb' };

const MAIN_SOURCE = `
half4 main(float2 fraction) {
  return getMeshColor((fraction - 0.5) * planeSize, float2x2(1e-5));
}
`;

/** Evaluates `shader` on the CPU. Returns four bytes per position, with straight alpha. */
function readShaderPixels(shader: SkShader, positions: Position[]) {
  const width = positions.length;
  const surface = Skia.Surface.Make(width, 1);
  if (!surface) {
    throw new Error(`Surface allocation failed for ${width}x1`);
  }
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(shader);
  positions.forEach(({ x, y }, index) => {
    // Puts (x, y) at the centre of pixel `index`.
    canvas.save();
    canvas.translate(index + 0.5 - x, 0.5 - y);
    canvas.drawRect({ x: x - 0.5, y: y - 0.5, width: 1, height: 1 }, paint);
    canvas.restore();
  });
  const pixels = canvas.readPixels(0, 0, {
    width,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  paint.dispose();
  surface.dispose();
  if (!pixels) {
    throw new Error(`readPixels failed for ${width}x1`);
  }
  return pixels;
}

/** Returns the resting mesh's colour at each position, before fill, shading and effects. */
export function sampleMeshColors(
  design: Design,
  positions: Position[],
): Color[] {
  if (positions.length === 0) {
    return [];
  }
  const scene = {
    ...createMeshScene(design),
    folds: design.folds.map(fold => ({ ...fold, shadow: 0, light: 0 })),
    backgroundColor: TRANSPARENT,
  };
  const space = getBlendSpace(scene, 'p3');
  const { source, uniforms } = solveMesh(scene, space);
  const program = compileShader(source + MAIN_SOURCE);
  const shader = program.makeShader(
    processUniforms(program, { ...uniforms, detailScale: 1 }),
  );
  const pixels = readShaderPixels(shader, positions);
  shader.dispose();
  program.dispose();

  return positions.map((_, index) => {
    const [r = 0, g = 0, b = 0, a = 0] = Array.from(
      pixels.subarray(index * 4, index * 4 + 4),
      level => level / 255,
    );
    return { r, g, b, a, space };
  });
}
