import { COPY_PASS } from '../shader/shaderPass';
import type { Rect } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { clamp } from '../utils/math';
import { uniteExtents, type Extent } from './extent';
import type { FramePass } from './framePasses';
import { getTexelBounds } from './passBounds';
import type { Draw } from './planDraws';

/** Texels of a draw's grid, and the passes that they need. */
interface DrawPart {
  passes: FramePass[];
  rects: Rect[];
}

/** Returns the part of `rect` inside `bounds`, and the four rectangles round it. */
function partitionBounds(bounds: Rect, rect: Rect) {
  'worklet';
  const { x, y, width, height } = bounds;
  const left = clamp(rect.x, x, x + width);
  const right = clamp(rect.x + rect.width, x, x + width);
  const top = clamp(rect.y, y, y + height);
  const bottom = clamp(rect.y + rect.height, y, y + height);
  const middleRow = { y: top, height: bottom - top };
  return {
    inner: { ...middleRow, x: left, width: right - left },
    outer: [
      { x, y, width, height: top - y },
      { ...middleRow, x, width: left - x },
      { ...middleRow, x: right, width: x + width - right },
      { x, y: bottom, width, height: y + height - bottom },
    ],
  };
}

/** Separates the texels that lie outside the areas of the draw's layers, which get a shorter shader. */
export function listDrawParts({ passes, grid, bounds }: Draw): DrawPart[] {
  'worklet';
  const outerPasses = [...passes];
  const extents: Extent[] = [];
  for (let index = passes.length - 1; index >= 0; index--) {
    const pass = getItem(passes, index);
    if (pass.blend?.extent) {
      extents.push(pass.blend.extent);
      outerPasses[index] = {
        ...COPY_PASS,
        index: pass.index,
        blend: { ...pass.blend, shape: 'empty' },
      };
    } else if (pass.sampleRadius > 0) {
      // The areas of lower passes appear at other positions.
      break;
    }
  }
  if (extents.length === 0 || grid.axis) {
    return [{ passes, rects: [bounds] }];
  }
  const areaBounds = getTexelBounds(extents.reduce(uniteExtents), grid.density);
  const { inner, outer } = partitionBounds(bounds, areaBounds);
  const hasTexels = ({ width, height }: Rect) => width * height > 0;
  return [
    { passes, rects: [inner].filter(hasTexels) },
    { passes: outerPasses, rects: outer.filter(hasTexels) },
  ].filter(({ rects }) => rects.length > 0);
}
