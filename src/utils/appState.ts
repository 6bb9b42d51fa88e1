import { AppState } from 'react-native';

export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Returns the unsubscribe function. */
export function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
