import { useRef, type ComponentProps, type ReactElement } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { createStore } from 'zustand';

import { ScrollContent } from '../scroll-content';
import { useRetainedState } from './suspended-stack';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface RetainedScrollContentProps extends Omit<ComponentProps<typeof ScrollContent>, 'ref' | 'onScroll'> {
  /** Unique within the screen. */
  name: string;
}

/** A `ScrollContent` whose offset survives the suspension of its screen. */
export function RetainedScrollContent({ name, ...props }: RetainedScrollContentProps): ReactElement {
  const [offsetStore] = useRetainedState(`scrollOffset/${name}`, () => createStore(() => 0));
  const scrollViewRef = useRef<ScrollView>(null);
  // Content can mount in several renders, so the offset is restored after each until the user touches the view.
  const pendingOffsetRef = useRef(offsetStore.getState());

  function restoreOffset(): void {
    if (pendingOffsetRef.current > 0) scrollViewRef.current?.scrollTo({ y: pendingOffsetRef.current, animated: false });
  }

  function recordOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetStore.setState(nativeEvent.contentOffset.y);
  }

  return (
    <ScrollContent
      {...props}
      ref={scrollViewRef}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={recordOffset}
      onContentSizeChange={restoreOffset}
      onTouchStart={() => (pendingOffsetRef.current = 0)}
    />
  );
}
