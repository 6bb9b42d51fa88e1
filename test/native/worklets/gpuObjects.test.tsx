import { Skia } from '@shopify/react-native-skia';
import { act, render, screen } from '@testing-library/react-native';
import { createFrameView } from '../../../src/native/frameView';
import { collectGarbage } from '../../../src/utils/collectGarbage';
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

test('a live canvas that grows and then unmounts leaves no GPU object to the collector', () => {
  const FrameView = createFrameView('srgb');
  const frame = createSharedValue(null);
  render(<FrameView frame={frame} cornerRadius={0} />);
  // The second width exceeds the size step of the pool's surfaces.
  for (const width of [16, 160]) {
    const size = { width, height: 4 };
    const region = { x: 0, y: 0, ...size };
    frame.set({
      request: { design, timeSec: 0, size, region },
      destination: region,
    });
    act(() => runFrame(16));
  }
  screen.unmount();
  expect(takeUndisposedTypeNames()).toEqual([]);
});
