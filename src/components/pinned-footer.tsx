import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from './theme';

/** Holds a screen's or pane's main action below its scrolling content, clear of the home indicator. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={{ paddingLeft: left, paddingRight: right, paddingBottom: Math.max(bottom, spacing.md) }}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxTextWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
  },
});
