import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/components/breakpoints';
import { useTabBarHeight } from '@/components/tab-bar';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/components/theme';
import { useAndroidBack } from '@/components/use-android-back';

import { FilterPanel } from './filter-panel';

interface FilterDrawerProps {
  isOpen: boolean;
  setIsOpen: (isOpen: boolean) => void;
  children: ReactNode;
}

/**
 * Presents the filters over `children`: as a drawer on a narrow layout, docked on a wide one. The docked panel also
 * lies over the scene, because resizing a GL surface reallocates its buffers.
 */
export function FilterDrawer({ isOpen, setIsOpen, children }: FilterDrawerProps): ReactElement {
  const { isWide } = useBreakpoints();
  const windowWidth = useWindowDimensions().width;
  const tabBarHeight = useTabBarHeight();
  const width = Math.min(sizes.filterPanelWidth + useSafeAreaInsets().left, windowWidth - spacing.xl);
  const closePanel = useCallback(() => setIsOpen(false), [setIsOpen]);
  useAndroidBack(isOpen, closePanel);
  const panel = <FilterPanel isOpen={isOpen} onClose={closePanel} />;

  return (
    <Drawer
      open={isOpen && !isWide}
      onOpen={() => setIsOpen(true)}
      // Rotating to a wide layout closes the drawer, but the panel stays open, docked.
      onClose={() => !isWide && closePanel()}
      drawerType="front"
      // A swipe from the edge must orbit the camera.
      swipeEnabled={isOpen && !isWide}
      drawerStyle={[styles.drawer, { width }]}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel="Back to the 3D view"
      renderDrawerContent={() =>
        !isWide && (
          <View aria-hidden={!isOpen} style={styles.fill}>
            {panel}
          </View>
        )
      }
    >
      {children}
      {isOpen && isWide && <View style={[styles.dock, { width, bottom: tabBarHeight }]}>{panel}</View>}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  drawer: { borderTopRightRadius: radii.sheet, borderBottomRightRadius: radii.sheet, backgroundColor: colors.surface },
  overlay: { backgroundColor: applyOpacity(colors.background, opacities.faint) },
  fill: { flex: 1 },
  dock: { position: 'absolute', top: 0, left: 0, backgroundColor: colors.surface },
});
