import { convertToOklab } from '../../color/conversion';
import { getOklabDistance } from '../../color/distance';
import type { Color } from '../../color/types';
import { INFLUENCE_RANGE } from '../../document/limits';
import { getGridPositions } from '../../document/meshGrid';
import type { MeshPoint, Project } from '../../document/types';
import { findMinBy } from '../../utils/aggregate';
import { getDistance, type Position } from '../../utils/geometry';
import { clamp } from '../../utils/math';
import { addVector, getUnitVector } from '../../utils/vector';
import { interpolateSamples } from '../interpolateSamples';
import { EDGE_CLEARANCE } from '../ringCore';
import { findColorGroups } from './colorGroups';
import { findGroundPoints } from './lightnessTargets';
import {
  createSiteReader,
  getLeakage,
  listNeighbors,
  type Site,
} from './meshSites';

// Lightness and colour distances are OKLab's.

const GRID_POSITIONS = getGridPositions(9, 9);
const SEARCH_DIRECTIONS = Array.from({ length: 16 }, (_, index) =>
  getUnitVector((index * Math.PI) / 8),
);

/** Within `clearance` of a point of another colour, a point forms a hard edge. */
const WIDE_POINT = { influenceScale: 1, clearance: 0.13 };
const NARROW_POINT = { influenceScale: 0.5, clearance: 0.065 };
const CLEARANCE_WEIGHT = 0.5;
/** An extra colour on the ground would be a stain, however close it is. */
const GROUND_PENALTY = 1;
/** A point on the border shows as a fringe, which is less conspicuous than a spot. */
const BORDER_COST_SCALE = 0.25;
/** A wide point that changes the picture's lightness by more shows as a patch. */
const MAX_LIGHTNESS_CHANGE = 0.12;
/** A narrow point shows as a spot beside a colour further from it than this. */
const MAX_HOST_DISTANCE = 0.18;

type Placement = Pick<MeshPoint, 'x' | 'y' | 'influence'>;
type Sample = Site & { value: number };

function listPositionsAround(center: Position, distance: number): Position[] {
  return SEARCH_DIRECTIONS.map(direction => {
    const { x, y } = addVector(center, direction, distance);
    return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
  });
}

/** Returns `Infinity` for a region with no point. */
function interpolateNeighbors(site: Site, neighbors: Sample[]): number {
  return neighbors.length > 0 ? interpolateSamples(site, neighbors) : Infinity;
}

function getClearance(site: Site, neighbors: Site[]): number {
  return Math.min(...neighbors.map(neighbor => getDistance(site, neighbor)));
}

function getWideCost(site: Site, colorCosts: Sample[]): number {
  const neighbors = listNeighbors(site, colorCosts);
  const clearanceFraction = Math.min(
    1,
    site.foldDistance / EDGE_CLEARANCE,
    getClearance(site, neighbors) / WIDE_POINT.clearance,
  );
  return (
    interpolateNeighbors(site, neighbors) +
    getLeakage(site) -
    CLEARANCE_WEIGHT * clearanceFraction
  );
}

/** Estimates how much a point at `site` changes the picture's lightness, plus its crowding. */
function getPatchCost(
  site: Site,
  lightnessChanges: Sample[],
  pointSites: Site[],
  host?: Site,
): number {
  const isOnBorder = [site.x, site.y].some(value => value === 0 || value === 1);
  const change = interpolateNeighbors(
    site,
    listNeighbors(site, lightnessChanges),
  );
  const clearance = getClearance(site, listNeighbors(site, pointSites));
  return (
    change * (host && isOnBorder ? BORDER_COST_SCALE : 1) +
    getLeakage(site, host?.edgeBits) +
    Math.max(0, 1 - clearance / NARROW_POINT.clearance)
  );
}

/**
 * Returns a function that places a new point off the ground of `original`, where
 * the picture is already close to its colour. Where that would enlarge a highlight
 * or a shadow, the point is narrow and lies beside a host: a point of a similar colour.
 */
export function createPointPlacer(
  original: Project,
  recoloredPoints: MeshPoint[],
) {
  const getSite = createSiteReader(original);
  const gridSites = GRID_POSITIONS.map(getSite);
  const groundIds = findGroundPoints(findColorGroups(original)).map(
    point => point.id,
  );

  function findWideSite(colorCosts: Sample[]): Site {
    const mostSimilar = findMinBy(colorCosts, ({ value }) => value);
    const nearSites = listPositionsAround(
      mostSimilar,
      WIDE_POINT.clearance,
    ).map(getSite);
    return findMinBy([...gridSites, ...nearSites], site =>
      getWideCost(site, colorCosts),
    );
  }

  function listNarrowCandidates(host: Site) {
    return [1, 2]
      .flatMap(stepCount =>
        listPositionsAround(host, stepCount * NARROW_POINT.clearance),
      )
      .map(position => ({ host, site: getSite(position) }));
  }

  function createPlacement(site: Site, influenceScale: number): Placement {
    const nearest = findMinBy(recoloredPoints, point =>
      getDistance(point, site),
    );
    const influence = Math.max(
      INFLUENCE_RANGE.min,
      nearest.influence * influenceScale,
    );
    return { x: site.x, y: site.y, influence };
  }

  return (color: Color, addedPoints: MeshPoint[]): Placement => {
    const oklab = convertToOklab(color);
    const colorCosts = [...recoloredPoints, ...addedPoints].map(point => {
      const pointOklab = convertToOklab(point.color);
      const lightnessChange = Math.abs(pointOklab.l - oklab.l);
      const distance =
        getOklabDistance(pointOklab, oklab) +
        (groundIds.includes(point.id) ? GROUND_PENALTY : 0);
      return {
        ...getSite(point),
        lightnessChange,
        distance,
        value: distance + lightnessChange,
      };
    });
    const recoloredCosts = colorCosts.slice(0, recoloredPoints.length);
    const hosts = recoloredCosts.filter(
      ({ distance }) => distance <= MAX_HOST_DISTANCE,
    );
    const changes = recoloredCosts.map(cost => ({
      ...cost,
      value: cost.lightnessChange,
    }));

    const wideSite = findWideSite(colorCosts);
    if (
      hosts.length === 0 ||
      getPatchCost(wideSite, changes, colorCosts) <= MAX_LIGHTNESS_CHANGE
    ) {
      return createPlacement(wideSite, WIDE_POINT.influenceScale);
    }
    const narrow = findMinBy(
      hosts.flatMap(listNarrowCandidates),
      ({ site, host }) => getPatchCost(site, changes, colorCosts, host),
    );
    return createPlacement(narrow.site, NARROW_POINT.influenceScale);
  };
}
