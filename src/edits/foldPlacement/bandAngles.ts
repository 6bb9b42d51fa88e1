import { convertToOklab } from '../../color/conversion';
import { getGridPositions } from '../../document/meshGrid';
import type { Project } from '../../document/types';
import { sampleMeshColors } from '../../render/sampleMeshColors';
import { sumBy } from '../../utils/aggregate';
import { getDistance, type Position } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { getUnitVector } from '../../utils/vector';
import { getCanvasSize, mapFromCanvasUnits } from './canvasUnits';

/** Samples along each edge of the canvas. */
const GRID_SIZE = 16;
/** An angle is rejected when the colour changes this many times faster along it than along the best one. */
const MAX_CHANGE_RATIO = 1.25;
const CHANNELS = ['l', 'a', 'b'] as const;

/** Returns the gradient of each OKLab channel, in canvas units, at positions across the canvas. */
function sampleGradients(project: Project): Position[][] {
  const { width, height } = getCanvasSize(project);
  const positions = getGridPositions(GRID_SIZE, GRID_SIZE).map(({ x, y }) => ({
    x: (x - 0.5) * width,
    y: (y - 0.5) * height,
  }));
  const colors = sampleMeshColors(
    project,
    positions.map(position => mapFromCanvasUnits(project, position)),
  ).map(convertToOklab);
  const innerIndices = [...positions.keys()].filter(
    index => index > GRID_SIZE && index % GRID_SIZE > 0,
  );

  return innerIndices.map(index =>
    CHANNELS.map(channel => {
      const getSlope = (neighborIndex: number) =>
        (getItem(colors, index)[channel] -
          getItem(colors, neighborIndex)[channel]) /
        getDistance(
          getItem(positions, index),
          getItem(positions, neighborIndex),
        );
      return { x: getSlope(index - 1), y: getSlope(index - GRID_SIZE) };
    }),
  );
}

/** Keeps those of `angles`, in radians on the canvas, that run along the design's bands of colour. */
export function filterBandAngles(project: Project, angles: number[]): number[] {
  const samples = sampleGradients(project);
  const changes = angles
    .map(getUnitVector)
    .map(direction =>
      sumBy(samples, gradients =>
        Math.hypot(
          ...gradients.map(({ x, y }) => x * direction.x + y * direction.y),
        ),
      ),
    );
  const maxChange = MAX_CHANGE_RATIO * Math.min(...changes);
  return angles.filter((_, index) => getItem(changes, index) <= maxChange);
}
