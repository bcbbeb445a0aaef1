import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingPanel } from '@/components/floating-panel';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';

import { useViewState } from './view-store';

/** Names the gestures until the user dismisses it. */
export function GestureHint(): ReactElement {
  const dismissHint = useViewState((state) => state.dismissHint);
  return (
    <FloatingPanel style={styles.hint}>
      <Icon icon={Pointer} color={colors.accent} />
      <Text variant="caption" color={colors.textSecondary} style={styles.text}>
        <Text variant="captionMedium">Tap any equipment for its card.</Text> Drag to orbit, pinch to zoom, two fingers
        to pan.
      </Text>
      <IconButton variant="compact" icon={X} label="Dismiss hint" onPress={dismissHint} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  hint: { gap: spacing.sm, padding: spacing.xs, paddingLeft: spacing.lg },
  text: { flexShrink: 1, padding: spacing.xs },
});
