import { useRef, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 16;

/**
 * Returns props that record a scroll view's offset in `offsetRef`, and restore
 * it on mount. The content may take several layouts to reach its height.
 */
export function useScrollRestoration(
  offsetRef: RefObject<number>,
  scrollToOffset: (offset: number) => void,
): Pick<
  ScrollViewProps,
  'scrollEventThrottle' | 'onScroll' | 'onContentSizeChange'
> {
  const pendingOffset = useRef(offsetRef.current);
  return {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
    onContentSizeChange: (_width, contentHeight) => {
      if (pendingOffset.current > 0 && contentHeight > pendingOffset.current) {
        scrollToOffset(pendingOffset.current);
        pendingOffset.current = 0;
      }
    },
  };
}
