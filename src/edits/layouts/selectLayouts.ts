import { getOklabDistance } from '../../color/distance';
import type { Project } from '../../document/types';
import { findMaxBy } from '../../utils/aggregate';
import type { RandomSource } from '../../utils/random';
import { createLayout } from './createLayout';
import {
  createSketch,
  getMeanColor,
  measureContrast,
  measureDifference,
} from './layoutSketch';

/** Per layout returned: how many are drawn at random, and how many of those pass on quality. */
const TRIAL_FACTOR = 5;
const SHORTLIST_FACTOR = 3;
const MEAN_COLOR_WEIGHT = 0.5;

/**
 * Returns `layoutCount` layouts that keep the design's contrast and balance of
 * colour, chosen to differ as much as possible from it and from each other.
 */
export function selectLayouts(
  project: Project,
  layoutCount: number,
  random: RandomSource,
): Project[] {
  const original = createSketch(project);
  const contrast = measureContrast(original);
  const meanColor = getMeanColor(original);
  let shortlist = Array.from({ length: layoutCount * TRIAL_FACTOR }, () => {
    const layout = createLayout(project, random);
    const sketch = createSketch(layout);
    const penalty =
      Math.max(0, contrast - measureContrast(sketch)) +
      MEAN_COLOR_WEIGHT * getOklabDistance(meanColor, getMeanColor(sketch));
    return {
      layout,
      sketch,
      penalty,
      novelty: measureDifference(sketch, original),
    };
  })
    .sort((first, second) => first.penalty - second.penalty)
    .slice(0, layoutCount * SHORTLIST_FACTOR);

  const layouts: Project[] = [];
  while (layouts.length < layoutCount) {
    const chosen = findMaxBy(shortlist, trial => trial.novelty);
    layouts.push(chosen.layout);
    shortlist = shortlist
      .filter(trial => trial !== chosen)
      .map(trial => ({
        ...trial,
        novelty: Math.min(
          trial.novelty,
          measureDifference(trial.sketch, chosen.sketch),
        ),
      }));
  }
  return layouts;
}
