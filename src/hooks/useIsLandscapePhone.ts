import { useIsShortWindow } from './useIsShortWindow';
import { useIsWideLayout } from './useIsWideLayout';

export function useIsLandscapePhone(): boolean {
  const isShortWindow = useIsShortWindow();
  return useIsWideLayout() && isShortWindow;
}
