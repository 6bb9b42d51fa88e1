import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppProviders } from '../../src/providers/AppProviders';
import { useEditor } from '../../src/screens/editor/editorContext';
import { GuideLines } from '../../src/screens/editor/stage/GuideLines';
import { useStage } from '../../src/screens/editor/stage/stageContext';
import { toStagePosition } from '../../src/screens/editor/stage/stageMapping';
import { Workspace } from '../../src/screens/editor/Workspace';
import { shareByReference } from '../native/support/isolatedRuntime';
import { runFrame, uiRuntime } from '../native/support/uiThread';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { createMemoryProjectRepository } from '../support/memoryProjectRepository';

jest.mock(
  'react-native-worklets',
  () => require('../native/support/workletsMock').workletsMock,
);
jest.mock(
  'react-native-reanimated',
  () => require('../native/support/reanimatedMock').reanimatedMock,
);
jest.mock(
  'react-native-gesture-handler',
  () => require('../native/support/gestureHandlerMock').gestureHandlerMock,
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-sortables', () => ({}));
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useFocusEffect: jest.fn(),
  usePreventRemove: jest.fn(),
  useNavigation: () => ({ addListener: jest.fn() }),
}));

jest.useFakeTimers();
shareByReference(Skia);

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 829, height: 690 };
/** A slider's thumb then travels 100 points, from x = 12. */
const CONTROL_SIZE = { width: 124, height: 124 };

const createPendingPromise = () => new Promise(() => {});

/** Runs the UI thread's mappers, and delivers its queued calls to the JS thread. */
export function settle() {
  act(() => runFrame(16));
  act(() => runFrame(16));
}

export function resizeStage(layout) {
  fireEvent(screen.getByLabelText('Stage'), 'layout', {
    nativeEvent: { layout },
  });
}

export function resizeWindow(size) {
  act(() => Dimensions.set({ window: { ...size, scale: 1, fontScale: 1 } }));
  resizeStage({ width: size.width, height: size.height / 2 });
}

/** The stage's detector is the first, and the panel's controls follow. */
export const listDetectors = () => screen.UNSAFE_getAllByType(GestureDetector);

/** Returns the number of lines of each style over the artwork. */
export function countGuideLines() {
  const { layers } = screen.UNSAFE_getByType(GuideLines).props;
  return Object.fromEntries(
    layers.map(({ lineStyle, polylines }) => [
      lineStyle,
      polylines.get().length,
    ]),
  );
}

/** Puts a finger on a control. Its events run on the UI thread only, until `settle`. */
export function touchControl(detector, start) {
  const createEvent = ({ x, y }) => ({ x, y, absoluteX: x, absoluteY: y });
  const sendEvent = (callbackName, event = {}) => {
    const pan = listDetectors().find(mounted => mounted === detector)?.props
      .gesture;
    const callback = [pan]
      .flat(2)
      .find(gesture => gesture?.type === 'pan' && !gesture.minPointers)?.[
      callbackName
    ];
    if (callback) {
      uiRuntime.runWorklet(callback, event);
    }
  };
  let isActivated = false;

  detector.props.children.props.onLayout?.({
    nativeEvent: { layout: CONTROL_SIZE },
  });
  sendEvent('onTouchesDown', {
    numberOfTouches: 1,
    changedTouches: [createEvent(start)],
  });
  sendEvent('onBegin', createEvent(start));

  return {
    moveBy(deltaX, deltaY = 0) {
      const event = createEvent({ x: start.x + deltaX, y: start.y + deltaY });
      sendEvent(isActivated ? 'onUpdate' : 'onActivate', event);
      isActivated = true;
    },
    addFinger: () =>
      sendEvent('onTouchesDown', { numberOfTouches: 2, changedTouches: [] }),
    release: () => sendEvent('onFinalize'),
  };
}

/** Mounts the whole Editor, with autosave, on a canvas that paints nothing. */
export function renderWorkspace(project) {
  let editor;
  let stage;
  const projects = createMemoryProjectRepository();
  const services = {
    projects,
    keyValueStore: createMemoryKeyValueStore(),
    haptics: { playFeedback: jest.fn() },
    desktopInput: null,
    systemColorPicker: null,
    renderer: new Proxy({}, { get: () => createPendingPromise }),
    views: {
      LinearGradient: View,
      FrameView: function FrameView() {
        editor = useEditor();
        stage = useStage();
        return null;
      },
    },
  };
  render(
    <AppProviders services={services}>
      <Workspace initialProject={project} isInitiallySaved={false} />
    </AppProviders>,
  );
  resizeWindow(PHONE_SIZE);
  settle();

  return {
    editor,
    readShownProject: () => editor.liveProject.get(),
    /** `position` is in the points' coordinates. */
    touchStage: position =>
      touchControl(
        listDetectors()[0],
        toStagePosition(position, stage.mapping.get()),
      ),
    /** Leaves the Editor, and returns what the database then holds. */
    async close() {
      screen.unmount();
      await act(async () => runFrame(16));
      return {
        ...(await projects.get(project.id)),
        updatedAt: project.updatedAt,
      };
    },
  };
}
