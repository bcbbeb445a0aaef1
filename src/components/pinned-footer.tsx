import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientScrim } from './gradient-scrim';
import { sizes, spacing } from './theme';

/** Holds a screen's or pane's main action clear of the home indicator. Scrolling content fades out above it. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={{ paddingLeft: left, paddingRight: right, paddingBottom: Math.max(bottom, spacing.md) }}>
      <View style={styles.fade}>
        <GradientScrim edge="bottom" height="100%" />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: -spacing.lg, left: 0, right: 0, height: spacing.lg, pointerEvents: 'none' },
  content: {
    width: '100%',
    maxWidth: sizes.maxTextWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});
