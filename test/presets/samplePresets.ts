import { parseHexColor } from '../../src/color/hex';
import { createPoints, createProject } from '../support/projects';

const CORNERS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** `hexColors` repeat over four points, one in each corner. */
export function createPreset(
  name,
  {
    category = 'Soft',
    tags = [],
    hexColors = ['#808080'],
    ...templateOverrides
  } = {},
) {
  const projectTemplate = createProject({
    palette: hexColors.map(hex => parseHexColor(hex)),
    points: createPoints(
      CORNERS.map(([x, y], index) => [
        x,
        y,
        hexColors[index % hexColors.length],
      ]),
    ),
    ...templateOverrides,
  });
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    category,
    tags,
    aspectRatio: projectTemplate.aspectRatio,
    projectTemplate,
  };
}

export function getNames(presets) {
  return presets.map(preset => preset.name);
}
