import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { getButton, selectOption, selectTab } from '../../automation/app';
import {
  getFoldHandle,
  leaveEditor,
  openDesign,
} from '../../automation/editor';
import {
  createSampleProject,
  storeProjects,
} from '../../automation/tour/samples';
import type { BrowserHost } from '../browserHost';
import {
  DEFAULT_DISPLAY,
  DEVICES,
  openEmulatedDevice,
  type Display,
  type EmulatedDevice,
} from './display';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../docs/images');
const DEVICE_SCALE = 2;
const BEZEL_PX = 18;
const GAP_PX = 48;
const BEZEL_COLOR = '#3B342F';
const WEBP_OPTIONS = { quality: 88, smartSubsample: true };
const TABLET_DISPLAY: Display = { ...DEFAULT_DISPLAY, size: '1366x1024' };

/** Writes `screens` side by side, each in a rounded bezel, on a transparent ground. */
async function writeFramedScreens(
  fileName: string,
  screens: Buffer[],
  display: Display,
  cornerRadiusPx: number,
): Promise<void> {
  const width = DEVICES[display.size].width * DEVICE_SCALE;
  const height = DEVICES[display.size].height * DEVICE_SCALE;
  const createShape = (outset: number) =>
    Buffer.from(
      `<svg width="${width + 2 * outset}" height="${height + 2 * outset}">
        <rect width="100%" height="100%" rx="${cornerRadiusPx + outset}" fill="${BEZEL_COLOR}"/>
      </svg>`,
    );
  const stride = width + 2 * BEZEL_PX + GAP_PX;
  const layers = await Promise.all(
    screens.map(async (screen, index) => [
      { input: createShape(BEZEL_PX), left: index * stride, top: 0 },
      {
        input: await sharp(screen)
          .composite([{ input: createShape(0), blend: 'dest-in' }])
          .toBuffer(),
        left: index * stride + BEZEL_PX,
        top: BEZEL_PX,
      },
    ]),
  );
  await sharp({
    create: {
      width: screens.length * stride - GAP_PX,
      height: height + 2 * BEZEL_PX,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite(layers.flat())
    .webp(WEBP_OPTIONS)
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function capturePhoneScreens({ page, captureScreen }: EmulatedDevice) {
  const gallery = await captureScreen();
  await selectTab(page, 'Presets');
  await getButton(page, 'Surprise me').waitFor();
  const presets = await captureScreen();

  await selectTab(page, 'Gallery');
  await openDesign(page, 'Site header');
  await selectTab(page, 'Folds');
  await getFoldHandle(page, 'Curve 2').press('Enter');
  const mesh = await captureScreen();
  await leaveEditor(page);

  await openDesign(page, 'Story loop');
  await selectTab(page, 'Motion');
  await selectOption(page, 'Drift');
  await page.getByRole('slider', { name: 'Timeline' }).tap();
  const motion = await captureScreen();
  await leaveEditor(page);
  return [gallery, presets, mesh, motion];
}

async function captureTabletScreen(device: EmulatedDevice) {
  await device.setDisplay(TABLET_DISPLAY);
  await openDesign(device.page, 'Launch slide');
  await selectTab(device.page, 'Effects');
  for (const effect of ['Chromatic aberration', 'Vignette']) {
    await getButton(device.page, 'Add effect').tap();
    await getButton(device.page, `Add ${effect}`).tap();
  }
  await getButton(device.page, 'Hide Chromatic aberration').first().tap();
  await getButton(device.page, 'Adjust Glass').tap();
  await selectTab(device.page, 'Area');
  return device.captureScreen();
}

export async function writeReadmeImages(host: BrowserHost): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const device = await openEmulatedDevice(host, DEVICE_SCALE);
  await storeProjects(device.page, [
    createSampleProject('sundown', {
      name: 'Launch slide',
      aspectRatio: '1:1',
    }),
    createSampleProject('ember', { name: 'Lock screen' }),
    createSampleProject('spectrum', {
      name: 'Site header',
      aspectRatio: '1:1',
    }),
    createSampleProject('eclipse', {
      name: 'Story loop',
      aspectRatio: '1:1',
    }),
  ]);
  const phoneScreens = await capturePhoneScreens(device);
  await writeFramedScreens('phones.webp', phoneScreens, DEFAULT_DISPLAY, 92);
  const tabletScreen = await captureTabletScreen(device);
  await writeFramedScreens('tablet.webp', [tabletScreen], TABLET_DISPLAY, 48);
}
