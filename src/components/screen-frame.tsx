import { useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from './theme';

interface ScreenFrameProps {
  /** Spans the full width, and applies its own safe-area insets. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

/**
 * Keeps `children` clear of the status bar, the notch and the keyboard. Inside it, `useSafeAreaInsets` returns only
 * what remains to be applied: the bottom inset, under which content may scroll when there is no `bottomBar`.
 */
export function ScreenFrame({ bottomBar, children }: ScreenFrameProps): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const remainingBottom = bottomBar ? 0 : bottom;
  const remainingInsets = useMemo(() => ({ top: 0, left: 0, right: 0, bottom: remainingBottom }), [remainingBottom]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {bottomBar}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
