import { useIsFocused } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { useAndroidBack } from '../../src/hooks/useAndroidBack';
import { mockAndroidBack } from './androidBack';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const pressBack = mockAndroidBack();

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
});

test('Back calls onBack instead of leaving the screen', () => {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(onBack));

  expect(pressBack()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('Back is not handled after unmounting', () => {
  renderHook(() => useAndroidBack(jest.fn())).unmount();

  expect(pressBack()).toBe(false);
});

test('Back is not handled while another screen has the focus', () => {
  useIsFocused.mockReturnValue(false);
  renderHook(() => useAndroidBack(jest.fn()));

  expect(pressBack()).toBe(false);
});
