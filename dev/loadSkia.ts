import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { canvasKitWasmUrl } from './canvasKitWasm';

/** Must resolve before any module that imports Skia is evaluated. */
export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => canvasKitWasmUrl });
}
