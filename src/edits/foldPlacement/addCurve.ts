import { convertToOklab } from '../../color/conversion';
import { mapToCanvas } from '../../composition/framing';
import type { CurveFold, Project } from '../../document/types';
import { sampleMeshColors } from '../../render/sampleMeshColors';
import { getItem } from '../../utils/getItem';
import { clamp, convertToRadians } from '../../utils/math';
import { addVector, getAngle, getUnitVector } from '../../utils/vector';
import { createCurve } from '../foldDefaults';
import { addFold } from '../folds';
import { filterBandAngles } from './bandAngles';
import { getCanvasSize, mapFromCanvasUnits } from './canvasUnits';
import { chooseFold, type FoldCandidate } from './chooseFold';
import { getMeanDistance } from './colorScore';
import { findLastCurve, styleCurve } from './styleCurve';

/** In degrees. None is level or upright, which would look mechanical. */
const FIRST_CURVE_ANGLES = [-72, -42, -14, 14, 42, 72];
/** In degrees from the previous curve. */
const NEXT_CURVE_TURNS = [-9, 9];
/** Fractions of the canvas's extent across the curve. */
const OFFSETS = [-0.32, -0.24, -0.16, -0.08, 0, 0.08, 0.16, 0.24, 0.32];
const OFFSET_COST = 3.2;
const CROSSING_COST = 2.5;
/** An S, in fractions of the visible length. */
const HANDLE_LAYOUT = [
  { along: -0.46, across: 0.25 },
  { along: -0.19, across: -0.8 },
  { along: 0.19, across: 0.8 },
  { along: 0.46, across: -0.25 },
];
const BEND_DEPTHS = [-0.07, 0.07];
/** The least distance from a handle to the canvas's edge, in canvas units. */
const HANDLE_MARGIN = 0.02;

interface CurveLayout {
  /** In radians. */
  angle: number;
  offset: number;
  bendDepth: number;
}

/** Returns the handles in canvas units, spread over the part of the line that is on the canvas. */
function layOutHandles(
  project: Project,
  { angle, offset, bendDepth }: CurveLayout,
) {
  const { width, height } = getCanvasSize(project);
  const axis = getUnitVector(angle);
  const normal = getUnitVector(angle + Math.PI / 2);
  const extent = Math.hypot(normal.x * width, normal.y * height);
  const origin = addVector({ x: 0, y: 0 }, normal, offset * extent);
  const getReach = (direction: number) =>
    Math.min(
      width / 2 / Math.abs(axis.x) - (direction * origin.x) / (axis.x || 1),
      height / 2 / Math.abs(axis.y) - (direction * origin.y) / (axis.y || 1),
    );
  const length = getReach(1) + getReach(-1);
  const middle = addVector(origin, axis, getReach(1) - length / 2);
  const maxX = width / 2 - HANDLE_MARGIN;
  const maxY = height / 2 - HANDLE_MARGIN;
  return HANDLE_LAYOUT.map(({ along, across }) => {
    const onLine = addVector(middle, axis, along * length);
    const { x, y } = addVector(onLine, normal, across * bendDepth * length);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  });
}

function getCanvasAngle(project: Project, { handles }: CurveFold): number {
  const getPosition = (index: number) =>
    mapToCanvas(project, getCanvasSize(project), getItem(handles, index));
  return getAngle(getPosition(0), getPosition(handles.length - 1));
}

/** Raises the cost of each candidate by the picture's change along it. */
function addCrossingCosts(
  project: Project,
  candidates: FoldCandidate<CurveFold>[],
): FoldCandidate<CurveFold>[] {
  const colors = sampleMeshColors(
    project,
    candidates.flatMap(({ edgePositions }) => edgePositions),
  ).map(convertToOklab);
  return candidates.map((candidate, candidateIndex) => {
    const start = candidateIndex * HANDLE_LAYOUT.length;
    const edgeColors = colors.slice(start, start + HANDLE_LAYOUT.length);
    const change = getMeanDistance(edgeColors.slice(1), edgeColors);
    return {
      ...candidate,
      layoutCost: candidate.layoutCost + CROSSING_COST * change,
    };
  });
}

/** Adds an S-shaped curve between contrasting colours. A further curve runs beside the previous one. */
export function addCurve(project: Project, foldId: string): Project {
  const previous = findLastCurve(project);
  const angles = previous
    ? NEXT_CURVE_TURNS.map(
        turn => getCanvasAngle(project, previous) + convertToRadians(turn),
      )
    : filterBandAngles(project, FIRST_CURVE_ANGLES.map(convertToRadians));
  const createCandidate = (layout: CurveLayout): FoldCandidate<CurveFold> => {
    const handles = layOutHandles(project, layout).map(handle =>
      mapFromCanvasUnits(project, handle),
    );
    return {
      fold: createCurve(foldId, handles),
      edgePositions: handles,
      layoutCost: OFFSET_COST * layout.offset ** 2,
    };
  };
  const candidates = angles
    .flatMap(angle =>
      OFFSETS.flatMap(offset =>
        BEND_DEPTHS.map(bendDepth => ({ angle, offset, bendDepth })),
      ),
    )
    .map(createCandidate);

  const curve = chooseFold(
    project,
    previous ? candidates : addCrossingCosts(project, candidates),
  );
  return addFold(project, styleCurve(project, curve));
}
