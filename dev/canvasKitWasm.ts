import serverUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

let objectUrl: Promise<string> | undefined;

/** Fetches the wasm once and holds it in memory, so that render workers start offline. */
export function getCanvasKitWasmUrl(): Promise<string> {
  objectUrl ??= fetch(serverUrl)
    .then(response => response.blob())
    .then(blob => URL.createObjectURL(blob));
  return objectUrl;
}
