import { Image, Skia } from '@shopify/react-native-skia';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { Dimensions, type AppStateStatus } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createFrameView } from '../../../src/native/frameView';
import { AppProviders } from '../../../src/providers/AppProviders';
import {
  EditorContext,
  useCreateEditor,
} from '../../../src/screens/editor/editorContext';
import { PlaybackButton } from '../../../src/screens/editor/motion/PlaybackButton';
import { Stage } from '../../../src/screens/editor/stage/Stage';
import { setAppState } from '../../export/support';
import { createProject } from '../../support/projects';
import { shareByReference } from '../support/isolatedRuntime';
import { runFrame, uiRuntime } from '../support/uiThread';

jest.mock(
  'react-native-worklets',
  () => require('../support/workletsMock').workletsMock,
);
jest.mock(
  'react-native-reanimated',
  () => require('../support/reanimatedMock').reanimatedMock,
);
jest.mock(
  'react-native-gesture-handler',
  () => require('../support/gestureHandlerMock').gestureHandlerMock,
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useFocusEffect: jest.fn(),
}));

const STAGE_SIZE = { width: 200, height: 200 };
/** Low, because Skia's CPU rasteriser is slow. */
const SCREEN_DENSITY = 0.25;
const FRAME_DURATION_MS = 16;
const CENTER_POINT_INDEX = 4;

shareByReference(Skia);
Dimensions.set({
  window: { ...STAGE_SIZE, scale: SCREEN_DENSITY, fontScale: 1 },
});

const services = {
  keyValueStore: { getItem: () => null, setItem: jest.fn() },
  haptics: { playFeedback: jest.fn() },
  desktopInput: null,
  views: { FrameView: createFrameView('srgb') },
};
let editor;

function advanceFrame(elapsedMs = FRAME_DURATION_MS) {
  act(() => runFrame(elapsedMs));
}

/** Returns the current value, on the UI runtime, of a prop of the canvas's image. */
function readImageProp(name: 'image' | 'rect') {
  return screen.UNSAFE_getByType(Image).props[name].uiView.get();
}

const encodeCanvas = () => readImageProp('image').encodeToBase64();

/** Converts fractions of the artwork to a position on the stage. */
function toTouch(x: number, y: number) {
  const rect = readImageProp('rect');
  const absoluteX = rect.x + x * rect.width;
  const absoluteY = rect.y + y * rect.height;
  return { x: absoluteX, y: absoluteY, absoluteX, absoluteY };
}

function sendGestureEvent(
  { type, minPointers = undefined },
  callbackName: string,
  event = {},
) {
  const gestures = screen
    .UNSAFE_getByType(GestureDetector)
    .props.gesture.flat();
  const gesture = gestures.find(
    candidate =>
      candidate.type === type && candidate.minPointers === minPointers,
  );
  uiRuntime.runWorklet(gesture[callbackName], event);
  advanceFrame();
}

function createTouchEvent(...touches) {
  return {
    numberOfTouches: touches.length,
    changedTouches: touches,
    allTouches: touches,
  };
}

function dragCenterPoint(x: number, y: number) {
  sendGestureEvent(
    { type: 'pan' },
    'onTouchesDown',
    createTouchEvent(toTouch(0.5, 0.5)),
  );
  sendGestureEvent({ type: 'pan' }, 'onActivate', toTouch(0.5, 0.5));
  sendGestureEvent({ type: 'pan' }, 'onUpdate', toTouch(x, y));
}

function changeAppState(state: AppStateStatus) {
  act(() => setAppState(state));
  advanceFrame();
}

beforeEach(() => {
  editor = renderHook(useCreateEditor, {
    initialProps: createProject({ aspectRatio: '1:1' }),
  }).result.current;
  render(
    <AppProviders services={services}>
      <EditorContext value={editor}>
        <PlaybackButton />
        <Stage />
      </EditorContext>
    </AppProviders>,
  );
  fireEvent(screen.getByLabelText('Stage'), 'layout', {
    nativeEvent: { layout: STAGE_SIZE },
  });
  advanceFrame();
});

describe('drawing', () => {
  test("the canvas shows the centre point's colour under it", () => {
    const image = readImageProp('image');
    const { r, g, b } =
      editor.store.getState().project.points[CENTER_POINT_INDEX].color;
    const pixel = image.readPixels(
      Math.floor(image.width() / 2),
      Math.floor(image.height() / 2),
      {
        ...image.getImageInfo(),
        width: 1,
        height: 1,
      },
    );
    expect([...pixel].map(value => value / 255)).toEqual(
      [r, g, b, 1].map(value => expect.closeTo(value, 1)),
    );
  });

  test('a still canvas is not repainted', () => {
    const image = readImageProp('image');
    advanceFrame();
    expect(readImageProp('image')).toBe(image);
  });

  test('a repaint disposes the previous image', () => {
    const dispose = jest.spyOn(readImageProp('image'), 'dispose');
    dragCenterPoint(0.7, 0.3);
    expect(dispose).toHaveBeenCalledTimes(1);
  });

  test('unmounting disposes the last image', () => {
    const dispose = jest.spyOn(readImageProp('image'), 'dispose');
    screen.unmount();
    expect(dispose).toHaveBeenCalledTimes(1);
  });
});

describe('in the background', () => {
  test('the canvas keeps its image', () => {
    const expectedImage = encodeCanvas();
    changeAppState('background');
    expect(encodeCanvas()).toBe(expectedImage);
  });

  test('the image keeps its position', () => {
    const expectedRect = readImageProp('rect');
    changeAppState('background');
    expect(readImageProp('rect')).toEqual(expectedRect);
  });

  test('returning to the foreground replaces the image', () => {
    changeAppState('background');
    const dispose = jest.spyOn(readImageProp('image'), 'dispose');
    changeAppState('active');
    expect(dispose).toHaveBeenCalledTimes(1);
  });
});

describe('gestures', () => {
  test('a drag repaints the canvas', () => {
    const initialCanvas = encodeCanvas();
    dragCenterPoint(0.7, 0.3);
    expect(encodeCanvas()).not.toBe(initialCanvas);
  });

  test('releasing a drag commits the position on the JS thread', () => {
    dragCenterPoint(0.7, 0.3);
    sendGestureEvent({ type: 'pan' }, 'onFinalize');
    expect(
      editor.store.getState().project.points[CENTER_POINT_INDEX],
    ).toMatchObject({
      x: expect.closeTo(0.7, 1),
      y: expect.closeTo(0.3, 1),
    });
  });

  test('a tap selects a point', () => {
    sendGestureEvent({ type: 'tap' }, 'onActivate', toTouch(0.5, 0.5));
    expect(screen.getByRole('radio', { name: 'Point 5' })).toBeChecked();
  });

  test('a pinch zooms', () => {
    sendGestureEvent(
      { type: 'pinch' },
      'onTouchesDown',
      createTouchEvent(toTouch(0.3, 0.5), toTouch(0.7, 0.5)),
    );
    sendGestureEvent(
      { type: 'pinch' },
      'onTouchesMove',
      createTouchEvent(toTouch(0.1, 0.5), toTouch(0.9, 0.5)),
    );
    expect(screen.getByText('2.0×')).toBeOnTheScreen();
  });

  test('a two-finger drag pans', () => {
    const initialX = readImageProp('rect').x;
    sendGestureEvent({ type: 'pan', minPointers: 2 }, 'onUpdate', {
      changeX: 10,
      changeY: 0,
    });
    expect(readImageProp('rect').x).toBeCloseTo(initialX + 10);
  });
});

describe('reframing', () => {
  const getFrame = () => editor.store.getState().project.frame;
  /** Each position is an `[x, y]` tuple of fractions, and its index is the finger's id. */
  const sendTouches = (callbackName: string, ...positions) =>
    sendGestureEvent(
      { type: 'pan' },
      callbackName,
      createTouchEvent(
        ...positions.map(([x, y], id) => ({ ...toTouch(x, y), id })),
      ),
    );

  beforeEach(() => {
    act(() => editor.selectTool('canvas'));
    act(() => editor.selectCanvasSection('reframe'));
    sendTouches('onTouchesDown', [0.2, 0.5]);
    sendTouches('onTouchesMove', [0.4, 0.5]);
  });

  test('a drag edits only the live project until it is released', () => {
    expect(editor.liveProject.get().frame.offsetX).toBeCloseTo(0.2);
    expect(getFrame().offsetX).toBe(0);
  });

  test('a finger that lands, pinches and lifts is part of the same undo step', () => {
    sendTouches('onTouchesDown', [0.4, 0.5], [0.6, 0.5]);
    sendTouches('onTouchesMove', [0.3, 0.5], [0.7, 0.5]);
    sendTouches('onTouchesUp', [0.3, 0.5], [0.7, 0.5]);
    sendTouches('onTouchesMove', [0.3, 0.5]);
    sendTouches('onTouchesMove', [0.3, 0.8]);
    sendTouches('onFinalize');

    expect(getFrame()).toMatchObject({
      offsetX: expect.closeTo(0.4),
      offsetY: expect.closeTo(0.3),
      scale: expect.closeTo(2),
    });
    expect(editor.store.getState().undoStack).toHaveLength(1);
  });

  test('an undo during a drag reverts it and ignores the rest of it', () => {
    act(() => editor.undo());
    sendTouches('onTouchesMove', [0.9, 0.5]);
    sendTouches('onFinalize');
    expect(editor.liveProject.get().frame.offsetX).toBe(0);
  });

  test('leaving the section during a drag commits what was shown', () => {
    act(() => editor.selectCanvasSection('shape'));
    expect(getFrame().offsetX).toBeCloseTo(0.2);
  });

  test('reaching the centre plays a haptic', () => {
    services.haptics.playFeedback.mockClear();
    sendTouches('onTouchesMove', [0.21, 0.5]);
    expect(services.haptics.playFeedback.mock.calls).toEqual([['snap']]);
  });
});

describe('playback', () => {
  beforeEach(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Play' }), {
      nativeEvent: {},
    });
    advanceFrame(0);
  });

  test('the clock advances the playhead', () => {
    const { durationSec } = editor.store.getState().project.motion;
    advanceFrame(100);
    expect(editor.loopPhase.get()).toBeCloseTo(0.1 / durationSec, 5);
  });

  test('each frame repaints the canvas', () => {
    const initialCanvas = encodeCanvas();
    advanceFrame(100);
    expect(encodeCanvas()).not.toBe(initialCanvas);
  });

  test("the selected point's path is drawn", () => {
    act(() => editor.selectTool('motion'));
    sendGestureEvent({ type: 'tap' }, 'onActivate', toTouch(0.5, 0.5));
    advanceFrame();
    expect(
      screen.getByLabelText('Path of the selected point'),
    ).toBeOnTheScreen();
  });
});
