import { parseHexColor } from '../color/hex';
import { createId } from '../utils/id';
import { DEFAULT_FRAME } from './frameSchema';
import { getGridPositions } from './meshGrid';
import { createProjectIdentity } from './projectIdentity';
import { DEFAULT_SOFTNESS } from './schema';
import type { Project } from './types';
import { SCHEMA_VERSION } from './upgradeProject';

const NAVY = '#1B1464';
const VIOLET = '#5B2BD9';
const AZURE = '#2F8BFF';
const LILAC = '#B58CFF';
const PINK = '#FF5FA2';
const ORANGE = '#FF8A4C';
const CREAM = '#FFDDB0';

const PALETTE_HEXES = [NAVY, VIOLET, AZURE, LILAC, PINK, ORANGE, CREAM];
const GRID_SIZE = 3;
const GRID_HEXES = [
  [NAVY, VIOLET, PINK],
  [AZURE, CREAM, ORANGE],
  [VIOLET, LILAC, CREAM],
].flat();

export function createBlankProject(): Project {
  const points = getGridPositions(GRID_SIZE, GRID_SIZE).map(
    (position, index) => {
      const hex = GRID_HEXES[index] ?? CREAM;
      return {
        id: createId(),
        ...position,
        color: parseHexColor(hex),
        influence: 1,
        swatchIndex: PALETTE_HEXES.indexOf(hex),
      };
    },
  );

  return {
    ...createProjectIdentity(),
    name: 'Untitled',
    aspectRatio: '4:5',
    backgroundColor: parseHexColor('#FFFFFF'),
    meshCols: GRID_SIZE,
    meshRows: GRID_SIZE,
    points,
    palette: PALETTE_HEXES.map(hex => parseHexColor(hex)),
    folds: [],
    frame: DEFAULT_FRAME,
    effects: [],
    motion: {
      enabled: false,
      intensity: 50,
      durationSec: 8,
      style: 'drift',
      seed: 1,
      colorShift: 0,
    },
    flow: 0.5,
    flowSeed: 7,
    softness: DEFAULT_SOFTNESS,
    sourcePresetId: null,
    schemaVersion: SCHEMA_VERSION,
  };
}
