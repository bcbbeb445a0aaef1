import type { EdgeInsets } from 'react-native-safe-area-context';

import { getBreakpoints } from '@/components/breakpoints';
import { sizes, spacing } from '@/components/theme';
import type { ViewportInsets } from '@/features/scene/camera/viewport';

const MAX_SIDE_SHEET_RATIO = 0.56;
/** A side sheet is taller, since the camera frames its subject beside it. */
const COLLAPSED_HEIGHT_RATIOS = { phone: 0.52, tablet: 0.42, side: 0.72 };

export interface LayoutInput {
  windowSize: { width: number; height: number };
  safeArea: EdgeInsets;
  tabBarHeight: number;
  isPanelDocked: boolean;
  isCardOpen: boolean;
}

/** The insets are in points, relative to the window. */
export interface SheetLayout extends ViewportInsets {
  /** The height of the collapsed sheet over that of the expanded one, both measured to the window's bottom edge. */
  collapsedRatio: number;
}

export interface ExploreLayout {
  sheet: SheetLayout;
  /** The margins of the window that the bars, the filter panel and the collapsed card cover. */
  coveredInsets: ViewportInsets;
  /** False while a card lies across the bottom of the scene. */
  hasToolbar: boolean;
}

export function getExploreLayout(input: LayoutInput): ExploreLayout {
  const { windowSize, safeArea, tabBarHeight, isPanelDocked, isCardOpen } = input;
  const { isLandscape, isTablet } = getBreakpoints(windowSize);
  const sceneLeft = safeArea.left + (isPanelDocked ? sizes.filterPanelWidth : 0);
  const sceneWidth = windowSize.width - sceneLeft;
  const sheetWidth = isLandscape
    ? Math.min(sizes.sidePanelWidth, windowSize.width * MAX_SIDE_SHEET_RATIO)
    : Math.min(sizes.maxTextWidth, sceneWidth);
  const sheetRight = isLandscape ? Math.max(safeArea.right, spacing.md) : (sceneWidth - sheetWidth) / 2;
  const sheetType = isLandscape ? 'side' : isTablet ? 'tablet' : 'phone';
  const collapsedHeight = Math.round(windowSize.height * COLLAPSED_HEIGHT_RATIOS[sheetType]);
  const sheet: ViewportInsets = {
    // A tablet's sheet is narrower than the header, and would cut through its title.
    top: safeArea.top + (sheetType === 'tablet' ? sizes.header + spacing.screen : spacing.sm),
    right: sheetRight,
    // On a phone the sheet needs the tab bar's room as well.
    bottom: isTablet ? tabBarHeight : 0,
    left: windowSize.width - sheetRight - sheetWidth,
  };
  const coversBottom = isCardOpen && !isLandscape;
  return {
    sheet: { ...sheet, collapsedRatio: (sheet.bottom + collapsedHeight) / (windowSize.height - sheet.top) },
    coveredInsets: {
      top: safeArea.top,
      right: isCardOpen && isLandscape ? sheetRight + sheetWidth : safeArea.right,
      bottom: coversBottom ? sheet.bottom + collapsedHeight : tabBarHeight,
      left: sceneLeft,
    },
    hasToolbar: !coversBottom,
  };
}
