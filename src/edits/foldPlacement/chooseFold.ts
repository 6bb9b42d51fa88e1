import {
  createFoldEdge,
  getEdgeDistance,
  type FoldEdge,
} from '../../composition/foldEdge';
import { getCompositionAspect } from '../../composition/framing';
import { mapToPlane } from '../../composition/planeUnits';
import { getGridPositions } from '../../document/meshGrid';
import type { Fold, Project } from '../../document/types';
import { findMaxBy, sumBy } from '../../utils/aggregate';
import type { Position } from '../../utils/geometry';
import { isOrb } from '../folds';
import { estimateColor, getPlanePoints } from './planePoints';
import { getColorScore } from './colorScore';

// Distances are in plane units, and costs in OKLab distance like the colour score.
const POINT_CLEARANCE = { distance: 0.12, cost: 0.1 };
const FOLD_CLEARANCE = { distance: 0.28, cost: 1.6 };
const PROBE_POSITIONS = getGridPositions(3, 3);

export interface FoldCandidate<Shape extends Fold> {
  fold: Shape;
  /** A few positions along the visible edge, in the points' coordinates. */
  edgePositions: Position[];
  /** How much contrast the candidate must gain to make up for a weaker layout. */
  layoutCost: number;
}

function getProximityCost(gap: number, clearance: typeof POINT_CLEARANCE) {
  return clearance.cost * Math.max(0, 1 - gap / clearance.distance) ** 3;
}

/** Returns the side of `existing` that a new edge lies on, and their gap, which is negative where they overlap. */
function compareEdges(existing: FoldEdge, edge: FoldEdge, samples: Position[]) {
  if (existing.shape === 'ring' && isOrb(existing)) {
    const distance = getEdgeDistance(edge, existing.center);
    const centerGap = isOrb(edge) ? -distance : Math.abs(distance);
    return { isInside: false, gap: centerGap - existing.radius };
  }
  const distances = samples.map(sample => getEdgeDistance(existing, sample));
  const isInside = sumBy(distances, distance => distance) > 0;
  const gap = isInside ? Math.min(...distances) : -Math.max(...distances);
  return { isInside, gap };
}

/** Returns the fold that separates the most different colours, clear of the points and the other folds. */
export function chooseFold<Shape extends Fold>(
  project: Project,
  candidates: FoldCandidate<Shape>[],
): Shape {
  const aspect = getCompositionAspect(project);
  const existingEdges = project.folds.map(fold => createFoldEdge(fold, aspect));
  // A region is named by its side of each existing edge.
  const getRegion = (position: Position) =>
    existingEdges.map(edge => getEdgeDistance(edge, position) > 0).join();
  const points = getPlanePoints(project).map(point => ({
    ...point,
    region: getRegion(point),
  }));
  const getRegionPoints = (region: string) =>
    points.filter(point => point.region === region);
  const probes = PROBE_POSITIONS.map(probePosition => {
    const position = mapToPlane(probePosition, aspect);
    const region = getRegion(position);
    const color = estimateColor(getRegionPoints(region), position);
    return { ...position, region, color };
  });

  return findMaxBy(candidates, ({ fold, edgePositions, layoutCost }) => {
    const edge = createFoldEdge(fold, aspect);
    const samples = edgePositions.map(position => mapToPlane(position, aspect));
    const relations = existingEdges.map(existing =>
      compareEdges(existing, edge, samples),
    );
    const region = relations.map(({ isInside }) => isInside).join();
    const regionPoints = getRegionPoints(region);
    const regionProbes = probes.filter(probe => probe.region === region);
    const pointGap = Math.min(
      ...regionPoints.map(point => Math.abs(getEdgeDistance(edge, point))),
    );
    return (
      getColorScore(edge, samples, regionPoints, regionProbes) -
      layoutCost -
      getProximityCost(pointGap, POINT_CLEARANCE) -
      sumBy(relations, ({ gap }) => getProximityCost(gap, FOLD_CLEARANCE))
    );
  }).fold;
}
