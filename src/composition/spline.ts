import type { Position } from '../utils/geometry';
import { solveLinearSystem } from '../utils/solveLinearSystem';

/** Two nodes are approximated when their x differ by less than `MIN_GAP + |Δy| / MAX_SLOPE`. */
const MIN_GAP = 0.02;
const MAX_SLOPE = 6;
const DAMPING_SCALE = 0.05;
/** Keeps the slope defined when all nodes have the same x. */
const SLOPE_DAMPING = 1e-6;

/**
 * The natural cubic spline `intercept + slope · x + Σ weights[i] · max(x − knots[i], 0)³`.
 * `knots` ascend, and the spline is straight outside them.
 */
export interface Spline {
  intercept: number;
  slope: number;
  knots: number[];
  weights: number[];
}

function getDamping(nodes: Position[], node: Position): number {
  'worklet';
  return nodes.reduce((sum, other) => {
    const minGap = MIN_GAP + Math.abs(other.y - node.y) / MAX_SLOPE;
    const overlap = Math.max(minGap - Math.abs(other.x - node.x), 0);
    return other === node ? sum : sum + DAMPING_SCALE * overlap * overlap;
  }, 0);
}

/**
 * Returns the spline through `nodes`, which may be in any order. It passes
 * between two nodes of nearly the same x, so it changes continuously as one
 * node moves past another.
 */
export function fitSpline(nodes: Position[]): Spline {
  'worklet';
  const sorted = nodes.slice().sort((first, second) => first.x - second.x);
  const knots = sorted.map(({ x }) => x);
  // The unknowns are the weights, the intercept and the slope.
  const nodeRows = sorted.map(node =>
    sorted
      .map(other =>
        other === node
          ? 6 * getDamping(sorted, node)
          : Math.max(node.x - other.x, 0) ** 3,
      )
      .concat([1, node.x, node.y]),
  );
  const straightEndRows = [
    knots.map(() => 1).concat([0, 0, 0]),
    knots.concat([0, -SLOPE_DAMPING, 0]),
  ];
  const solution = solveLinearSystem(nodeRows.concat(straightEndRows));
  const [intercept = 0, slope = 0] = solution.slice(knots.length);
  return { intercept, slope, knots, weights: solution.slice(0, knots.length) };
}

export function evaluateSpline(
  spline: Spline,
  x: number,
): { y: number; slope: number } {
  'worklet';
  const { knots, weights } = spline;
  let y = spline.intercept + spline.slope * x;
  let slope = spline.slope;
  for (let index = 0; index < knots.length; index++) {
    const span = x - (knots[index] as number);
    if (span <= 0) {
      break;
    }
    const term = (weights[index] as number) * span * span;
    y += term * span;
    slope += 3 * term;
  }
  return { y, slope };
}
