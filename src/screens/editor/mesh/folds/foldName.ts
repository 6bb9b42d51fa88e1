import type { Fold } from '../../../../document/types';

/** Numbers the folds of each shape in the order that they were added. */
export function getFoldName(folds: Fold[], fold: Fold): string {
  const index = folds.filter(({ shape }) => shape === fold.shape).indexOf(fold);
  return `${fold.shape === 'curve' ? 'Curve' : 'Ring'} ${index + 1}`;
}
