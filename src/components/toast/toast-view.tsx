import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '../button';
import { Icon } from '../icon';
import { STATUS_TONES } from '../status-tones';
import { Text } from '../text';
import { colors, durationsMs, radii, sizes, spacing } from '../theme';
import { useAnnouncement } from '../use-announcement';
import { useIsScreenReaderEnabled } from '../use-is-screen-reader-enabled';
import { useToast, type Toast } from './toast-store';

/** The timeout starts on mount, so a queued toast keeps its action until it has been shown. */
export function ToastView({ toast: { id, message, tone, action } }: { toast: Toast }): ReactElement {
  const { dismissToast } = useToast();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  // With a screen reader, the user has to hear the message and then find the action.
  const durationMs = action && isScreenReaderEnabled ? durationsMs.screenReaderToast : durationsMs.toast;
  useAnnouncement(action ? `${message}. ${action.label} available.` : message);

  useEffect(() => {
    const timeoutId = setTimeout(() => dismissToast(id), durationMs);
    return () => clearTimeout(timeoutId);
  }, [dismissToast, id, durationMs]);

  function runAction(): void {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeIn.duration(durationsMs.control)} style={[styles.toast, !action && styles.passive]}>
      {tone && <Icon {...STATUS_TONES[tone]} />}
      <Text role="alert" variant="button" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button label={action.label} variant="ghost" color={colors.accent} onPress={runAction} style={styles.action} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.sidePanelWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.border,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { marginRight: -spacing.lg },
});
