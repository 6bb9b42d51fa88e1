import { recolorDesign } from '../../src/edits/recolor/recolorDesign';
import { getDistance } from '../../src/utils/geometry';
import { renderDesign } from '../render/support/cpuRenderer';
import { getChannel } from '../render/support/pixels';
import {
  getLightness,
  parseHexColors,
  PRESET_PROJECTS,
} from '../support/shades';

const PASTELS = parseHexColors('#FFD6E0 #C1E7F5 #FFF1B8 #D5C6F7 #C8F0D4');
const LAVENDER_INDEX = 3;

const findPreset = name =>
  PRESET_PROJECTS.find(project => project.name === name);

function measureBrightFraction(design) {
  const levels = getChannel(renderDesign({ ...design, effects: [] }), 1);
  return levels.filter(level => level > 128).length / levels.length;
}

describe('recolouring with pastels', () => {
  test.each(['Orbit', 'Meridian', 'Airglow', 'Smoked Glass'])(
    'adds no bright patch to %s',
    name => {
      const preset = findPreset(name);
      const recolored = recolorDesign(preset, PASTELS);
      const points = recolored.points.slice(0, preset.points.length);

      expect(
        measureBrightFraction(recolored) -
          measureBrightFraction({ ...recolored, points }),
      ).toBeLessThan(0.03);
    },
  );

  test('adds no point on top of another', () => {
    const crowdedPresets = PRESET_PROJECTS.filter(preset => {
      const { points } = recolorDesign(preset, PASTELS);
      return points
        .slice(preset.points.length)
        .some(added =>
          points.some(
            point => point !== added && getDistance(point, added) < 0.04,
          ),
        );
    });

    expect(crowdedPresets.map(({ name }) => name)).toEqual([]);
  });

  test('darkens the lavender rather than the mint', () => {
    const { points } = recolorDesign(findPreset('Duet'), PASTELS);
    const darkPoints = points.filter(({ color }) => getLightness(color) < 0.6);

    expect(new Set(darkPoints.map(point => point.swatchIndex))).toEqual(
      new Set([LAVENDER_INDEX]),
    );
  });
});
