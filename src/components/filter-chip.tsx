import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from './color-dot';
import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';
import { Text } from './text';
import { colors, radii, sizes, spacing } from './theme';

interface FilterChipProps extends Omit<PressableSurfaceProps, 'children' | 'style'> {
  label: string;
  isSelected: boolean;
  dotColor?: string;
}

/** One option of a single choice. */
export function FilterChip({ label, isSelected, dotColor, ...props }: FilterChipProps): ReactElement {
  return (
    <PressableSurface role="radio" aria-checked={isSelected} style={styles.touchTarget} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        <Text
          variant="captionMedium"
          color={isSelected ? colors.textPrimary : colors.textSecondary}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.textSecondary, backgroundColor: colors.border },
  label: { flexShrink: 1 },
});
