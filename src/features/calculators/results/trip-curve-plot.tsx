import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { colors, sizes, spacing, typography } from '@/components/theme';
import { useLayoutSize } from '@/components/use-layout-size';
import { formatNumber } from '@/utils/format-number';

import type { CalculatorForm } from '../calculator-form';
import { substituteValues } from '../evaluate-calculator';
import { getScaleFraction } from '../scale';
import { computeTripCurve, getDecades, type PlotPoint } from './trip-curve';

const MARGINS = { top: spacing.lg, right: spacing.lg, bottom: spacing.screen, left: spacing.xxl + spacing.sm };
const PLOT_HEIGHT = sizes.chartHeight - MARGINS.top - MARGINS.bottom;
const LABEL_FONT = { fontFamily: typography.monoLabel.fontFamily, fontSize: typography.monoLabel.fontSize };
const DASH_PATTERN = [spacing.xs, spacing.xs];
const MINOR_GRID_MULTIPLES = [2, 3, 4, 5, 6, 7, 8, 9];
const DESCRIPTION = 'Time-current curve on log-log axes. The relay operates in {tripTimeS} s at {faultCurrentA} A.';

/** The time-current curve of the overcurrent calculator, with its operating point and allowed time. */
export function TripCurvePlot({ form }: { form: CalculatorForm }): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  return (
    <Card style={styles.card}>
      <Text variant="caption" color={colors.textTertiary}>
        Trip time (s) vs. current (A)
      </Text>
      <View onLayout={handleLayout} style={styles.chart}>
        <Chart form={form} width={width} />
      </View>
    </Card>
  );
}

function formatPath(points: readonly PlotPoint[], plotWidth: number): string {
  return points
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? 'M' : 'L'}${(x * plotWidth).toFixed(1)} ${((1 - y) * PLOT_HEIGHT).toFixed(1)}`,
    )
    .join('');
}

/** Returns a line across the plot at `fraction` of `axis`. */
function formatGridLine(axis: keyof PlotPoint, fraction: number, plotWidth: number): string {
  return formatPath(
    [0, 1].map((end) => (axis === 'x' ? { x: fraction, y: end } : { x: end, y: fraction })),
    plotWidth,
  );
}

function Chart({ form, width }: { form: CalculatorForm; width: number }): ReactElement {
  const evaluation = useStore(form, (state) => state.evaluation);
  if (!evaluation.isValid) return <Text color={colors.textTertiary}>No operating point to plot</Text>;

  const { currentAxis, timeAxis, definedPoints, extrapolatedPoints, operatingPoint } = computeTripCurve(
    evaluation.values,
  );
  const plotWidth = width - MARGINS.left - MARGINS.right;
  const allowedFraction = getScaleFraction(timeAxis, evaluation.values.allowedTimeS);
  return (
    <View accessible role="img" aria-label={substituteValues(DESCRIPTION, evaluation)}>
      <Svg width={width} height={sizes.chartHeight}>
        <G transform={`translate(${MARGINS.left} ${MARGINS.top})`} fill="none">
          <AxisGrid axis="x" min={currentAxis.min} max={currentAxis.max} plotWidth={plotWidth} />
          <AxisGrid axis="y" min={timeAxis.min} max={timeAxis.max} plotWidth={plotWidth} />
          <Path
            d={formatGridLine('y', allowedFraction, plotWidth)}
            stroke={colors.danger}
            strokeDasharray={DASH_PATTERN}
          />
          <SvgText
            {...LABEL_FONT}
            x={plotWidth - spacing.xs}
            y={(1 - allowedFraction) * PLOT_HEIGHT - spacing.xs}
            textAnchor="end"
            fill={colors.danger}
          >
            allowed
          </SvgText>
          <Path
            d={formatPath(definedPoints, plotWidth)}
            stroke={colors.accent}
            strokeWidth={sizes.chartLine}
            strokeLinecap="round"
          />
          <Path
            d={formatPath(extrapolatedPoints, plotWidth)}
            stroke={colors.accent}
            strokeWidth={sizes.chartLine}
            strokeDasharray={DASH_PATTERN}
          />
          <Circle
            cx={operatingPoint.x * plotWidth}
            cy={(1 - operatingPoint.y) * PLOT_HEIGHT}
            r={sizes.dot / 2 + sizes.chartLine}
            fill={colors.thumb}
            stroke={colors.surface}
            strokeWidth={sizes.chartLine}
          />
        </G>
      </Svg>
    </View>
  );
}

interface AxisGridProps {
  axis: keyof PlotPoint;
  min: number;
  max: number;
  plotWidth: number;
}

const AxisGrid = memo(function AxisGrid({ axis, min, max, plotWidth }: AxisGridProps): ReactElement {
  const decades = getDecades({ min, max });
  const minorValues = decades
    .slice(0, -1)
    .flatMap((decade) => MINOR_GRID_MULTIPLES.map((multiple) => multiple * decade));

  function formatLines(values: readonly number[]): string {
    return values.map((value) => formatGridLine(axis, getScaleFraction({ min, max }, value), plotWidth)).join('');
  }

  return (
    <>
      <Path d={formatLines(minorValues)} stroke={colors.divider} />
      <Path d={formatLines(decades)} stroke={colors.borderStrong} />
      {decades.map((decade) => {
        const fraction = getScaleFraction({ min, max }, decade);
        return (
          <SvgText
            key={decade}
            {...LABEL_FONT}
            x={axis === 'x' ? fraction * plotWidth : -spacing.xs}
            y={axis === 'x' ? PLOT_HEIGHT + spacing.lg : (1 - fraction) * PLOT_HEIGHT + spacing.xs}
            textAnchor={axis === 'x' ? 'middle' : 'end'}
            fill={colors.textTertiary}
          >
            {Math.round(decade) >= 1000 ? `${formatNumber(decade / 1000)}k` : formatNumber(decade)}
          </SvgText>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  chart: { height: sizes.chartHeight, alignItems: 'center', justifyContent: 'center', marginHorizontal: -spacing.sm },
});
