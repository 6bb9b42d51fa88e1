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
      [0.97, 0.085, '#FF9149', 0.57],
      [0.333, 0.254, '#6B22DA', 0.69],
      [0.434, 0.339, '#AC12C8', 0.98],
      [0.288, 0.367, '#10178B', 0.45],
      [0.632, 0.406, '#F74683', 1.08],
      [0.886, 0.469, '#FEB970', 0.86],
      [0.656, 0.522, '#0E198E', 0.65],
      [0.382, 0.572, '#4131E7', 1.19],
      [0.514, 0.624, '#240677', 1.2],
      [0.647, 0.639, '#4324D8', 1.04],
      [0.751, 0.701, '#21107C', 0.67],
      [0.525, 0.77, '#0A45D5', 1.46],
      [0.389, 0.888, '#0065AB', 1.35],
    ],
  },
  presets: {
    flowSeed: 1137,
    points: [
      [0.36, 0.075, '#4E12A5', 0.57],
      [0.574, 0.09, '#FA2D6D', 1.22],
      [0.305, 0.184, '#8717C3', 0.71],
      [0.69, 0.303, '#FD4969', 1.31],
      [0.287, 0.305, '#BE1C83', 0.71],
      [0.246, 0.41, '#5014A7', 0.3],
      [0.756, 0.473, '#FD752E', 1.5],
      [0.666, 0.579, '#4204A2', 0.8],
      [0.908, 0.628, '#FEC947', 0.98],
      [0.424, 0.653, '#5D17AD', 1.13],
      [0.548, 0.655, '#B32181', 0.66],
      [0.655, 0.697, '#8619BE', 0.66],
      [0.278, 0.942, '#AA2499', 1.38],
    ],
  },
  settings: {
    flowSeed: 3352,
    points: [
      [0.563, 0.179, '#0094DC', 0.88],
      [0.417, 0.285, '#231898', 0.83],
      [0.709, 0.352, '#01D8CB', 1.23],
      [0.97, 0.436, '#C1FDB0', 1.22],
      [0.3, 0.46, '#2841DE', 0.89],
      [0.721, 0.546, '#191172', 0.49],
      [0.91, 0.581, '#DCFDB4', 0.8],
      [0.685, 0.655, '#3535DE', 0.83],
      [0.563, 0.658, '#1155DC', 0.77],
      [0.433, 0.664, '#16146B', 1.17],
      [0.928, 0.769, '#1B167B', 0.27],
      [0.068, 0.826, '#3439E3', 1.99],
      [0.162, 0.89, '#1A4DDC', 1.13],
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
    softness: 0.9,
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
