import path from 'node:path';
import { parseHexColor } from '../../src/color/hex';
import { createBlankProject } from '../../src/document/blankProject';
import type { Design } from '../../src/document/types';
import { runWithFrameRenderer } from './frameRenderer';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/banners');

/** A banner's height at 3x, and wide enough to stay smooth across a tablet. */
const SIZE = { width: 1800, height: 408 };

interface BannerMesh {
  flowSeed: number;
  points: [x: number, y: number, hex: string, influence: number][];
}

// Light colours stay at the top right, clear of the white text.
const BANNER_MESHES: Record<string, BannerMesh> = {
  gallery: {
    flowSeed: 4801,
    points: [
      [0.97, 0.085, '#FF9149', 0.39],
      [0.333, 0.254, '#6B22DA', 0.47],
      [0.434, 0.339, '#AC12C8', 0.67],
      [0.288, 0.367, '#10178B', 0.31],
      [0.632, 0.406, '#F74683', 0.74],
      [0.886, 0.469, '#FEB970', 0.59],
      [0.656, 0.522, '#0E198E', 0.45],
      [0.382, 0.572, '#4131E7', 0.82],
      [0.514, 0.624, '#240677', 0.82],
      [0.647, 0.639, '#4324D8', 0.71],
      [0.751, 0.701, '#21107C', 0.46],
      [0.525, 0.77, '#0A45D5', 1],
      [0.389, 0.888, '#0065AB', 0.92],
    ],
  },
  presets: {
    flowSeed: 1137,
    points: [
      [0.36, 0.075, '#4E12A5', 0.38],
      [0.574, 0.09, '#FA2D6D', 0.81],
      [0.305, 0.184, '#8717C3', 0.47],
      [0.69, 0.303, '#FD4969', 0.87],
      [0.287, 0.305, '#BE1C83', 0.47],
      [0.246, 0.41, '#5014A7', 0.2],
      [0.756, 0.473, '#FD752E', 1],
      [0.666, 0.579, '#4204A2', 0.53],
      [0.908, 0.628, '#FEC947', 0.65],
      [0.424, 0.653, '#5D17AD', 0.75],
      [0.548, 0.655, '#B32181', 0.44],
      [0.655, 0.697, '#8619BE', 0.44],
      [0.278, 0.942, '#AA2499', 0.92],
    ],
  },
  settings: {
    flowSeed: 3352,
    points: [
      [0.563, 0.179, '#0094DC', 0.44],
      [0.417, 0.285, '#231898', 0.42],
      [0.709, 0.352, '#01D8CB', 0.62],
      [0.97, 0.436, '#C1FDB0', 0.61],
      [0.3, 0.46, '#2841DE', 0.45],
      [0.721, 0.546, '#191172', 0.25],
      [0.91, 0.581, '#DCFDB4', 0.4],
      [0.685, 0.655, '#3535DE', 0.42],
      [0.563, 0.658, '#1155DC', 0.39],
      [0.433, 0.664, '#16146B', 0.59],
      [0.928, 0.769, '#1B167B', 0.14],
      [0.068, 0.826, '#3439E3', 1],
      [0.162, 0.89, '#1A4DDC', 0.57],
    ],
  },
};

function createDesign({ flowSeed, points }: BannerMesh): Design {
  return {
    ...createBlankProject(),
    points: points.map(([x, y, hex, influence], index) => ({
      id: String(index),
      x,
      y,
      color: parseHexColor(hex),
      influence,
    })),
    effects: [],
    flow: 1,
    flowSeed,
    softness: 0.93,
  };
}

runWithFrameRenderer(async renderFrame => {
  for (const [name, mesh] of Object.entries(BANNER_MESHES)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.webp`);
    const frame = await renderFrame({
      design: createDesign(mesh),
      timeSec: 0,
      size: SIZE,
      colorSpace: 'srgb',
    });
    await frame
      .removeAlpha()
      .webp({ quality: 100, smartSubsample: true })
      .toFile(outputPath);
    console.log(`Wrote ${path.relative('.', outputPath)}`);
  }
}).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
