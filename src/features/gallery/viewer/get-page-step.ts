/** A release is treated as if the finger had kept its velocity for this long. */
const PROJECTION_TIME_S = 0.2;
const MIN_PAGE_FRACTION = 0.3;

interface PanRelease {
  /** Points that the picture was dragged past its edge. Positive is to the right. */
  overflowX: number;
  /** In points per second. */
  velocityX: number;
  pageWidth: number;
  isZoomed: boolean;
}

/**
 * Returns 1 for the next page, -1 for the previous page and 0 to stay. Velocity is ignored while zoomed, so that a
 * fast pan to the picture's edge does not turn the page.
 */
export function getPageStep({ overflowX, velocityX, pageWidth, isZoomed }: PanRelease): -1 | 0 | 1 {
  const projectedX = overflowX + (isZoomed ? 0 : velocityX * PROJECTION_TIME_S);
  if (projectedX * Math.sign(overflowX) < pageWidth * MIN_PAGE_FRACTION) return 0;
  return overflowX < 0 ? 1 : -1;
}
