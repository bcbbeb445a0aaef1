import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from './breakpoints';
import { PressableSurface } from './pressable-surface';
import { TabList } from './tab-list';
import { Text } from './text';
import { colors, radii, sizes, spacing } from './theme';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments are as wide as their labels require, and wrap to a second row at large text sizes. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { isNarrow } = useBreakpoints();
  return (
    <TabList label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <PressableSurface
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isNarrow && styles.narrowSegment, isSelected && styles.selectedSegment]}>
              <Text variant="captionMedium" color={isSelected ? colors.textPrimary : colors.textSecondary}>
                {segment.label}
              </Text>
            </View>
          </PressableSurface>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  touchTarget: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.button - spacing.xs,
  },
  narrowSegment: { paddingHorizontal: spacing.xs },
  selectedSegment: { backgroundColor: colors.border },
});
