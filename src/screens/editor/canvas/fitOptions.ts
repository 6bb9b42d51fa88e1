import {
  getCompositionAspect,
  type Framing,
} from '../../../composition/framing';
import {
  ASPECT_RATIO_VALUES,
  type AspectRatio,
} from '../../../document/aspectRatio';
import type { FrameFit } from '../../../document/types';

export const FIT_OPTIONS: Record<
  FrameFit,
  { label: string; description: string }
> = {
  stretch: {
    label: 'Stretch',
    description: 'The whole design is pulled to the edges.',
  },
  cover: {
    label: 'Fill',
    description: 'Circles stay round, and what overhangs is cropped.',
  },
  contain: {
    label: 'Fit',
    description: 'Circles stay round, and the colours carry on to the edges.',
  },
};

export const FITS = Object.keys(FIT_OPTIONS) as FrameFit[];

/**
 * Returns a ratio in which the fits differ: the canvas's, unless the composition
 * has that shape too.
 */
export function getFitExampleRatio(framing: Framing): AspectRatio {
  const aspect = getCompositionAspect(framing);
  if (aspect !== ASPECT_RATIO_VALUES[framing.aspectRatio]) {
    return framing.aspectRatio;
  }
  return aspect > 1 ? '4:5' : '16:9';
}
