import type { Design } from '../../document/types';
import type { Rect } from '../../utils/geometry';
import { isSameData } from '../../utils/isSameData';

export interface CanvasInputs {
  design: Design;
  loopPhase: number;
  artworkRect: Rect;
}

/** Returns the id of the lowest layer that has changed, if the picture below it has not. */
export function findEditedLayerId(
  current: CanvasInputs,
  previous: CanvasInputs,
): string | undefined {
  'worklet';
  const { effects } = previous.design;
  const editedLayer = current.design.effects.find(
    (layer, index) => !isSameData(layer, effects[index]),
  );
  const withoutEdit = { ...current, design: { ...current.design, effects } };
  return editedLayer && isSameData(withoutEdit, previous)
    ? editedLayer.id
    : undefined;
}

export function hasOnlyPhaseChanged(
  current: CanvasInputs,
  previous: CanvasInputs,
): boolean {
  'worklet';
  const { loopPhase } = previous;
  return (
    current.loopPhase !== loopPhase &&
    isSameData({ ...current, loopPhase }, previous)
  );
}
