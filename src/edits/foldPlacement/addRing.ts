import { leaveStretch } from '../../composition/framing';
import type { Project, RingFold } from '../../document/types';
import { addVector, getUnitVector } from '../../utils/vector';
import { addFold } from '../folds';
import {
  createCanvasRing,
  getCanvasSize,
  mapFromCanvasUnits,
} from './canvasUnits';
import { chooseFold } from './chooseFold';
import { fillRing } from './fillRing';

/** Radii are in canvas units. The smaller rings are for a canvas with little room left. */
const SIZES = [
  { radius: 0.32, cost: 0 },
  { radius: 0.21, cost: 0.15 },
  { radius: 0.13, cost: 0.3 },
];
/** The least distance from a ring to the canvas's edge, in canvas units. */
const MARGIN = 0.06;
/** Fractions of the distance that a ring can move from the centre. */
const OFFSETS = [-1, -0.5, 0, 0.5, 1];
const OFFSET_COST = 0.5;
const SAMPLE_DIRECTIONS = [0, 1, 2, 3, 4, 5].map(index =>
  getUnitVector((index * Math.PI) / 3),
);

/** Returns a ring that is wholly on the canvas, near its centre where the other folds allow. */
export function placeRing(
  project: Project,
  foldId: string,
  sizes: typeof SIZES,
): RingFold {
  const framed = leaveStretch(project);
  const { width, height } = getCanvasSize(framed);
  const offsets = OFFSETS.flatMap(y => OFFSETS.map(x => ({ x, y })));
  const candidates = sizes.flatMap(({ radius, cost }) =>
    offsets.map(({ x, y }) => {
      const center = {
        x: x * (width / 2 - radius - MARGIN),
        y: y * (height / 2 - radius - MARGIN),
      };
      return {
        fold: createCanvasRing(framed, foldId, center, radius),
        edgePositions: SAMPLE_DIRECTIONS.map(direction =>
          mapFromCanvasUnits(framed, addVector(center, direction, radius)),
        ),
        layoutCost: cost + OFFSET_COST * Math.hypot(center.x, center.y),
      };
    }),
  );
  return chooseFold(framed, candidates);
}

export function addRing(project: Project, foldId: string): Project {
  const sizes = project.folds.length === 0 ? SIZES.slice(0, 1) : SIZES;
  return fillRing(addFold(project, placeRing(project, foldId, sizes)), foldId);
}
