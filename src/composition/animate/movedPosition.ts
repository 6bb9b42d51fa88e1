import {
  applyTransform,
  invertTransform,
  type AffineTransform,
} from '../../utils/affineTransform';
import { getDistance, type Position } from '../../utils/geometry';
import { lerpPosition } from '../../utils/vector';
import { getRestPosition, type Displacement } from './displacement';

// Inverts `getRestPosition` by Newton's method. Lengths are in plane units.

const DERIVATIVE_STEP = 1e-6;
const MAX_ITERATION_COUNT = 40;
/** In amplitudes. Each later step has a shorter limit, so that the iteration cannot cycle. */
const MAX_FIRST_STEP = 1.5;
/** The error after a last step of this length is of the order of its square. */
const PATH_TOLERANCE = 0.003;
const POSITION_TOLERANCE = 1e-7;

/** Returns the affine map from resting to moved positions that holds near `movedPosition`. */
function linearizeAt(
  displacement: Displacement,
  movedPosition: Position,
): AffineTransform {
  'worklet';
  const { x, y } = movedPosition;
  const rest = getRestPosition(displacement, movedPosition);
  const right = getRestPosition(displacement, { x: x + DERIVATIVE_STEP, y });
  const below = getRestPosition(displacement, { x, y: y + DERIVATIVE_STEP });
  const xAxis = {
    x: (right.x - rest.x) / DERIVATIVE_STEP,
    y: (right.y - rest.y) / DERIVATIVE_STEP,
  };
  const yAxis = {
    x: (below.x - rest.x) / DERIVATIVE_STEP,
    y: (below.y - rest.y) / DERIVATIVE_STEP,
  };
  const origin = {
    x: rest.x - x * xAxis.x - y * yAxis.x,
    y: rest.y - x * xAxis.y - y * yAxis.y,
  };
  return invertTransform({ xAxis, yAxis, origin });
}

function findLocalTransform(
  displacement: Displacement,
  restPosition: Position,
  initialEstimate: Position,
  tolerance: number,
): AffineTransform {
  'worklet';
  let estimate = initialEstimate;
  let transform = linearizeAt(displacement, estimate);
  for (let count = 1; count < MAX_ITERATION_COUNT; count++) {
    const target = applyTransform(transform, restPosition);
    const step = getDistance(estimate, target);
    if (step < tolerance) {
      break;
    }
    const maxStep = (MAX_FIRST_STEP * displacement.field.amplitude) / count;
    estimate = lerpPosition(estimate, target, Math.min(1, maxStep / step));
    transform = linearizeAt(displacement, estimate);
  }
  return transform;
}

/** Returns where `restPosition` is shown. */
export function getMovedPosition(
  displacement: Displacement,
  restPosition: Position,
): Position {
  'worklet';
  const transform = findLocalTransform(
    displacement,
    restPosition,
    restPosition,
    POSITION_TOLERANCE,
  );
  return applyTransform(transform, restPosition);
}

/** Returns, for each of the closely spaced positions of `restPath`, the affine map that moves its surroundings. */
export function getPathTransforms(
  displacement: Displacement,
  restPath: Position[],
): AffineTransform[] {
  'worklet';
  let previous: AffineTransform | undefined;
  return restPath.map(position => {
    const estimate = previous ? applyTransform(previous, position) : position;
    previous = findLocalTransform(
      displacement,
      position,
      estimate,
      PATH_TOLERANCE * displacement.field.unit,
    );
    return previous;
  });
}
