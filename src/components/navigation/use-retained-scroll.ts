import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { createStore } from 'zustand';

import { useRetainedState } from './suspended-stack';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Returns the props with which a scroll offset survives the suspension of its screen. `name` is unique within it. */
export function useRetainedScroll(
  name: string,
  scrollToOffset: (offset: number) => void,
): Pick<ScrollViewProps, 'scrollEventThrottle' | 'onScroll' | 'onContentSizeChange' | 'onTouchStart'> {
  const [offsetStore] = useRetainedState(`scrollOffset/${name}`, () => createStore(() => 0));
  // Content can mount in several renders. The offset is restored after each, until it is reached or the user touches.
  const pendingOffsetRef = useRef(offsetStore.getState());

  return {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      offsetStore.setState(contentOffset.y);
      if (Math.ceil(contentOffset.y) >= pendingOffsetRef.current) pendingOffsetRef.current = 0;
    },
    onContentSizeChange: () => {
      if (pendingOffsetRef.current > 0) scrollToOffset(pendingOffsetRef.current);
    },
    onTouchStart: () => {
      pendingOffsetRef.current = 0;
    },
  };
}
