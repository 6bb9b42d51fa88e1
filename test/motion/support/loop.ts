import { animatePoints } from '../../../src/composition/animatePoints';
import {
  mapToCanvas,
  mapToComposition,
} from '../../../src/composition/framing';
import { getPixelSize } from '../../../src/document/aspectRatio';
import { getGridPositions } from '../../../src/document/meshGrid';
import { getDistance } from '../../../src/utils/geometry';

export function getCanvasSize(design) {
  return getPixelSize(design.aspectRatio, 1008);
}

export function listPhases(count) {
  return Array.from({ length: count }, (_, index) => index / count);
}

/** Returns where `positions` are shown at `phase`, a fraction of the loop. */
export function movePositions(design, phase, positions = design.points) {
  const timeSec = phase * design.motion.durationSec;
  return animatePoints(design, getCanvasSize(design), timeSec, positions);
}

/** Returns a grid over the canvas, in the points' coordinates. */
export function listCanvasPositions(design, gridSize) {
  const size = getCanvasSize(design);
  return getGridPositions(gridSize, gridSize).map(({ x, y }) =>
    mapToComposition(design, size, { x: x * size.width, y: y * size.height }),
  );
}

/** Maps `positions` from the points' coordinates to fractions of the canvas. */
export function mapToFractions(design, positions) {
  const size = getCanvasSize(design);
  return positions.map(position => {
    const { x, y } = mapToCanvas(design, size, position);
    return { x: x / size.width, y: y / size.height };
  });
}

export function getMaxDistance(firstPositions, secondPositions) {
  return Math.max(
    0,
    ...firstPositions.map((first, index) =>
      getDistance(first, secondPositions[index]),
    ),
  );
}
