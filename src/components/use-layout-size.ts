import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is zero until its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that the navigator hides reports no size, and must keep its last one.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return [size, handleLayout];
}
