import { useSyncExternalStore } from 'react';
import { isAppInForeground, subscribeToAppState } from '../utils/appState';

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}
