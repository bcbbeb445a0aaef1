import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from './breakpoints';
import { ScreenFrame } from './screen-frame';
import { TabBar, type TabName } from './tab-bar';
import { Text } from './text';
import { sizes, spacing } from './theme';

interface TabScreenProps {
  tab: TabName;
  title: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A tab's root screen: large title, unpadded content and the tab bar. */
export function TabScreen({ tab, title, action, children }: TabScreenProps): ReactElement {
  const { isShort } = useBreakpoints();
  return (
    <ScreenFrame bottomBar={<TabBar activeTab={tab} />}>
      <View style={styles.column}>
        <View style={[styles.header, isShort && styles.shortHeader]}>
          <Text role="heading" variant={isShort ? 'title' : 'largeTitle'} style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
        {children}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  shortHeader: { marginTop: spacing.sm, marginBottom: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
});
