import type { SkSurface } from '@shopify/react-native-skia';
import type { ColorSpace } from '../color/types';
import type { Design } from '../document/types';
import type { Rect, Size } from '../utils/geometry';

/** Everything that determines the pixels of one frame. */
export interface FrameRequest {
  design: Design;
  timeSec: number;
  /**
   * Pixel size of the whole artwork. It sets the shape, whatever
   * `design.aspectRatio` is: `design.frame` maps the composition to it, and no
   * effect is stretched.
   */
  size: Size;
  /** The part of `size` to draw, in whole pixels: a tile or a zoomed view. */
  region?: Rect;
  colorSpace: ColorSpace;
  /** Treats the background fill as opaque, for outputs without alpha. */
  flattenAlpha?: boolean;
  /**
   * The only layer that changes from frame to frame. The picture below it is
   * kept on a surface, which softens fine detail that the layer displaces.
   */
  editedLayerId?: string;
  /**
   * Only `timeSec` changes from frame to frame. Unless its edges come from an atlas, the
   * resting picture is kept on a surface and displaced, which widens them by up to a pixel.
   */
  isPlayback?: boolean;
  /**
   * The frame is small and no other shows its design, so compiling shaders costs
   * more than running them. The mesh uses a slower one that most designs share.
   */
  isDrawnOnce?: boolean;
  /**
   * Below 1, the frame is a draft: `size` is this fraction of its size on screen.
   * The small mesh and the input of an even blur then have this fraction of their texels.
   */
  draftScale?: number;
  /** An edit is in progress, and a frame at rest will follow it. */
  isDragged?: boolean;
  /** The strips along folds use the small mesh's shader, which is slower than an atlas. */
  isAtlasDisabled?: boolean;
}

/**
 * Creates a premultiplied 8-bit surface in the GPU context and colour space of
 * the canvas that the painter draws on. Throws when it cannot be allocated.
 */
export type SurfaceFactory = (width: number, height: number) => SkSurface;

/** Tightly packed 8-bit RGBA rows with straight alpha. */
export interface PixelBuffer extends Size {
  pixels: Uint8Array;
}
