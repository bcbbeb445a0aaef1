import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Ignores touches just after mounting, so that a double tap cannot press a control that its first tap revealed. */
export function DoubleTapGuard({ style, ...props }: ViewProps): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <View style={[style, isBlocking && styles.blocking]} {...props} />;
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
