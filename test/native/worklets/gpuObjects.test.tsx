import { Skia } from '@shopify/react-native-skia';
import { act, render, screen } from '@testing-library/react-native';
import { createFrameView } from '../../../src/native/frameView';
import { collectGarbage } from '../../../src/utils/collectGarbage';
import { createCurve, createRing } from '../../support/folds';
import { createAnimatedProject } from '../../support/motion';
import { createLayers, createProject } from '../../support/projects';
import {
  takeUndisposedTypeNames,
  trackGpuObjects,
} from '../support/gpuObjects';
import { shareByReference } from '../support/isolatedRuntime';
import { createSharedValue, runFrame, uiRuntime } from '../support/uiThread';

jest.mock(
  'react-native-worklets',
  () => require('../support/workletsMock').workletsMock,
);
jest.mock(
  'react-native-reanimated',
  () => require('../support/reanimatedMock').reanimatedMock,
);

shareByReference(Skia, trackGpuObjects(Skia));

const design = createProject({
  effects: createLayers([
    { type: 'blur', opacity: 0.5 },
    { type: 'chromatic' },
  ]),
});

afterEach(() => void takeUndisposedTypeNames());

describe('the isolated runtime', () => {
  test('fails when a surface is disposed with no collection of its canvas', () => {
    const worklet = () => {
      'worklet';
      const surface = Skia.Surface.MakeOffscreen(1, 1);
      surface.getCanvas();
      surface.dispose();
    };
    expect(() => uiRuntime.runWorklet(worklet)).toThrow(
      'before its canvas was collected',
    );
  });

  test('fails when the canvas survives the collection', () => {
    const worklet = () => {
      'worklet';
      const surface = Skia.Surface.MakeOffscreen(1, 1);
      const canvas = surface.getCanvas();
      collectGarbage();
      surface.dispose();
      return canvas;
    };
    expect(() => uiRuntime.runWorklet(worklet)).toThrow(
      'before its canvas was collected',
    );
  });

  test('reports a snapshot that is not disposed', () => {
    uiRuntime.runWorklet(() => {
      'worklet';
      const surface = Skia.Surface.MakeOffscreen(1, 1);
      surface.makeImageSnapshot();
      surface.dispose();
    });
    expect(takeUndisposedTypeNames()).toEqual(['Image']);
  });
});

const timer = {
  isEnabled: () => {
    'worklet';
    return true;
  },
  recordTime: () => {
    'worklet';
  },
};

/** Mounts a live canvas, paints each of `requests` on the UI runtime, and unmounts it. */
function paintRequests(requests) {
  const FrameView = createFrameView('srgb');
  const frame = createSharedValue(null);
  render(<FrameView frame={frame} timer={timer} cornerRadius={0} />);
  for (const request of requests) {
    frame.set({ request, destination: request.region });
    act(() => runFrame(16));
  }
  screen.unmount();
}

test('a live canvas that grows and then unmounts leaves no GPU object to the collector', () => {
  // The second width exceeds the size step of the pool's surfaces.
  paintRequests(
    [16, 160].map(width => {
      const size = { width, height: 4 };
      return { design, timeSec: 0, size, region: { x: 0, y: 0, ...size } };
    }),
  );
  expect(takeUndisposedTypeNames()).toEqual([]);
});

test.each([
  ['a stored picture', []],
  [
    'crossing folds',
    [
      createRing([0.5, 0.7], 0.2),
      createCurve([
        [0, 0.3],
        [1, 0.7],
      ]),
    ],
  ],
])('a playback of %s leaves no GPU object to the collector', (_name, folds) => {
  paintRequests(
    [1, 2].map(timeSec => ({
      design: createAnimatedProject({}, { aspectRatio: '1:1', folds }),
      timeSec,
      isPlayback: true,
      size: { width: 1200, height: 1200 },
      region: { x: 600, y: 0, width: 1, height: 1200 },
    })),
  );
  expect(takeUndisposedTypeNames()).toEqual([]);
});
