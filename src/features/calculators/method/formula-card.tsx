import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { TagChip } from '@/components/tag-chip';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';

import type { CalculatorForm } from '../calculator-form';
import { formatResult, substituteValues } from '../evaluate-calculator';
import { FormulaText } from './formula-text';

export function FormulaCard({ form }: { form: CalculatorForm }): ReactElement {
  const { formulaText, standard, symbols } = form.calculator;
  const [primaryLine, ...otherLines] = formulaText.split('\n');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="caption" color={colors.textTertiary}>
          Formula
        </Text>
        <TagChip label={standard} />
      </View>
      <FormulaText line={primaryLine} />
      <Substitution form={form} />
      {otherLines.map((line) => (
        <FormulaText key={line} line={line} />
      ))}
      <View style={styles.divider}>
        <Divider />
      </View>
      {symbols.map(({ symbol, meaning }) => (
        <View key={symbol} style={styles.symbolRow}>
          <View style={styles.symbol}>
            <FormulaText line={symbol} />
          </View>
          <Text variant="caption" color={colors.textSecondary} style={styles.meaning}>
            {meaning}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function Substitution({ form }: { form: CalculatorForm }): ReactElement | null {
  const { substitutionText, resultKey, resultUnit } = form.calculator;
  const text = useStore(form, ({ evaluation }) => {
    if (substitutionText === undefined || !evaluation.isValid) return undefined;
    return `= ${substituteValues(substitutionText, evaluation)}\n= ${formatResult(evaluation, { key: resultKey, unit: resultUnit })}`;
  });
  if (text === undefined) return null;
  return (
    <Text variant="monoCaption" color={colors.selection}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  divider: { paddingVertical: spacing.xs },
  symbolRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  symbol: { minWidth: '20%' },
  meaning: { flex: 1, paddingTop: spacing.xs / 2 },
});
