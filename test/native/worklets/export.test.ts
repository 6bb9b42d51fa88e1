import { Skia } from '@shopify/react-native-skia';
import { nativeFileAccess, nativeVideoEncoder } from 'huefold-native';
import sharp from 'sharp';
import { EFFECT_TYPES } from '../../../src/effects/registry';
import { MOTION_STYLES } from '../../../src/motion/registry';
import { createWorkletRenderer } from '../../../src/native/backgroundRenderer';
import { createRenderPlatform } from '../../../src/native/renderPlatform';
import {
  createOffscreen,
  paintPixels,
} from '../../../src/renderThread/offscreen';
import { createAnimatedProject } from '../../support/motion';
import { createLayers, createProject } from '../../support/projects';
import { createRampProject } from '../../support/ramps';
import { shareByReference } from '../support/isolatedRuntime';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-fs', () => require('../support/fileSystemMock'));
jest.mock(
  'react-native-worklets',
  () => require('../support/workletsMock').workletsMock,
);

const SIZE = { width: 32, height: 24 };

shareByReference(Skia);
const renderer = createWorkletRenderer();
const jsThreadContext = createOffscreen(createRenderPlatform());

function createRequest(projectOverrides = {}) {
  return {
    design: createProject(projectOverrides),
    timeSec: 1,
    size: SIZE,
    colorSpace: 'srgb',
  };
}

test.each(EFFECT_TYPES)(
  'the %s effect paints the same pixels as on the JS thread',
  async type => {
    const request = createRequest({ effects: createLayers([{ type }]) });
    expect(await renderer.renderPixels(request)).toEqual(
      paintPixels(jsThreadContext, request),
    );
  },
);

test.each([
  { type: 'warp' },
  ...[0, 2].map(style => ({ type: 'glass', params: { style } })),
  ...[0, 1, 2, 3].map(style => ({ type: 'grain', params: { style } })),
])(
  'the animated layer %j paints the same pixels as on the JS thread',
  async layer => {
    const request = createRequest({
      effects: createLayers([{ ...layer, animated: true }]),
      motion: createAnimatedProject().motion,
    });
    expect(await renderer.renderPixels(request)).toEqual(
      paintPixels(jsThreadContext, request),
    );
  },
);

test('a translucent stack of every effect in Display P3 paints the same pixels as on the JS thread', async () => {
  const effects = createLayers(
    EFFECT_TYPES.map(type => ({ type, opacity: 0.5 })),
  );
  const request = { ...createRequest({ effects }), colorSpace: 'p3' };
  expect(await renderer.renderPixels(request)).toEqual(
    paintPixels(jsThreadContext, request),
  );
});

test.each(MOTION_STYLES)(
  'the %s motion style paints the same pixels as on the JS thread',
  async style => {
    const request = createRequest({
      motion: {
        enabled: true,
        intensity: 100,
        durationSec: 4,
        style,
        seed: 1,
        colorShift: 0.5,
      },
    });
    expect(await renderer.renderPixels(request)).toEqual(
      paintPixels(jsThreadContext, request),
    );
  },
);

test.each(['png', 'jpeg', 'webp'])('renderImage encodes %s', async format => {
  const bytes = await renderer.renderImage(createRequest(), {
    format,
    quality: 90,
  });
  expect(await sharp(bytes).metadata()).toMatchObject({ format, ...SIZE });
});

test('renderStill encodes the pixels that the JS thread paints', async () => {
  const request = createRequest();
  nativeFileAccess.writeSlices.mockReturnValue('completed');
  await renderer.renderStill(
    request,
    { format: 'png', quality: 100 },
    {
      path: 'exports/still.png',
      signal: new AbortController().signal,
      onPaintProgress: jest.fn(),
      onEncodeStart: jest.fn(),
    },
  );
  const [, slices] = nativeFileAccess.writeSlices.mock.lastCall;
  const bytes = Buffer.concat(
    slices.map(slice =>
      Buffer.from(slice.buffer, slice.byteOffset, slice.byteLength),
    ),
  );
  const decodedPixels = await sharp(bytes).ensureAlpha().raw().toBuffer();
  expect(new Uint8Array(decodedPixels)).toEqual(
    paintPixels(jsThreadContext, request).pixels,
  );
});

test('renderVideo hands each frame of a dark ramp to the native encoder', async () => {
  const request = createRequest(createRampProject('#0A0A14', '#1C2038'));
  nativeVideoEncoder.appendFrame.mockReturnValue('completed');
  await renderer.renderVideo([request, request], {
    signal: new AbortController().signal,
    onFrameAppended: jest.fn(),
  });
  expect(
    nativeVideoEncoder.appendFrame.mock.calls.map(
      ([buffer]) => buffer.byteLength,
    ),
  ).toEqual([32 * 24 * 4, 32 * 24 * 4]);
});
