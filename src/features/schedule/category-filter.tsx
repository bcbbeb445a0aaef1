import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { FilterChip } from '@/components/filter-chip';
import { spacing } from '@/components/theme';
import { categories } from '@/features/catalog/categories';
import { getCategoryColor } from '@/features/catalog/get-category-color';

interface CategoryFilterProps {
  /** Undefined selects every category. */
  categoryId: string | undefined;
  onChange: (categoryId: string | undefined) => void;
}

/** One scrolling row on a phone. A tablet has the height to wrap the chips, so that all are in view. */
export const CategoryFilter = memo(function CategoryFilter({
  categoryId,
  onChange,
}: CategoryFilterProps): ReactElement {
  const { isTablet } = useBreakpoints();
  return (
    <ScrollView
      horizontal={!isTablet}
      scrollEnabled={!isTablet}
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.chips, isTablet && styles.wrappedChips]}
    >
      <FilterChip label="All" isSelected={categoryId === undefined} onPress={() => onChange(undefined)} />
      {categories.map(({ id, name }) => (
        <FilterChip
          key={id}
          label={name}
          dotColor={getCategoryColor(id)}
          isSelected={id === categoryId}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm, paddingHorizontal: spacing.screen },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap' },
});
