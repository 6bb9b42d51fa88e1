import sharp, { type Sharp } from 'sharp';
import { parseHexColor } from '../../src/color/hex';
import { createBlankProject } from '../../src/document/blankProject';
import type { Design } from '../../src/document/types';
import type { RenderFrame } from './frameRenderer';

const MESH_POINTS: [x: number, y: number, hex: string][] = [
  [0.05, 0.05, '#2A1485'],
  [0.55, 0.08, '#8A2BE2'],
  [0.97, 0.1, '#FF4F9A'],
  [0.03, 0.6, '#2F5BFF'],
  [0.5, 0.5, '#E0389B'],
  [0.95, 0.58, '#FF6A3D'],
  [0.12, 0.98, '#19B8FF'],
  [0.55, 0.97, '#FF6F61'],
  [0.98, 0.98, '#FFC533'],
];

/** An H folded from one ribbon, in a 100-unit square. */
const MARK_SHAPES = `
  <path opacity="0.68" d="M36 69C38 53 62 59 64 43V31C62 47 38 41 36 57Z"/>
  <path d="M24 37a15 15 0 0 1 15-15h1v41a15 15 0 0 1-15 15h-1Z"/>
  <path d="M60 37a15 15 0 0 1 15-15h1v41a15 15 0 0 1-15 15h-1Z"/>`;
const ROUNDED_SQUARE_SHAPE = '<rect width="100" height="100" rx="22"/>';

export interface IconCanvas {
  /** Width and height in pixels. */
  edge: number;
  /** Extra artwork on each side, as a fraction of the visible icon's edge. */
  bleed: number;
  renderFrame: RenderFrame;
}

export type DrawIcon = (canvas: IconCanvas) => Promise<Sharp>;

function createIconDesign(bleed: number): Design {
  const toCanvasFraction = (value: number) => (value + bleed) / (1 + 2 * bleed);
  return {
    ...createBlankProject(),
    points: MESH_POINTS.map(([x, y, hex]) => ({
      id: hex,
      x: toCanvasFraction(x),
      y: toCanvasFraction(y),
      color: parseHexColor(hex),
      influence: 1,
    })),
    flow: 0.55,
    flowSeed: 3,
    softness: 0.7,
  };
}

function createSvg(shapes: string, { edge, bleed }: IconCanvas): Buffer {
  const origin = -100 * bleed;
  const extent = 100 * (1 + 2 * bleed);
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${edge}" height="${edge}" fill="white"
      viewBox="${origin} ${origin} ${extent} ${extent}">${shapes}</svg>`,
  );
}

/** Returns a new image, because sharp applies one composite for each pipeline, and applies it last. */
async function compositeSvg(
  image: Sharp,
  svg: Buffer,
  blend: 'over' | 'dest-in',
): Promise<Sharp> {
  return sharp(
    await image
      .composite([{ input: svg, blend }])
      .png()
      .toBuffer(),
  );
}

export const drawMesh: DrawIcon = ({ edge, bleed, renderFrame }) =>
  renderFrame({
    design: createIconDesign(bleed),
    timeSec: 0,
    size: { width: edge, height: edge },
    colorSpace: 'srgb',
  });

export const drawWhiteMark: DrawIcon = async canvas =>
  sharp(createSvg(MARK_SHAPES, canvas));

export const drawMarkOnBlack: DrawIcon = async canvas =>
  (await drawWhiteMark(canvas)).flatten({ background: 'black' });

export const drawMeshFilledMark: DrawIcon = async canvas =>
  compositeSvg(
    await drawMesh(canvas),
    createSvg(MARK_SHAPES, canvas),
    'dest-in',
  );

/** Has no alpha channel, which the App Store rejects in an icon. */
export const drawIcon: DrawIcon = async canvas => {
  const mark = createSvg(MARK_SHAPES, canvas);
  const icon = await compositeSvg(await drawMesh(canvas), mark, 'over');
  return icon.removeAlpha();
};

export const drawRoundedIcon: DrawIcon = async canvas =>
  compositeSvg(
    await drawIcon(canvas),
    createSvg(ROUNDED_SQUARE_SHAPE, canvas),
    'dest-in',
  );
