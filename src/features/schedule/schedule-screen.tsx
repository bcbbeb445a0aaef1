import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { useRetainedState } from '@/components/navigation/suspended-stack';
import { NoMatches } from '@/components/no-matches';
import { ResultList } from '@/components/result-list';
import { SearchField } from '@/components/search-field';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, sizes, spacing } from '@/components/theme';
import { useMatchCountAnnouncement } from '@/components/use-announcement';
import { getCategory } from '@/features/catalog/categories';

import { CategoryFilter } from './category-filter';
import { findScheduleRows } from './find-schedule-rows';
import { ScheduleHeader, ScheduleRow } from './schedule-row';

export function ScheduleScreen(): ReactElement {
  const { isShort } = useBreakpoints();
  const [query, setQuery] = useRetainedState('query', '');
  const [categoryId, setCategoryId] = useRetainedState<string | undefined>('categoryId', undefined);
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(() => findScheduleRows(deferredQuery, categoryId), [deferredQuery, categoryId]);
  useMatchCountAnnouncement(deferredQuery, rows.length);

  const rowCount = (
    <Text
      aria-label={`Rows: ${rows.length}`}
      variant="monoCaption"
      color={colors.textTertiary}
      maxFontSizeMultiplier={maxBarFontScale}
      style={styles.rowCount}
    >
      {rows.length}
    </Text>
  );

  const noMatches =
    categoryId === undefined ? (
      <NoMatches message="Try a tag such as 52-L1, or a name such as arrester." onReset={() => setQuery('')} />
    ) : (
      <NoMatches
        message={`Nothing in ${getCategory(categoryId).name} has that tag or name.`}
        resetLabel="Search all categories"
        onReset={() => setCategoryId(undefined)}
      />
    );

  return (
    <StackScreen title="Equipment schedule" action={rowCount}>
      <View style={styles.controls}>
        <View style={[styles.filters, isShort && styles.shortFilters]}>
          <View style={isShort ? styles.shortField : styles.padded}>
            <SearchField label="Search by tag or name" value={query} onChangeText={setQuery} />
          </View>
          <View style={isShort && styles.shortCategories}>
            <CategoryFilter categoryId={categoryId} onChange={setCategoryId} />
          </View>
        </View>
        <View style={styles.padded}>{rows.length > 0 && <ScheduleHeader />}</View>
      </View>
      {rows.length === 0 ? (
        noMatches
      ) : (
        <ResultList
          isWide
          data={rows}
          keyExtractor={({ tag }) => tag}
          renderItem={({ item }) => <ScheduleRow device={item} />}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  rowCount: { paddingRight: spacing.sm },
  controls: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center', gap: spacing.sm },
  filters: { gap: spacing.xs },
  shortFilters: { flexDirection: 'row', alignItems: 'center' },
  shortField: { flex: 2, paddingLeft: spacing.screen },
  shortCategories: { flex: 3 },
  padded: { paddingHorizontal: spacing.screen },
});
