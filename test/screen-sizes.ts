/** The window sizes, in points, at which every screen is checked. */
export const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 834, height: 1194 },
  tabletLandscape: { width: 1194, height: 834 },
};

export const SAFE_AREA_INSETS = {
  small: { top: 20, bottom: 0, left: 0, right: 0 },
  phone: { top: 47, bottom: 34, left: 0, right: 0 },
  phoneLandscape: { top: 0, bottom: 21, left: 47, right: 47 },
  tablet: { top: 24, bottom: 20, left: 0, right: 0 },
  tabletLandscape: { top: 24, bottom: 20, left: 0, right: 0 },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
