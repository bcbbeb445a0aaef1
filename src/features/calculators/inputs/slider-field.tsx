import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { colors, sizes, spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import { formatNumber } from '@/utils/format-number';

import { formatCustomaryQuantity, formatQuantity } from '../units';
import type { FieldProps } from './field-props';
import { NumberReadout } from './number-readout';
import { Slider } from './slider';
import { getAdjacentValue, type StepDirection } from './slider-values';
import { ValueChip } from './value-chip';

export function SliderField(props: FieldProps): ReactElement {
  const { label, unit, min, max, presets, hint } = props.input;
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <View style={styles.header}>
        <View style={[styles.label, { flexBasis: sizes.minFieldLabelWidth * fontScale }]}>
          <Text variant="bodyMedium">{label}</Text>
          <CustomaryValue {...props} />
        </View>
        <View style={styles.stepper}>
          <StepButton {...props} direction={-1} />
          <NumberReadout {...props} />
          <StepButton {...props} direction={1} />
        </View>
      </View>
      <FieldError {...props} />
      <Slider {...props} />
      <View style={styles.rangeRow}>
        <Text variant="monoLabel" color={colors.textTertiary}>
          {formatNumber(min)}
        </Text>
        <Text variant="monoLabel" color={colors.textTertiary}>
          {formatNumber(max)}
        </Text>
      </View>
      {presets && (
        <View role="radiogroup" aria-label={`Common values of ${label}`} style={styles.presets}>
          {presets.map((value) => (
            <ValueChip key={value} {...props} value={value} label={formatQuantity(value, unit)} />
          ))}
        </View>
      )}
      {hint !== undefined && (
        <Text variant="caption" color={colors.textTertiary} style={styles.message}>
          {hint}
        </Text>
      )}
    </>
  );
}

function StepButton({ form, input, direction }: FieldProps & { direction: StepDirection }): ReactElement {
  const limit = direction > 0 ? input.max : input.min;
  const isAtLimit = useStore(form, (state) => state.fields[input.key].value === limit);
  return (
    <IconButton
      variant="square"
      icon={direction > 0 ? Plus : Minus}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${input.label}`}
      disabled={isAtLimit}
      onPress={() => form.setValue(input, getAdjacentValue(input, form.getState().fields[input.key].value, direction))}
    />
  );
}

function FieldError({ form, input }: FieldProps): ReactElement | null {
  const error = useStore(form, (state) => state.fields[input.key].error);
  useAnnouncement(error);
  if (error === undefined) return null;
  return (
    <Text role="alert" variant="caption" color={colors.danger} style={styles.message}>
      {error}
    </Text>
  );
}

function CustomaryValue({ form, input }: FieldProps): ReactElement | null {
  const text = useStore(form, ({ fields }) => {
    const { value, error } = fields[input.key];
    return error ? undefined : formatCustomaryQuantity(value, input.unit);
  });
  if (text === undefined) return null;
  return (
    <Text variant="monoTag" color={colors.textTertiary}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  // The label takes nearly all free width beside the stepper, and the stepper all of it once it wraps.
  label: { flexGrow: 1000 },
  stepper: { flexDirection: 'row', flexGrow: 1, maxWidth: '100%', alignItems: 'center', gap: spacing.xs },
  rangeRow: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.xs, pointerEvents: 'none' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
  message: { marginTop: spacing.xs },
});
