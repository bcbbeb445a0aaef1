import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { ColorDot } from '@/components/color-dot';
import { FloatingPanel } from '@/components/floating-panel';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, spacing } from '@/components/theme';

import { HIGH_VOLTAGE_KV, MEDIUM_VOLTAGE_KV } from './devices';

export function LegendEntry({ symbol, label }: { symbol: ReactNode; label: string }): ReactElement {
  const { isNarrow } = useBreakpoints();
  return (
    <View style={[styles.entry, isNarrow && styles.narrowEntry]}>
      {symbol}
      <Text variant={isNarrow ? 'label' : 'captionMedium'} maxFontSizeMultiplier={maxBarFontScale}>
        {label}
      </Text>
    </View>
  );
}

/** The key to the voltage colors. `children` are further `LegendEntry` elements. */
export function VoltageLegend({ children }: { children?: ReactNode }): ReactElement {
  const { isNarrow } = useBreakpoints();
  return (
    <FloatingPanel style={[styles.legend, isNarrow && styles.narrowLegend]}>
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
  narrowLegend: { columnGap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  narrowEntry: { gap: spacing.xs },
});
