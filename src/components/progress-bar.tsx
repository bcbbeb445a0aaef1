import { memo, type ReactElement } from 'react';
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

const Segment = memo(function Segment({ color }: { color: string }): ReactElement {
  return <View style={[styles.track, { backgroundColor: color }]} />;
});

export function ProgressBar({ label, value, max, isSegmented, color = colors.accent }: ProgressBarProps): ReactElement {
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
      {isSegmented ? (
        Array.from({ length: max }, (_, index) => <Segment key={index} color={index < value ? color : colors.border} />)
      ) : (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * value) / Math.max(max, 1)}%`, backgroundColor: color }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  track: { flex: 1, height: sizes.progressTrack, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radii.pill },
});
