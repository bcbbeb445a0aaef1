import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { colors, sizes, spacing } from '@/components/theme';

import { PRACTICES } from './practices';
import { ViolationDrawing } from './violation-drawing';
import type { Violation } from './violation-schema';

interface ViolationRowProps {
  violation: Violation;
  isSelected?: boolean;
  onPress: () => void;
}

export function ViolationRow({
  violation: { id, title, remedy },
  isSelected,
  onPress,
}: ViolationRowProps): ReactElement {
  const { wrong, right } = PRACTICES;
  return (
    <PressableCard
      aria-label={`${title}. Correct practice: ${remedy}`}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.drawing}>
        <ViolationDrawing violationId={id} practice="wrong" />
      </View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Icon icon={wrong.icon} size="sm" color={wrong.color} />
          <Text variant="bodyMedium" style={styles.text}>
            {title}
          </Text>
        </View>
        <View style={styles.line}>
          <Icon icon={right.icon} size="sm" color={right.color} />
          <Text variant="caption" color={colors.textSecondary} style={styles.text}>
            {remedy}
          </Text>
        </View>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.borderStrong, backgroundColor: colors.surfaceRaised },
  drawing: { width: '25%' },
  lines: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
