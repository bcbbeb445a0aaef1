import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 350;

function useIsTimeoutPending(): boolean {
  const [isPending, setIsPending] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsPending(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isPending;
}

/** Ignores touches just after mounting, so that a double tap cannot press a control that its first tap revealed. */
export function DoubleTapGuard({ style, ...props }: ViewProps): ReactElement {
  return <View style={[style, useIsTimeoutPending() && styles.blocking]} {...props} />;
}

/** Intercepts every touch on its parent just after mounting. Render it as the last child. */
export function DoubleTapOverlay(): ReactElement | null {
  return useIsTimeoutPending() ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
