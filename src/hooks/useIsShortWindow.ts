import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 680;

/** True on a small phone, and on any phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
