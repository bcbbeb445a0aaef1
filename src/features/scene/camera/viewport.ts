/** A position in points from the top left corner of the scene view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenRect extends ScreenPoint {
  width: number;
  height: number;
}

export interface ViewportInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The size of the scene view in points, and the margins that sheets, panels and controls cover. */
export interface Viewport {
  width: number;
  height: number;
  insets: ViewportInsets;
}

export const NO_INSETS: ViewportInsets = { top: 0, right: 0, bottom: 0, left: 0 };

const MIN_UNCOVERED_SIZE = 80;

export function getUncoveredRect({ width, height, insets }: Viewport): ScreenRect {
  return {
    x: insets.left,
    y: insets.top,
    width: Math.max(width - insets.left - insets.right, MIN_UNCOVERED_SIZE),
    height: Math.max(height - insets.top - insets.bottom, MIN_UNCOVERED_SIZE),
  };
}
