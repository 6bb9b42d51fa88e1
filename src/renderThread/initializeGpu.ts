import { Skia } from '@shopify/react-native-skia';
import { acquireSurface } from '../render/surfacePool';
import { compileShader } from '../shader/compileShader';
import type { Offscreen } from './offscreen';

/** It depends on the position, so that Skia does not replace it with a colour. */
const MINIMAL_SOURCE =
  'half4 main(float2 position) { return half4(fract(position), 0, 1); }';

/** Draws one shader, since Skia and the driver load their contexts and compilers on first use. */
export function initializeGpu({ targets }: Offscreen): void {
  'worklet';
  const target = acquireSurface(targets, { width: 1, height: 1 }, []);
  const program = compileShader(MINIMAL_SOURCE);
  const shader = program.makeShader([]);
  const paint = Skia.Paint();
  paint.setShader(shader);
  target.canvas.drawPaint(paint);
  target.surface.flush();
  [paint, shader, program].forEach(object => object.dispose());
}
