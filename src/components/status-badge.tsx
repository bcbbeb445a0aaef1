import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from './theme';

export const STATUS_TONES = {
  success: { color: colors.success, icon: CircleCheck },
  warning: { color: colors.warning, icon: TriangleAlert },
  danger: { color: colors.danger, icon: CircleAlert },
  neutral: { color: colors.textSecondary, icon: Info },
};

export type StatusTone = keyof typeof STATUS_TONES;

interface StatusBadgeProps {
  tone: StatusTone;
  label: string;
  /** Replaces the tone's icon. */
  icon?: IconComponent;
}

export function StatusBadge({ tone, label, icon = STATUS_TONES[tone].icon }: StatusBadgeProps): ReactElement {
  const { color } = STATUS_TONES[tone];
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
