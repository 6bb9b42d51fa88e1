import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { createPainter, paintFrame } from '../../../src/render/painter';
import { createRequest } from './designs';

export function createCpuSurface(width, height) {
  return Skia.Surface.Make(width, height);
}

export function readSurface(surface) {
  const size = { width: surface.width(), height: surface.height() };
  const pixels = surface.getCanvas().readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return { ...size, pixels };
}

const sharedPainter = createPainter(createCpuSurface);

/** Renders `design` on the CPU. `overrides` replace fields of the frame request. */
export function renderDesign(design, overrides = {}, painter = sharedPainter) {
  const request = createRequest(design, overrides);
  const { width, height } = request.region ?? request.size;
  const surface = createCpuSurface(width, height);
  paintFrame(painter, surface.getCanvas(), request);
  const image = readSurface(surface);
  surface.dispose();
  return image;
}
