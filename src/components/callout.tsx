import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Icon, type IconComponent } from './icon';
import { STATUS_TONES, type StatusTone } from './status-tones';
import { Text } from './text';
import { applyOpacity, colors, opacities, spacing } from './theme';

interface CalloutProps {
  tone: StatusTone;
  title: string;
  /** Replaces the tone's icon. */
  icon?: IconComponent;
  message?: string;
  children?: ReactNode;
}

/** A tinted card for a warning or notice. */
export function Callout({
  tone,
  title,
  icon = STATUS_TONES[tone].icon,
  message,
  children,
}: CalloutProps): ReactElement {
  const { color } = STATUS_TONES[tone];
  return (
    <Card style={[styles.callout, { backgroundColor: applyOpacity(color, opacities.subtleTint) }]}>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={color} />
        <Text role="heading" variant="heading" color={color} style={styles.title}>
          {title}
        </Text>
      </View>
      {message !== undefined && <Text color={colors.textSecondary}>{message}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  callout: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
