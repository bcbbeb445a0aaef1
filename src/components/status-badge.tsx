import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { STATUS_TONES, type StatusTone } from './status-tones';
import { Text } from './text';
import { applyOpacity, opacities, radii, sizes, spacing } from './theme';

export function StatusBadge({ tone, label }: { tone: StatusTone; label: string }): ReactElement {
  const { color, icon } = STATUS_TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, opacities.tint) }]}>
      <Icon icon={icon} size="sm" color={color} />
      <Text variant="bodySemibold" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
