import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

/** Must resolve before any module that imports Skia is evaluated. */
export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
