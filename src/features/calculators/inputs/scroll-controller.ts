import type {
  LayoutChangeEvent,
  LayoutRectangle,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

import { clamp } from '@/utils/math';

/** Longer than a tap, so that it covers the tap that stops a fling. */
const RECENT_SCROLL_DURATION_MS = 500;
const SCROLL_EVENT_INTERVAL_MS = 16;

export interface ScrollController {
  /** For the scroll view whose direct children are the fields. */
  scrollViewProps: {
    ref: (scrollView: ScrollView | null) => void;
    onLayout: (event: LayoutChangeEvent) => void;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    scrollEventThrottle: number;
  };
  setFieldLayout: (inputKey: string, layout: LayoutRectangle) => void;
  focusField: (inputKey: string) => void;
  blurField: (inputKey: string) => void;
  hasScrolledRecently: () => boolean;
}

/** Keeps the focused field in view when the keyboard or a rotation shrinks the scroll view. It causes no render. */
export function createScrollController(): ScrollController {
  const fieldLayouts = new Map<string, LayoutRectangle>();
  let scrollView: ScrollView | null = null;
  let viewportHeight = 0;
  let scrollOffset = 0;
  let lastScrollTimeMs = 0;
  let focusedKey: string | undefined;

  function revealFocusedField(): void {
    const layout = focusedKey && fieldLayouts.get(focusedKey);
    if (!layout) return;
    // A field taller than the viewport aligns at its top, where the readout is.
    const y = clamp(scrollOffset, layout.y + layout.height - viewportHeight, layout.y);
    if (y !== scrollOffset) scrollView?.scrollTo({ y, animated: false });
  }

  return {
    scrollViewProps: {
      ref: (instance) => {
        scrollView = instance;
      },
      onLayout: ({ nativeEvent }) => {
        viewportHeight = nativeEvent.layout.height;
        revealFocusedField();
      },
      onScroll: ({ nativeEvent }) => {
        scrollOffset = nativeEvent.contentOffset.y;
        lastScrollTimeMs = Date.now();
      },
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    },
    setFieldLayout: (inputKey, layout) => {
      fieldLayouts.set(inputKey, layout);
      if (inputKey === focusedKey) revealFocusedField();
    },
    focusField: (inputKey) => {
      focusedKey = inputKey;
      revealFocusedField();
    },
    blurField: (inputKey) => {
      if (inputKey === focusedKey) focusedKey = undefined;
    },
    hasScrolledRecently: () => Date.now() - lastScrollTimeMs < RECENT_SCROLL_DURATION_MS,
  };
}
