import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FilterChip } from '@/components/filter-chip';

import type { FieldProps } from './field-props';

/** Sets an input to one choice or preset. */
export function ValueChip({ form, input, value, label }: FieldProps & { value: number; label: string }): ReactElement {
  const isSelected = useStore(form, ({ fields }) => fields[input.key].value === value && !fields[input.key].error);
  return <FilterChip label={label} isSelected={isSelected} onPress={() => form.setValue(input, value)} />;
}
