/** The window sizes, in points, at which every screen is checked. */
export const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 834, height: 1194 },
  tabletLandscape: { width: 1194, height: 834 },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
