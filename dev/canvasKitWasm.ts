import serverUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

const response = await fetch(serverUrl);

/** Held in memory, so that render workers start with no network. */
export const canvasKitWasmUrl = URL.createObjectURL(await response.blob());
