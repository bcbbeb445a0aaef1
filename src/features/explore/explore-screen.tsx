import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/components/breakpoints';
import { ScreenFrame } from '@/components/screen-frame';
import { TabBar, useTabBarHeight } from '@/components/tab-bar';
import { ComponentBrowser } from '@/features/component-card/component-browser';
import { useSceneStatus } from '@/features/scene/scene-status-store';
import { SceneUnavailable } from '@/features/scene/scene-unavailable';

import { CardSheet } from './card-sheet';
import { ExploreHeader } from './explore-header';
import { getExploreLayout } from './explore-layout';
import { ExploreScene } from './explore-scene';
import { FilterDrawer } from './filter-drawer';
import { useSelection } from './use-selection';
import { SHEET_INDICES } from './use-sheet-position';

function SceneExplorer(): ReactElement {
  const windowSize = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const { isWide, isTablet, isLandscape } = useBreakpoints();
  const selection = useSelection();
  const [areFiltersRequested, setAreFiltersRequested] = useState(isTablet && isLandscape);
  const sheetIndex = useSharedValue(SHEET_INDICES.closed);

  const isCardOpen = selection.device !== undefined;
  // A phone has room for the filters or the card, not both.
  const areFiltersOpen = areFiltersRequested && (isTablet || !isCardOpen);
  const isPanelDocked = areFiltersOpen && isWide;
  const layout = getExploreLayout({ windowSize, safeArea, tabBarHeight, isPanelDocked, isCardOpen });

  const tabBarTravel = tabBarHeight - layout.sheet.bottom;
  const isTabBarHidden = tabBarTravel > 0 && isCardOpen && selection.isCardExpanded;
  const tabBarStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(sheetIndex.get(), 0, 1) * tabBarTravel }],
  }));

  function toggleFilters(): void {
    if (!isTablet) selection.clearSelection();
    setAreFiltersRequested(!areFiltersOpen);
  }

  return (
    <FilterDrawer isOpen={areFiltersOpen} setIsOpen={setAreFiltersRequested}>
      <ExploreScene
        selection={selection}
        layout={layout}
        areFiltersOpen={areFiltersOpen}
        onToggleFilters={toggleFilters}
      />
      <CardSheet selection={selection} layout={layout.sheet} animatedIndex={sheetIndex} />
      <Animated.View aria-hidden={isTabBarHidden} style={[styles.tabBar, tabBarStyle]}>
        <TabBar activeTab="explore" />
      </Animated.View>
    </FilterDrawer>
  );
}

function ListExplorer(): ReactElement {
  return (
    <ScreenFrame bottomBar={<TabBar activeTab="explore" />}>
      <ExploreHeader />
      <ComponentBrowser header={<SceneUnavailable message="Every reference card is in the list below." />} />
    </ScreenFrame>
  );
}

/** A link to another screen mounts Explore beneath it, where it stays empty until its first focus. */
export function ExploreScreen(): ReactElement | null {
  const { isAvailable } = useSceneStatus();
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);

  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  if (!hasBeenFocused) return null;
  return isAvailable ? <SceneExplorer /> : <ListExplorer />;
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
