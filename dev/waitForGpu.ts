/** Blocks until the GPU has drawn everything submitted to `webGl`, by reading a pixel. */
export function waitForGpu(webGl: WebGLRenderingContext | null): void {
  const pixel = new Uint8Array(4);
  webGl?.readPixels(0, 0, 1, 1, webGl.RGBA, webGl.UNSIGNED_BYTE, pixel);
}
