import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 640;
const MIN_REGULAR_HEIGHT = 500;
const MIN_TABLET_SIDE = 600;

export interface Breakpoints {
  /** The smallest phones in portrait. */
  isNarrow: boolean;
  /** Two panes fit side by side: tablets, and most phones in landscape. */
  isWide: boolean;
  /** Height is scarce: phones in landscape. */
  isShort: boolean;
  isTablet: boolean;
  isLandscape: boolean;
}

export function getBreakpoints({ width, height }: { width: number; height: number }): Breakpoints {
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isWide: width >= MIN_WIDE_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    isLandscape: width > height,
  };
}

/** Whether two panes fit in both orientations, so that a rotation never removes the second. */
export function useIsAlwaysWide(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_WIDE_WIDTH;
}

export function useBreakpoints(): Breakpoints {
  return getBreakpoints(useWindowDimensions());
}
