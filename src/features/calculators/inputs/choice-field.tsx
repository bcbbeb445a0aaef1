import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';

import type { FieldProps } from './field-props';
import { ValueChip } from './value-chip';

export function ChoiceField(props: FieldProps): ReactElement {
  const { key, label, choices = [] } = props.input;
  const hint = useStore(props.form, ({ fields }) => choices.find((choice) => choice.value === fields[key].value)?.hint);
  return (
    <>
      <Text variant="bodyMedium">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => (
          <ValueChip key={choice.value} {...props} value={choice.value} label={choice.label} />
        ))}
      </View>
      {hint !== undefined && (
        <Text variant="caption" color={colors.textTertiary}>
          {hint}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingTop: spacing.xs },
});
