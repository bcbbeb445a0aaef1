import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableSurface } from './pressable-surface';
import { Text } from './text';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from './theme';

interface TagChipProps {
  label: string;
  /** Tints the text and the background. */
  color?: string;
  /** False dims the text, for the unselected tags of a group. */
  isSelected?: boolean;
  /** Makes the chip one option of a single choice, inside a full-size touch target. */
  onPress?: () => void;
}

export function TagChip({ label, color, isSelected, onPress }: TagChipProps): ReactElement {
  const neutralTextColor = isSelected === false ? colors.textTertiary : colors.textPrimary;
  const backgroundColor = color ? applyOpacity(color, opacities.tint) : colors.surfaceRaised;
  const chip = (
    <View style={[styles.chip, { backgroundColor }]}>
      <Text variant="monoTag" color={color ?? neutralTextColor}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return chip;
  return (
    <PressableSurface role="radio" aria-checked={isSelected} onPress={onPress} style={styles.touchTarget}>
      {chip}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingVertical: spacing.xs, paddingHorizontal: spacing.sm, borderRadius: radii.tag },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
