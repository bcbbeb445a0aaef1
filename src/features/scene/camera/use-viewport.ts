import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useLayoutSize } from '@/components/use-layout-size';

import type { Viewport, ViewportInsets } from './viewport';

/** Returns a viewport that keeps its identity while its numbers are equal, and the `onLayout` handler of its view. */
export function useViewport({
  top,
  right,
  bottom,
  left,
}: ViewportInsets): [Viewport, (event: LayoutChangeEvent) => void] {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const viewport = useMemo(
    () => ({ width, height, insets: { top, right, bottom, left } }),
    [width, height, top, right, bottom, left],
  );
  return [viewport, handleLayout];
}
