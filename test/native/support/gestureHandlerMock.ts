import { View } from 'react-native';

const createGestureHook = (type: string) => config => ({ type, ...config });
const composeGestures = (...gestures) => gestures;

/** Stands in for `react-native-gesture-handler`. A gesture is its configuration plus a `type`. */
export const gestureHandlerMock = {
  GestureDetector: ({ children }) => children,
  GestureHandlerRootView: View,
  useCompetingGestures: composeGestures,
  useSimultaneousGestures: composeGestures,
  useHoverGesture: createGestureHook('hover'),
  usePanGesture: createGestureHook('pan'),
  usePinchGesture: createGestureHook('pinch'),
  useTapGesture: createGestureHook('tap'),
};
