import { fromByteArray } from 'base64-js';
import type { FrameRequest } from '../../../src/render/types';
import { createWorkerRenderer } from '../../services/backgroundRenderer';

declare global {
  interface Window {
    renderBase64Pixels(request: FrameRequest): Promise<string>;
  }
}

const renderer = createWorkerRenderer();

window.renderBase64Pixels = async request =>
  fromByteArray((await renderer.renderPixels(request)).pixels);
