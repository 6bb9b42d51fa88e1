import { parseHexColor } from '../../src/color/hex';
import { createProject } from '../support/projects';

export function createPreset(
  name,
  { category = 'Soft', hexColors = ['#808080'], ...templateOverrides } = {},
) {
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    category,
    projectTemplate: createProject({
      palette: hexColors.map(hex => parseHexColor(hex)),
      ...templateOverrides,
    }),
  };
}

export function getNames(presets) {
  return presets.map(preset => preset.name);
}
