import { createPlaceholderGradient } from '../../src/presets/placeholderGradient';
import { createPoints, createProject } from '../support/projects';

test('the placeholder runs from the dark side of a design to its light side', () => {
  const points = createPoints([
    [0, 0, '#000'],
    [1, 0, '#000'],
    [0, 1, '#F80'],
    [1, 1, '#F80'],
  ]);
  const { start, end, colors } = createPlaceholderGradient(
    createProject({ points }),
  );
  expect([start.y, end.y]).toEqual([0, 1]);
  expect([colors[0], colors.at(-1)]).toEqual([
    'rgba(0, 0, 0, 1.000)',
    'rgba(255, 136, 0, 1.000)',
  ]);
});
