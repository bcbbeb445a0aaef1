import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from './theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** An integer from 0 to `max`. */
  value: number;
  max: number;
  /** Draws `max` separate segments instead of one track. */
  isSegmented?: boolean;
  color?: string;
}

export function ProgressBar({ label, value, max, isSegmented, color = colors.accent }: ProgressBarProps): ReactElement {
  const filledFractions = isSegmented
    ? Array.from({ length: max }, (_, index) => (index < value ? 1 : 0))
    : [value / Math.max(max, 1)];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.bar}
    >
      {filledFractions.map((fraction, index) => (
        <View key={index} style={styles.track}>
          <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: sizes.progressTrack, borderRadius: radii.pill },
});
