import { hasMovement } from '../composition/animatePoints';
import type { Design, Motion } from '../document/types';
import { getVisibleRegion } from '../render/visibleRegion';
import type { BackgroundRenderer } from '../services/backgroundRenderer';
import type { Rect, Size } from '../utils/geometry';
import { getWorstContrast, type WorstContrast } from './contrast';

/** A peak between two of these samples is missed by about 1% of the amplitude. */
const LOOP_SAMPLE_COUNT = 24;
/** Makes a pixel about as wide as a letter's stroke, over which the eye averages grain. */
const PIXELS_PER_SAMPLE = 3000;

/** Where text lies on the artwork, both in the same unit. */
export interface TextPlacement {
  artworkSize: Size;
  textRect: Rect;
}

function getSampleTimesSec(motion: Motion): number[] {
  const sampleCount = hasMovement(motion) ? LOOP_SAMPLE_COUNT : 1;
  return Array.from(
    { length: sampleCount },
    (_, index) => (index / sampleCount) * motion.durationSec,
  );
}

/** Renders only the area under the text, one small frame at a time, across the loop. */
export async function measureLoopContrast(
  renderer: Pick<BackgroundRenderer, 'renderPixels'>,
  design: Design,
  { artworkSize, textRect }: TextPlacement,
  signal?: AbortSignal,
): Promise<WorstContrast> {
  const textArea = getVisibleRegion(
    { ...artworkSize, x: -textRect.x, y: -textRect.y },
    textRect,
    Math.sqrt(PIXELS_PER_SAMPLE / (textRect.width * textRect.height)),
  );
  if (!textArea) {
    throw new Error('textRect is empty or lies outside artworkSize');
  }

  const worst = { white: Infinity, black: Infinity };
  for (const timeSec of getSampleTimesSec(design.motion)) {
    const { pixels } = await renderer.renderPixels(
      {
        design,
        timeSec,
        size: textArea.size,
        region: textArea.region,
        colorSpace: 'srgb',
        flattenAlpha: true,
      },
      { signal },
    );
    const frameContrast = getWorstContrast(pixels);
    worst.white = Math.min(worst.white, frameContrast.white);
    worst.black = Math.min(worst.black, frameContrast.black);
  }
  return worst;
}
