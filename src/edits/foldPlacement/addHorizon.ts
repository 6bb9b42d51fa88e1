import { leaveStretch } from '../../composition/framing';
import type { Project } from '../../document/types';
import { addVector, getUnitVector } from '../../utils/vector';
import { addFold } from '../folds';
import {
  createCanvasRing,
  getCanvasSize,
  mapFromCanvasUnits,
} from './canvasUnits';
import { chooseFold } from './chooseFold';

/** A multiple of the canvas's width. */
const RADIUS = 1.15;
/** Fractions of the canvas's height, below its centre. */
const APEX_DEPTHS = [-0.2, -0.1, 0, 0.05, 0.1, 0.15, 0.2, 0.3];
const PREFERRED_APEX_DEPTH = 0.12;
const APEX_COST = 0.8;
/** In radians from the apex. */
const SAMPLE_ANGLES = [-0.4, -0.15, 0.15, 0.4];

/** Adds a ring so large that only its top is on the canvas, with a glow above it. */
export function addHorizon(project: Project, foldId: string): Project {
  const framed = leaveStretch(project);
  const { width, height } = getCanvasSize(framed);
  const radius = RADIUS * width;
  const candidates = APEX_DEPTHS.map(depth => {
    const center = { x: 0, y: depth * height + radius };
    return {
      fold: createCanvasRing(framed, foldId, center, radius),
      edgePositions: SAMPLE_ANGLES.map(angle =>
        mapFromCanvasUnits(
          framed,
          addVector(center, getUnitVector(angle - Math.PI / 2), radius),
        ),
      ),
      layoutCost: APEX_COST * Math.abs(depth - PREFERRED_APEX_DEPTH),
    };
  });
  const ring = chooseFold(framed, candidates);
  return addFold(project, { ...ring, fade: 0, light: 0.7, flipped: true });
}
