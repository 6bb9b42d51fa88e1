import type { Rect, Size } from '../utils/geometry';

// The grid of a directional blur has short rows, but can have more of them than a
// surface holds. It is then cut into blocks, which lie side by side on the surface.

/** The texture limit of the smallest GPUs. */
export const MAX_TEXTURE_EDGE = 4096;
/** Neighbouring blocks share a row, so that a bilinear sample reads only one. */
const BLOCK_STRIDE = MAX_TEXTURE_EDGE - 1;

/** A runtime effect that shows the blocks of its child one below the other. */
export const JOINED_BLOCKS_SOURCE = `
uniform shader image;
uniform float blockWidth;
uniform float blockCount;

half4 main(float2 texel) {
  float index = clamp(floor((texel.y - 0.5) / ${BLOCK_STRIDE}), 0, blockCount - 1);
  return image.eval(texel + index * float2(blockWidth, -${BLOCK_STRIDE}));
}
`;

export function listBlocks(bounds: Rect): Rect[] {
  'worklet';
  const blockCount = Math.max(Math.ceil((bounds.height - 1) / BLOCK_STRIDE), 1);
  return Array.from({ length: blockCount }, (_, index) => ({
    ...bounds,
    y: bounds.y + index * BLOCK_STRIDE,
    height: Math.min(bounds.height - index * BLOCK_STRIDE, MAX_TEXTURE_EDGE),
  }));
}

/** Returns the size of the surface that holds the texels in `bounds`. */
export function getSurfaceSize(bounds: Rect): Size {
  'worklet';
  return {
    width: bounds.width * listBlocks(bounds).length,
    height: Math.min(bounds.height, MAX_TEXTURE_EDGE),
  };
}
