import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/color-dot';
import { FloatingPanel } from '@/components/floating-panel';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, spacing } from '@/components/theme';

import { HIGH_VOLTAGE_KV, MEDIUM_VOLTAGE_KV } from './devices';

export function LegendEntry({ symbol, label }: { symbol: ReactNode; label: string }): ReactElement {
  return (
    <View style={styles.entry}>
      {symbol}
      <Text variant="captionMedium" maxFontSizeMultiplier={maxBarFontScale}>
        {label}
      </Text>
    </View>
  );
}

/** The key to the voltage colors. `children` are further `LegendEntry` elements. */
export function VoltageLegend({ children }: { children?: ReactNode }): ReactElement {
  return (
    <FloatingPanel style={styles.legend}>
      <LegendEntry symbol={<ColorDot color={colors.highVoltage} />} label={`${HIGH_VOLTAGE_KV} kV`} />
      <LegendEntry symbol={<ColorDot color={colors.mediumVoltage} />} label={`${MEDIUM_VOLTAGE_KV} kV`} />
      {children}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
