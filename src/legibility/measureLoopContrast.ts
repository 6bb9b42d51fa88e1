import { hasMovement } from '../composition/animatePoints';
import type { Design, Motion } from '../document/types';
import { FILM_STYLE } from '../effects/grain';
import { resolveEffectParams } from '../effects/resolveEffectParams';
import { getVisibleRegion } from '../render/visibleRegion';
import type { BackgroundRenderer } from '../services/backgroundRenderer';
import { findMinBy } from '../utils/aggregate';
import type { Rect, Size } from '../utils/geometry';
import { getWorstContrast, TEXT_COLORS, type WorstContrast } from './contrast';

/** A peak between two of these samples is missed by about 1% of the amplitude. */
const LOOP_SAMPLE_COUNT = 24;
// Short edges of the whole artwork, in pixels. The first ranks the frames, and
// the second resolves a fold's lit rim and the edges of Glass.
const SEARCH_SHORT_EDGE = 360;
const MEASURE_SHORT_EDGE = 1080;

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

/** The eye averages the specks of film grain. The inks of a print style are edges, and count. */
function removeFilmGrain(design: Design): Design {
  const effects = design.effects.filter(
    layer =>
      layer.type !== 'grain' || resolveEffectParams(layer).style !== FILM_STYLE,
  );
  return { ...design, effects };
}

function getTextArea(
  { artworkSize, textRect }: TextPlacement,
  shortEdge: number,
) {
  const textArea = getVisibleRegion(
    { ...artworkSize, x: -textRect.x, y: -textRect.y },
    textRect,
    shortEdge / Math.min(artworkSize.width, artworkSize.height),
  );
  if (!textArea) {
    throw new Error('textRect is empty or lies outside artworkSize');
  }
  return { size: textArea.size, region: textArea.region };
}

/** Finds each text colour's worst frame in small renders of the area under the text, then measures it in a large one. */
export async function measureLoopContrast(
  renderer: Pick<BackgroundRenderer, 'renderPixels'>,
  design: Design,
  placement: TextPlacement,
  signal?: AbortSignal,
): Promise<WorstContrast> {
  const measureFrames = async (timesSec: number[], shortEdge: number) => {
    const frames = [];
    for (const timeSec of new Set(timesSec)) {
      const { pixels } = await renderer.renderPixels(
        {
          design: removeFilmGrain(design),
          timeSec,
          ...getTextArea(placement, shortEdge),
          colorSpace: 'srgb',
          flattenAlpha: true,
        },
        { signal },
      );
      frames.push({ timeSec, ...getWorstContrast(pixels) });
    }
    return frames;
  };

  const smallFrames = await measureFrames(
    getSampleTimesSec(design.motion),
    SEARCH_SHORT_EDGE,
  );
  const worstTimesSec = TEXT_COLORS.map(
    color => findMinBy(smallFrames, frame => frame[color]).timeSec,
  );
  const largeFrames = await measureFrames(worstTimesSec, MEASURE_SHORT_EDGE);
  return {
    white: Math.min(...largeFrames.map(frame => frame.white)),
    black: Math.min(...largeFrames.map(frame => frame.black)),
  };
}
