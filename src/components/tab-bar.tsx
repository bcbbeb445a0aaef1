import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Box from 'lucide-react-native/icons/box';
import Calculator from 'lucide-react-native/icons/calculator';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from './breakpoints';
import { Icon } from './icon';
import { useDiscardSuspendedStacks } from './navigation/suspended-stack';
import { PressableSurface } from './pressable-surface';
import { TabList } from './tab-list';
import { Text } from './text';
import { colors, maxBarFontScale, sizes, spacing } from './theme';

const TABS = [
  { name: 'explore', label: 'Explore', href: '/', icon: Box },
  { name: 'tools', label: 'Tools', href: '/tools', icon: Calculator },
  { name: 'learn', label: 'Learn', href: '/learn', icon: GraduationCap },
  { name: 'library', label: 'Library', href: '/library', icon: LibraryBig },
  { name: 'saved', label: 'Saved', href: '/saved', icon: Bookmark },
] as const;

export type TabName = (typeof TABS)[number]['name'];

/** The height of `TabBar`, including the bottom safe-area inset. */
export function useTabBarHeight(): number {
  const { isShort } = useBreakpoints();
  return sizes.border + (isShort ? sizes.touchTarget : sizes.tabBar) + useSafeAreaInsets().bottom;
}

/** Each tab screen places the bar in its own layout, so that its sheets and drawers can cover it. */
export function TabBar({ activeTab }: { activeTab: TabName }): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const { isShort } = useBreakpoints();
  const height = useTabBarHeight();
  const discardSuspendedStacks = useDiscardSuspendedStacks();

  function selectTab({ name, href }: (typeof TABS)[number]): void {
    if (name !== activeTab) discardSuspendedStacks();
    router.navigate(href);
  }

  return (
    <TabList
      label="Main"
      style={[styles.bar, { height, paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
    >
      {TABS.map((tab) => {
        const { name, label, icon } = tab;
        const isActive = name === activeTab;
        const color = isActive ? colors.accent : colors.textTertiary;
        return (
          <PressableSurface
            key={name}
            role="tab"
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(tab)}
            style={[styles.tab, isShort && styles.compactTab]}
          >
            <Icon icon={icon} size={isShort ? 'md' : 'lg'} color={color} />
            <Text variant={isShort ? 'captionMedium' : 'label'} color={color} maxFontSizeMultiplier={maxBarFontScale}>
              {label}
            </Text>
          </PressableSurface>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, maxWidth: sizes.maxTabWidth, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  compactTab: { flexDirection: 'row', gap: spacing.sm },
});
