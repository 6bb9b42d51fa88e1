import { getEdgeDistance, isEdgeSharp } from '../../composition/foldEdge';
import { getCompositionAspect } from '../../composition/framing';
import { mapToPlane } from '../../composition/planeUnits';
import type { Design } from '../../document/types';
import { createFoldProfile } from '../../render/mesh/foldProfile';
import { getPointSide } from '../../render/mesh/foldSides';
import type { Position } from '../../utils/geometry';

/** A point that keeps this much of its weight across a fold lies on the edge. */
const MIN_EDGE_VISIBILITY = 0.8;

/** A position in the composition, and where it lies relative to the sharp folds. */
export interface Site extends Position {
  /** Bit k is set on the positive side of fold k. */
  sideBits: number;
  /** Bit k is set on the edge of fold k. */
  edgeBits: number;
  /** From the nearest fold, in plane units. */
  foldDistance: number;
  /** For each fold, the weight, 0–1, that a point here keeps on the far side. */
  farVisibilities: number[];
}

export function createSiteReader(design: Design) {
  const aspect = getCompositionAspect(design);
  const profiles = design.folds
    .filter(isEdgeSharp)
    .map(fold => createFoldProfile(fold, aspect));
  return ({ x, y }: Position): Site => {
    const planePosition = mapToPlane({ x, y }, aspect);
    const site: Site = {
      x,
      y,
      sideBits: 0,
      edgeBits: 0,
      foldDistance: Infinity,
      farVisibilities: [],
    };
    profiles.forEach((profile, index) => {
      const distance = getEdgeDistance(profile.edge, planePosition);
      const farVisibility =
        1 - Math.abs(getPointSide(planePosition, profile).side);
      site.sideBits |= distance > 0 ? 1 << index : 0;
      site.edgeBits |= farVisibility >= MIN_EDGE_VISIBILITY ? 1 << index : 0;
      site.foldDistance = Math.min(site.foldDistance, Math.abs(distance));
      site.farVisibilities.push(farVisibility);
    });
    return site;
  };
}

/** Returns those of `others` in the region of `site`. A site on an edge is in the regions on both sides. */
export function listNeighbors<Other extends Site>(
  site: Site,
  others: Other[],
): Other[] {
  return others.filter(
    ({ sideBits, edgeBits }) =>
      ((sideBits ^ site.sideBits) & ~(edgeBits | site.edgeBits)) === 0,
  );
}

/** Returns how strongly, 0–1, a point at `site` colours the far side of a fold not in `ignoredFoldBits`. */
export function getLeakage(site: Site, ignoredFoldBits = 0): number {
  const visibilities = site.farVisibilities.filter(
    (_, index) => (ignoredFoldBits & (1 << index)) === 0,
  );
  // Weights fall steeply with distance, so a barely visible point still shows.
  return Math.sqrt(Math.max(0, ...visibilities));
}
