import type { MeshPoint } from '../../document/types';
import type { Position } from '../../utils/geometry';
import { bendPosition, type BentPosition, type Flow } from './flow';

/** Points closer than this fraction of the composition are approximated, not interpolated. */
const DAMPING_DISTANCE = 0.1;

/** Another point within `DAMPING_DISTANCE`. */
interface CloseNeighbor {
  index: number;
  /** Rises smoothly from 0 at that distance to 1 where the points coincide. */
  damping: number;
}

/** The part of a solve that depends on no fold or colour. Each array has an item per point. */
export interface PointLayout {
  influences: number[];
  bentPositions: BentPosition[];
  /** Between the bent positions. */
  squaredDistances: number[][];
  closeNeighbors: CloseNeighbor[][];
}

function getSquaredDistances(positions: Position[]): number[][] {
  'worklet';
  const rows = positions.map(() => new Array<number>(positions.length));
  positions.forEach(({ x, y }, rowIndex) => {
    const row = rows[rowIndex] as number[];
    for (let index = 0; index <= rowIndex; index++) {
      const other = positions[index] as Position;
      const deltaX = x - other.x;
      const deltaY = y - other.y;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      row[index] = squaredDistance;
      (rows[index] as number[])[rowIndex] = squaredDistance;
    }
  });
  return rows;
}

function listCloseNeighbors(positions: Position[]): CloseNeighbor[][] {
  'worklet';
  const maxSquared = DAMPING_DISTANCE * DAMPING_DISTANCE;
  const neighbors = positions.map((): CloseNeighbor[] => []);
  positions.forEach(({ x, y }, centerIndex) => {
    const minX = x - DAMPING_DISTANCE;
    const maxX = x + DAMPING_DISTANCE;
    for (let index = 0; index < centerIndex; index++) {
      const other = positions[index] as Position;
      const otherX = other.x;
      if (otherX < minX || otherX > maxX) {
        continue;
      }
      const deltaX = otherX - x;
      const deltaY = other.y - y;
      const squared = deltaX * deltaX + deltaY * deltaY;
      if (squared < maxSquared) {
        const damping = (1 - Math.sqrt(squared) / DAMPING_DISTANCE) ** 2;
        neighbors[centerIndex]?.push({ index, damping });
        neighbors[index]?.push({ index: centerIndex, damping });
      }
    }
  });
  return neighbors;
}

export function createPointLayout(
  points: Pick<MeshPoint, 'x' | 'y' | 'influence'>[],
  flow: Flow,
): PointLayout {
  'worklet';
  const bentPositions = points.map(point => bendPosition(flow, point));
  return {
    influences: points.map(point => point.influence),
    bentPositions,
    squaredDistances: getSquaredDistances(bentPositions),
    closeNeighbors: listCloseNeighbors(points),
  };
}
