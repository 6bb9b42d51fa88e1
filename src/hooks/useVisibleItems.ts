import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 1,
  minimumViewTime: 0,
};

/** Tracks which items of a list are on screen, with no render. The list takes `viewabilityProps`. */
export function useVisibleItems() {
  const navigation = useNavigation();
  const visibleKeys = useRef(new Set<string>());

  return useMemo(
    () => ({
      isItemVisible: (key: string) =>
        visibleKeys.current.has(key) && navigation.isFocused(),
      viewabilityProps: {
        viewabilityConfig: VIEWABILITY_CONFIG,
        onViewableItemsChanged({
          viewableItems,
        }: {
          viewableItems: { key: string }[];
        }) {
          visibleKeys.current = new Set(viewableItems.map(({ key }) => key));
        },
      },
    }),
    [navigation],
  );
}
