import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { StatusBadge } from '@/components/status-badge';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, spacing, typography } from '@/components/theme';
import { useDebouncedAnnouncement } from '@/components/use-announcement';

import { findBandQuantity } from '../bands';
import type { CalculatorForm } from '../calculator-form';
import { formatCustomaryResult, formatResult, substituteValues } from '../evaluate-calculator';
import { formatUnitSuffix } from '../units';
import { BAND_APPEARANCES } from './band-appearances';
import { BandGauge } from './band-gauge';

const MIN_REGULAR_WINDOW_SIDE = 375;
/** A longer result is set smaller, so that the badge stays beside it. */
const MAX_DISPLAY_CHARACTER_COUNT = 6;
const INVALID_APPEARANCE = { label: 'Input out of valid range', tone: 'neutral' } as const;

interface ResultProps {
  form: CalculatorForm;
}

/** Each part subscribes to the text that it shows, so a slider move renders only the parts that change. */
export function ResultCard({ form }: ResultProps): ReactElement {
  return (
    <Card role="region" aria-label="Result" style={styles.card}>
      <View>
        <ResultLabel form={form} />
        <View style={styles.row}>
          <PrimaryValue form={form} />
          <BandBadge form={form} />
        </View>
      </View>
      <BandValue form={form} />
      <BandGauge form={form} />
      <Interpretation form={form} />
      <ResultAnnouncement form={form} />
    </Card>
  );
}

/** On a small phone or at a large system text size, smaller variants leave room for the inputs. */
function useIsCompact(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return Math.min(width, height) < MIN_REGULAR_WINDOW_SIDE || fontScale > maxBarFontScale;
}

function ResultLabel({ form }: ResultProps): ReactElement {
  const { resultKey, resultLabel, resultUnit } = form.calculator;
  const customaryText = useStore(form, ({ evaluation }) =>
    formatCustomaryResult(evaluation, { key: resultKey, unit: resultUnit }),
  );
  return (
    <Text variant="captionMedium" color={colors.textSecondary}>
      {customaryText ? `${resultLabel} · ${customaryText}` : resultLabel}
    </Text>
  );
}

function PrimaryValue({ form }: ResultProps): ReactElement {
  const { resultKey, resultUnit } = form.calculator;
  const text = useStore(form, ({ evaluation }) => formatResult(evaluation, { key: resultKey, unit: '' }));
  const isValid = useStore(form, ({ evaluation }) => evaluation.isValid);
  const isCompact = useIsCompact();
  const variant = isCompact ? 'monoLargeTitle' : 'monoDisplay';
  return (
    <Text
      variant={text.length > MAX_DISPLAY_CHARACTER_COUNT ? 'monoLargeTitle' : variant}
      maxFontSizeMultiplier={maxBarFontScale}
      style={[styles.shrinkable, { lineHeight: typography[variant].lineHeight }]}
    >
      {text}
      {isValid && (
        <Text variant="heading" color={colors.textSecondary} style={styles.unit}>
          {formatUnitSuffix(resultUnit)}
        </Text>
      )}
    </Text>
  );
}

function BandBadge({ form }: ResultProps): ReactElement {
  const appearance = useStore(form, ({ evaluation }) =>
    evaluation.isValid ? BAND_APPEARANCES[evaluation.band.level] : INVALID_APPEARANCE,
  );
  return (
    <View style={styles.shrinkable}>
      <StatusBadge {...appearance} />
    </View>
  );
}

function ResultAnnouncement({ form }: ResultProps): null {
  const { resultKey, resultLabel, resultUnit } = form.calculator;
  const message = useStore(form, ({ evaluation }) => {
    if (!evaluation.isValid) return INVALID_APPEARANCE.label;
    const result = formatResult(evaluation, { key: resultKey, unit: resultUnit });
    return `${resultLabel} ${result}. ${BAND_APPEARANCES[evaluation.band.level].label}.`;
  });
  useDebouncedAnnouncement(message);
  return null;
}

/** Names what the gauge measures, where that is not the primary result. */
function BandValue({ form }: ResultProps): ReactElement | null {
  const quantity = findBandQuantity(form.calculator);
  const text = useStore(form, ({ evaluation }) => quantity && formatResult(evaluation, quantity));
  if (!quantity) return null;
  return (
    <View style={styles.row}>
      <Text variant="caption" color={colors.textTertiary} style={styles.shrinkable}>
        {quantity.label}
      </Text>
      <Text variant="monoCaption">{text}</Text>
    </View>
  );
}

function Interpretation({ form }: ResultProps): ReactElement {
  const text = useStore(form, ({ evaluation }) =>
    evaluation.isValid ? substituteValues(evaluation.band.text, evaluation) : evaluation.reason,
  );
  const warning = useStore(form, ({ evaluation }) => (evaluation.isValid ? evaluation.warning : undefined));
  const isCompact = useIsCompact();
  const variant = isCompact ? 'caption' : 'body';
  return (
    <>
      {/* Two lines are reserved, so that the inputs below do not shift as the text changes. */}
      <Text
        variant={variant}
        color={colors.textSecondary}
        style={[styles.interpretation, { minHeight: 2 * typography[variant].lineHeight }]}
      >
        {text}
      </Text>
      {warning !== undefined && (
        <Text variant="captionMedium" color={colors.warning}>
          {warning}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  interpretation: { marginTop: spacing.xs },
  shrinkable: { flexShrink: 1 },
  // Android applies a nested line height to the whole line, which would clip the number.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});
