import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { DEFAULT_LIBRARY_VIEW } from '../../src/presets/libraryView';
import { AppProviders } from '../../src/providers/AppProviders';
import { PresetCard } from '../../src/screens/presets/PresetCard';
import { createPreset } from './samplePresets';

jest.mock(
  'react-native-reanimated',
  () => require('../native/support/reanimatedMock').reanimatedMock,
);
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: require('react-native').View,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The query cache's collection timer would keep Jest running.
jest.useFakeTimers();

// Browsers have no accessibility actions, so Chromium cannot test this.
test('a screen reader opens the preview through a named action', () => {
  const preset = createPreset('Sorbet');
  const onPreview = jest.fn();
  const services = {
    keyValueStore: { getItem: () => null, setItem: jest.fn() },
    files: { getImageUri: () => new Promise(() => {}) },
    views: { LinearGradient: View },
  };
  render(
    <AppProviders services={services}>
      <PresetCard
        preset={preset}
        view={DEFAULT_LIBRARY_VIEW}
        pictureSize={{ width: 175, height: 175 }}
        rowKey={preset.id}
        isItemVisible={() => true}
        onOpen={jest.fn()}
        onPreview={onPreview}
      />
    </AppProviders>,
  );

  const card = screen.getByRole('button', { name: 'Sorbet' });
  const action = card.props.accessibilityActions.find(
    ({ label }) => label === 'Preview',
  );
  fireEvent(card, 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });

  expect(onPreview).toHaveBeenCalledWith(preset);
});
