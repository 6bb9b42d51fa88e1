import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { getCanvasKitWasmUrl } from './canvasKitWasm';

/** Must resolve before any module that imports Skia is evaluated. */
export async function loadSkia(): Promise<void> {
  const wasmUrl = await getCanvasKitWasmUrl();
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
}
