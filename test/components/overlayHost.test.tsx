import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AccessibilityInfo, Text } from 'react-native';
import { AppModal } from '../../src/components/AppModal';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/doubleTap/doubleTapLimits';
import { GuardedPressable } from '../../src/components/doubleTap/GuardedPressable';
import { OverlayHost } from '../../src/components/overlay/OverlayHost';
import { TextField } from '../../src/components/TextField';
import { showToast } from '../../src/components/Toast';
import { useAndroidBack } from '../../src/hooks/useAndroidBack';
import { AppProviders } from '../../src/providers/AppProviders';
import { createRequiredContext } from '../../src/utils/requiredContext';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { mockAndroidBack } from './androidBack';

// What only phones do. test/e2e/ covers overlays and double taps in Chromium.

jest.mock(
  'react-native-gesture-handler',
  () => require('../native/support/gestureHandlerMock').gestureHandlerMock,
);
jest.mock(
  'react-native-reanimated',
  () => require('../native/support/reanimatedMock').reanimatedMock,
);
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const services = {
  keyValueStore: createMemoryKeyValueStore(),
  desktopInput: null,
};

function Host({ children }) {
  return (
    <AppProviders services={services}>
      <OverlayHost>{children}</OverlayHost>
    </AppProviders>
  );
}

const renderInHost = element => render(element, { wrapper: Host });

function Modal({
  label = 'Sheet',
  onClose = () => {},
  children = <Text>{label}</Text>,
}) {
  return (
    <AppModal label={label} onClose={onClose}>
      {children}
    </AppModal>
  );
}

const getTexts = (options?) =>
  screen.getAllByText(/./, options).map(text => text.props.children);

describe('overlays', () => {
  test("Android's Back closes only the top one", () => {
    const pressBack = mockAndroidBack();
    const closedNames = [];
    function Screen() {
      useAndroidBack(() => closedNames.push('panel'));
      return ['sheet', 'dialog'].map(name => (
        <Modal key={name} onClose={() => closedNames.push(name)} />
      ));
    }
    renderInHost(<Screen />);

    // A render of the covered screen must not put its listener first.
    screen.rerender(<Screen />);
    pressBack();

    expect(closedNames).toEqual(['dialog']);
  });

  test('a screen reader reaches only the top one', () => {
    renderInHost(
      <>
        <Text>Screen</Text>
        <Modal />
        <Modal label="Dialog" />
      </>,
    );

    expect(getTexts()).toEqual(['Dialog']);
  });

  test("opening one moves the screen reader's focus", () => {
    AccessibilityInfo.sendAccessibilityEvent.mockClear();

    renderInHost(<Modal />);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    );
  });

  describe("the screen reader's focus", () => {
    function renderLabels(labels) {
      return (
        <>
          <GuardedPressable testID="opener" />
          {labels.map(label => (
            <Modal key={label} label={label} />
          ))}
        </>
      );
    }
    function showOverlays(labels, currentTarget = {}) {
      fireEvent.press(
        screen.getByTestId('opener', { includeHiddenElements: true }),
        { nativeEvent: {}, currentTarget },
      );
      screen.rerender(renderLabels(labels));
    }
    const getFocusedView = () =>
      AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0];
    const opener = { isConnected: true };

    beforeEach(() => {
      renderInHost(renderLabels([]));
    });

    test('returns to the opener of a sheet that closes', () => {
      showOverlays(['Sheet'], opener);
      showOverlays([]);

      expect(getFocusedView()).toBe(opener);
    });

    test('returns to the opener of a dialog above a sheet', () => {
      showOverlays(['Sheet']);
      showOverlays(['Sheet', 'Dialog'], opener);
      showOverlays(['Sheet']);

      expect(getFocusedView()).toBe(opener);
    });

    test('returns to the first opener after one sheet replaced another', () => {
      showOverlays(['Palettes'], opener);
      showOverlays(['Paste']);
      showOverlays([]);

      expect(getFocusedView()).toBe(opener);
    });

    test('skips an opener that has unmounted', () => {
      const unmountedOpener = { isConnected: false };
      showOverlays(['Sheet'], unmountedOpener);
      showOverlays([]);

      expect(getFocusedView()).not.toBe(unmountedOpener);
    });
  });

  test('a toast is drawn above them', () => {
    renderInHost(<Modal />);

    act(() => showToast('Copied'));

    expect(getTexts({ includeHiddenElements: true })).toEqual([
      'Sheet',
      'Copied',
    ]);
  });

  test('their content reads the contexts of its screen', () => {
    const [NameContext, useName] = createRequiredContext('NameContext');
    const Name = () => <Text>{useName()}</Text>;

    renderInHost(
      <NameContext value="Dusk">
        <Modal>
          <Name />
        </Modal>
      </NameContext>,
    );

    expect(screen.getByText('Dusk')).toBeOnTheScreen();
  });

  test("a rendering error in one reaches its screen's boundary", () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const Crash = () => {
      throw new Error('Injected crash');
    };

    renderInHost(
      <ErrorBoundary fallback={<Text>Fallback</Text>}>
        <Modal>
          <Crash />
        </Modal>
      </ErrorBoundary>,
    );
    consoleError.mockRestore();

    expect(screen.getByText('Fallback')).toBeOnTheScreen();
  });

  test('no commit reverts the text typed in one', () => {
    const onCommit = jest.fn();
    function Form() {
      const [name, setName] = useState('Dus');
      return (
        <Modal>
          <Profiler id="field" onRender={onCommit}>
            <TextField label="Name" value={name} onChangeText={setName} />
          </Profiler>
        </Modal>
      );
    }
    renderInHost(
      <Profiler id="form" onRender={onCommit}>
        <Form />
      </Profiler>,
    );
    const input = screen.getByDisplayValue('Dus');
    const committedValues = new Set();
    onCommit.mockImplementation(() => committedValues.add(input.props.value));

    fireEvent.changeText(input, 'Dusk');

    expect([...committedValues]).toEqual(['Dusk']);
  });
});

describe('double taps', () => {
  const TAP = { pageX: 100, pageY: 200 };
  const pressButton = nativeEvent =>
    fireEvent.press(screen.getByRole('button'), { nativeEvent });
  const endInterval = () =>
    act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));

  // The second press stands for a touch that was hit-tested before the shield mounted.
  test.each([
    ['on one spot', 1, [TAP, { pageX: 110, pageY: 190 }], false],
    ['on a repeatable control', 2, [TAP, TAP], true],
    ['44 pt apart', 2, [TAP, { pageX: 144, pageY: 200 }], false],
    ['by keyboard or screen reader', 2, [{}, {}], false],
  ])(
    'two presses %s count as %i',
    (_description, expected, events, isRepeatable) => {
      const onPress = jest.fn();
      renderInHost(
        <GuardedPressable
          role="button"
          isRepeatable={isRepeatable}
          onPress={onPress}
        />,
      );

      events.forEach(pressButton);
      endInterval();

      expect(onPress).toHaveBeenCalledTimes(expected);
    },
  );

  test('the shield is mounted from a press until the end of the interval', () => {
    renderInHost(<GuardedPressable role="button" onPress={() => {}} />);

    pressButton(TAP);
    expect(screen.getByTestId('double-tap-shield')).toBeOnTheScreen();
    endInterval();

    expect(screen.queryByTestId('double-tap-shield')).toBeNull();
  });
});
