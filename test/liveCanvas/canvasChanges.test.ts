import {
  findEditedLayerId,
  hasOnlyPhaseChanged,
} from '../../src/components/liveCanvas/canvasChanges';
import { createVividGrid, withLayers } from '../render/support/designs';

const PREVIOUS = {
  design: withLayers(createVividGrid(2), [
    { type: 'glass' },
    { type: 'grain' },
  ]),
  loopPhase: 0,
  artworkRect: { x: 0, y: 0, width: 100, height: 100 },
};

/** Returns a deep copy of the previous inputs, as one from another thread is, with the grain changed. */
function editGrain() {
  const inputs = JSON.parse(JSON.stringify(PREVIOUS));
  inputs.design.effects[1].params.amount = 0.9;
  return inputs;
}

test('the layer whose parameter changed is the edited layer', () => {
  expect(findEditedLayerId(editGrain(), PREVIOUS)).toBe(
    PREVIOUS.design.effects[1].id,
  );
});

test('no layer is edited alone while the design plays', () => {
  expect(
    findEditedLayerId({ ...editGrain(), loopPhase: 0.1 }, PREVIOUS),
  ).toBeUndefined();
});

test('no layer is edited alone when a point moves too', () => {
  const inputs = editGrain();
  inputs.design.points[0].x += 0.1;
  expect(findEditedLayerId(inputs, PREVIOUS)).toBeUndefined();
});

test('playback changes only the phase', () => {
  expect(hasOnlyPhaseChanged({ ...PREVIOUS, loopPhase: 0.1 }, PREVIOUS)).toBe(
    true,
  );
});

test('an edit during playback changes more than the phase', () => {
  expect(
    hasOnlyPhaseChanged({ ...editGrain(), loopPhase: 0.1 }, PREVIOUS),
  ).toBe(false);
});
