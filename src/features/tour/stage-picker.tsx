import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/filter-chip';
import { SectionHeading } from '@/components/section-heading';
import { spacing } from '@/components/theme';

import { tourStages } from './tour-stages';

interface StagePickerProps {
  stageIndex: number;
  hasHeading?: boolean;
  onSelect: (stageIndex: number) => void;
}

/** Jumps to any stage. */
export function StagePicker({ stageIndex, hasHeading, onSelect }: StagePickerProps): ReactElement {
  return (
    <View style={styles.section}>
      {hasHeading && <SectionHeading title="All stages" />}
      <View role="radiogroup" aria-label="Stage" style={styles.chips}>
        {tourStages.map(({ id, order, shortTitle }, index) => (
          <FilterChip
            key={id}
            label={`${order}. ${shortTitle}`}
            isSelected={index === stageIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
