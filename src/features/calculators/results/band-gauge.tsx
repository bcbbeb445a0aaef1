import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useStore } from 'zustand';

import { STATUS_TONES } from '@/components/status-tones';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, opacities, radii, sizes, spacing } from '@/components/theme';
import { formatNumber } from '@/utils/format-number';

import type { CalculatorForm } from '../calculator-form';
import type { Calculator } from '../calculator-schema';
import { getScaleFraction } from '../scale';
import { BAND_APPEARANCES } from './band-appearances';

/** Decorative: the result card states the band and its value in words. */
export function BandGauge({ form }: { form: CalculatorForm }): ReactElement {
  return (
    <View aria-hidden style={styles.gauge}>
      <GaugeScale form={form} />
      <GaugeMarker form={form} />
    </View>
  );
}

function GaugeMarker({ form }: { form: CalculatorForm }): ReactElement | null {
  const { calculator } = form;
  const bandValue = useStore(form, ({ evaluation }) =>
    evaluation.isValid ? evaluation.values[calculator.bandKey] : undefined,
  );
  if (bandValue === undefined) return null;
  return (
    <View style={[styles.markerOutline, { left: getOffset(calculator, bandValue) }]}>
      <View style={styles.marker} />
    </View>
  );
}

function getOffset({ gauge }: Calculator, value: number): DimensionValue {
  return `${100 * getScaleFraction(gauge, value)}%`;
}

function GaugeScale({ form }: { form: CalculatorForm }): ReactElement {
  const activeBand = useStore(form, ({ evaluation }) => (evaluation.isValid ? evaluation.band : undefined));
  const { calculator } = form;
  const { bands, gauge } = calculator;
  const innerLimits = bands.flatMap((band) => band.max ?? []);
  const limitFractions = [gauge.min, ...innerLimits, gauge.max].map((limit) => getScaleFraction(gauge, limit));
  return (
    <>
      <View style={styles.segments}>
        {bands.map((band, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              band !== activeBand && styles.inactiveSegment,
              {
                flexGrow: limitFractions[index + 1] - limitFractions[index],
                backgroundColor: STATUS_TONES[BAND_APPEARANCES[band.level].tone].color,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        <LimitLabel limit={gauge.min} />
        {innerLimits.map((limit) => (
          <View key={limit} style={[styles.innerLabel, { left: getOffset(calculator, limit) }]}>
            <LimitLabel limit={limit} />
          </View>
        ))}
        <LimitLabel limit={gauge.max} />
      </View>
    </>
  );
}

function LimitLabel({ limit }: { limit: number }): ReactElement {
  return (
    <Text variant="monoLabel" color={colors.textTertiary} maxFontSizeMultiplier={maxBarFontScale}>
      {formatNumber(limit)}
    </Text>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: spacing.xs },
  segments: { flexDirection: 'row', alignItems: 'center', gap: sizes.chartLine, height: sizes.gaugeMarker },
  segment: { height: sizes.gaugeTrack, borderRadius: radii.pill },
  inactiveSegment: { opacity: opacities.faint },
  markerOutline: {
    position: 'absolute',
    top: 0,
    width: sizes.gaugeTrack,
    marginLeft: -sizes.gaugeTrack / 2,
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  marker: {
    width: sizes.progressTrack,
    height: sizes.gaugeMarker,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  innerLabel: {
    position: 'absolute',
    width: sizes.gaugeLabelWidth,
    marginLeft: -sizes.gaugeLabelWidth / 2,
    alignItems: 'center',
  },
});
