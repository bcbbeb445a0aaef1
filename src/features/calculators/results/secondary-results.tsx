import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/list-group';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';

import type { CalculatorForm } from '../calculator-form';
import type { Quantity } from '../calculator-schema';
import { formatCustomaryResult, formatResult } from '../evaluate-calculator';

export function SecondaryResults({ form }: { form: CalculatorForm }): ReactElement {
  return (
    <ListGroup>
      {form.calculator.secondaryResults.map((quantity) => (
        <View key={quantity.key} accessible style={styles.row}>
          <Text color={colors.textSecondary} style={styles.label}>
            {quantity.label}
          </Text>
          <View style={styles.values}>
            <ResultValue form={form} quantity={quantity} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

function ResultValue({ form, quantity }: { form: CalculatorForm; quantity: Quantity }): ReactElement {
  const text = useStore(form, ({ evaluation }) => formatResult(evaluation, quantity));
  const customaryText = useStore(form, ({ evaluation }) => formatCustomaryResult(evaluation, quantity));
  return (
    <>
      <Text variant="mono">{text}</Text>
      {customaryText !== undefined && (
        <Text variant="monoTag" color={colors.textTertiary}>
          {customaryText}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flexGrow: 1, flexBasis: '50%' },
  values: { alignItems: 'flex-end', marginLeft: 'auto' },
});
