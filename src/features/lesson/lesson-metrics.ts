import { useWindowDimensions, type ScaledSize } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBreakpoints } from '@/components/breakpoints';
import { maxBarFontScale, radii, sizes, spacing } from '@/components/theme';
import type { ViewportInsets } from '@/features/scene/camera/viewport';

/** Limits on the panel's share of the window, along the axis that it shares with the scene. */
const MAX_PANEL_RATIOS = { landscape: 0.46, portrait: 0.5, portraitLargeText: 0.62 };
const CONTROLS_HEIGHT = sizes.touchTarget + spacing.sm;

export interface LessonMetrics {
  /** The panel's width in landscape and its height in portrait. It is the same for every step, so the camera is too. */
  panelSize: number;
  /** How far the panel's rounded corners reach over the scene. */
  panelOverlap: number;
  /** The margins of the scene that the system or the panel covers. */
  sceneInsets: ViewportInsets;
  /** The safe-area insets that fall within the panel. */
  panelInsets: ViewportInsets;
  /** Whether three labeled buttons fit across the panel. */
  hasRoomForLabels: boolean;
}

export function getLessonMetrics(window: Omit<ScaledSize, 'scale'>, safeArea: ViewportInsets): LessonMetrics {
  const { isLandscape, isTablet } = getBreakpoints(window);
  const textScale = Math.max(window.fontScale, 1);
  const minLabeledWidth = sizes.minLabeledControlsWidth * textScale;
  if (isLandscape) {
    const preferredWidth = sizes.sidePanelWidth * textScale + safeArea.right;
    const panelSize = Math.round(Math.min(preferredWidth, window.width * MAX_PANEL_RATIOS.landscape));
    return {
      panelSize,
      panelOverlap: 0,
      sceneInsets: { ...safeArea, right: 0 },
      panelInsets: { ...safeArea, left: 0 },
      hasRoomForLabels: panelSize - safeArea.right >= minLabeledWidth,
    };
  }
  const maxRatio = MAX_PANEL_RATIOS[window.fontScale > maxBarFontScale ? 'portraitLargeText' : 'portrait'];
  const baseHeight = isTablet ? sizes.tallLessonPanel : sizes.lessonPanel;
  const preferredHeight = baseHeight * textScale + safeArea.bottom;
  return {
    panelSize: Math.round(Math.min(preferredHeight, window.height * maxRatio)),
    panelOverlap: radii.sheet,
    sceneInsets: { ...safeArea, bottom: radii.sheet },
    panelInsets: { ...safeArea, top: 0 },
    hasRoomForLabels: window.width >= minLabeledWidth,
  };
}

export function useLessonMetrics(): LessonMetrics {
  return getLessonMetrics(useWindowDimensions(), useSafeAreaInsets());
}

/**
 * Adds the header and the floating controls to `sceneInsets`. Labels stand above their devices, so `cameraInsets`
 * leave more room at the top and let the controls cover some ground.
 */
export function getOverlayInsets(
  sceneInsets: ViewportInsets,
  headerHeight: number,
  hasControls: boolean,
): { insets: ViewportInsets; cameraInsets: ViewportInsets } {
  const top = sceneInsets.top + headerHeight;
  const controlsHeight = hasControls ? CONTROLS_HEIGHT : 0;
  return {
    insets: { ...sceneInsets, top, bottom: sceneInsets.bottom + controlsHeight },
    cameraInsets: { ...sceneInsets, top: top + spacing.md, bottom: sceneInsets.bottom + controlsHeight / 2 },
  };
}
