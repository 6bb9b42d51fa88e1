import { act, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { LiveCanvas } from '../../../src/components/liveCanvas/LiveCanvas';
import { ServicesContext } from '../../../src/providers/servicesContext';
import { createLayers, createProject } from '../../support/projects';
import { createSharedValue, runFrame, uiRuntime } from '../support/uiThread';

jest.mock(
  'react-native-worklets',
  () => require('../support/workletsMock').workletsMock,
);
jest.mock(
  'react-native-reanimated',
  () => require('../support/reanimatedMock').reanimatedMock,
);

const VIEW_SIZE = { width: 100, height: 100 };
const SCREEN_DENSITY = 3;
const SLOW_PAINT_MS = 60;

Dimensions.set({
  window: { width: 390, height: 844, scale: SCREEN_DENSITY, fontScale: 1 },
});

let design;
let isDragging;
let viewProps;

function FrameView(props) {
  viewProps = props;
  return null;
}

const readFrame = () => viewProps.frame.uiView.get();

function advanceFrames(frameCount = 1) {
  for (let index = 0; index < frameCount; index++) {
    act(() => runFrame(16));
  }
}

const advanceUntilIdle = () => advanceFrames(20);

function recordPaintTime(paintMs) {
  uiRuntime.runWorklet(viewProps.timer.recordTime, paintMs);
  advanceFrames();
}

function startDrag() {
  isDragging.set(true);
  advanceFrames();
}

beforeEach(() => {
  design = createSharedValue(createProject());
  isDragging = createSharedValue(false);
  render(
    <ServicesContext value={{ views: { FrameView } }}>
      <LiveCanvas
        design={design}
        loopPhase={createSharedValue(0)}
        artworkRect={createSharedValue({ x: 0, y: 0, ...VIEW_SIZE })}
        viewSize={VIEW_SIZE}
        isDragging={isDragging}
      />
    </ServicesContext>,
  );
  advanceFrames();
});

describe('before a frame is timed', () => {
  test('an idle canvas repaints the same picture', () => {
    const firstFrame = readFrame();
    advanceUntilIdle();
    expect(readFrame()).not.toBe(firstFrame);
    expect(readFrame()).toEqual(firstFrame);
  });

  test('it repaints only once', () => {
    advanceUntilIdle();
    const repaintedFrame = readFrame();
    advanceUntilIdle();
    expect(readFrame()).toBe(repaintedFrame);
  });

  test('a drag starts at the screen density', () => {
    startDrag();
    expect(readFrame().request.size.width).toBe(300);
  });
});

test('a drag at the screen density lasts while the finger is still', () => {
  recordPaintTime(5);
  startDrag();
  advanceUntilIdle();
  expect(readFrame().request).toMatchObject({ draftScale: 1, isDragged: true });
});

describe('after a slow timed frame', () => {
  test('the canvas at rest is not repainted', () => {
    const firstFrame = readFrame();
    recordPaintTime(SLOW_PAINT_MS);
    advanceUntilIdle();
    expect(readFrame()).toBe(firstFrame);
  });

  test('the first frame of a drag is a draft', () => {
    recordPaintTime(SLOW_PAINT_MS);
    startDrag();
    expect(readFrame().request).toMatchObject({
      size: { width: 150 },
      draftScale: 0.5,
      isDragged: true,
    });
  });

  test('the frame after a drag has full quality', () => {
    const restingFrame = readFrame();
    recordPaintTime(SLOW_PAINT_MS);
    startDrag();
    isDragging.set(false);
    advanceUntilIdle();
    expect(readFrame()).toEqual(restingFrame);
  });

  test.each([
    ['a moved slider', { flow: 0.9 }, false],
    ['an added layer', { effects: createLayers([{ type: 'blur' }]) }, true],
  ])('whether %s enables the timer again', (_name, changes, expected) => {
    recordPaintTime(SLOW_PAINT_MS);
    design.set({ ...design.get(), ...changes });
    advanceFrames();
    expect(uiRuntime.runWorklet(viewProps.timer.isEnabled)).toBe(expected);
  });
});
