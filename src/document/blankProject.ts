import { parseHexColor } from '../color/hex';
import { createId } from '../utils/id';
import { DEFAULT_SOFTNESS, SCHEMA_VERSION } from './schema';
import type { Project } from './types';

const GRID_HEX_COLORS = [
  ['#1B1464', '#5B2BD9', '#FF5FA2'],
  ['#2F6BFF', '#FFD6A5', '#FF7A45'],
  ['#00C2FF', '#B07CFF', '#FFD233'],
];
const GRID_COORDINATES = [0.1, 0.5, 0.9];

export function createBlankProject(): Project {
  const now = new Date().toISOString();
  const palette = GRID_HEX_COLORS.flat().map(hex => parseHexColor(hex));
  return {
    id: createId(),
    name: 'Untitled',
    createdAt: now,
    updatedAt: now,
    aspectRatio: '4:5',
    backgroundColor: parseHexColor('#FFFFFF'),
    meshCols: 3,
    meshRows: 3,
    points: palette.map((color, index) => ({
      id: createId(),
      x: GRID_COORDINATES[index % 3] ?? 0,
      y: GRID_COORDINATES[Math.floor(index / 3)] ?? 0,
      color,
      influence: 1,
      swatchIndex: index,
    })),
    palette,
    effects: [],
    motion: {
      enabled: false,
      intensity: 50,
      durationSec: 8,
      style: 'drift',
      seed: 1,
    },
    flow: 0.35,
    flowSeed: 1,
    softness: DEFAULT_SOFTNESS,
    thumbnailPath: null,
    sourcePresetId: null,
    schemaVersion: SCHEMA_VERSION,
  };
}
