import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { NoMatches } from '@/components/no-matches';
import { ResultList } from '@/components/result-list';
import { spacing } from '@/components/theme';
import { useMatchCountAnnouncement } from '@/components/use-announcement';

import { COLLAPSED_ROW_COUNT, ResultSection } from './result-section';
import { searchAll, type ResultGroup } from './search-all';

/** In screen heights. A keystroke renders only the groups in view, and scrolling renders the rest. */
const RENDER_WINDOW_SIZES = { typing: 1, scrolling: 11 };

interface SearchResultsProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export const SearchResults = memo(function SearchResults({ query, onChangeQuery }: SearchResultsProps): ReactElement {
  const groups = useMemo(() => searchAll(query), [query]);
  useMatchCountAnnouncement(
    query,
    groups.reduce((count, { results }) => count + results.length, 0),
  );
  // Groups are compared by identity, so a new query starts collapsed and unscrolled.
  const [expandedGroups, setExpandedGroups] = useState<ResultGroup[]>([]);
  const [scrolledGroups, setScrolledGroups] = useState<ResultGroup[]>();
  const hasColumns = useBreakpoints().isWide && groups.length > 1;
  const columnCount = hasColumns ? 2 : 1;

  if (groups.length === 0) {
    return (
      <NoMatches
        message="Check the spelling, or try a tag, a device number or an abbreviation."
        resetLabel="Show examples"
        onReset={() => onChangeQuery('')}
      />
    );
  }

  // One full group covers a phone down to its keyboard. The list adds groups in later frames while it has room.
  const initialRowCount = hasColumns || groups[0].results.length >= COLLAPSED_ROW_COUNT ? 1 : 2;

  return (
    <ResultList
      key={columnCount}
      isWide={hasColumns}
      numColumns={columnCount}
      columnWrapperStyle={hasColumns ? styles.columns : undefined}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={1}
      windowSize={RENDER_WINDOW_SIZES[scrolledGroups === groups ? 'scrolling' : 'typing']}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.contentOffset.y > 0) setScrolledGroups(groups);
      }}
      ItemSeparatorComponent={null}
      data={groups}
      extraData={expandedGroups}
      // With index keys, here and on the rows, a keystroke updates the native views instead of replacing them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: group }) => (
        <View style={hasColumns && styles.column}>
          <ResultSection
            group={group}
            isExpanded={expandedGroups.includes(group)}
            onExpand={() => setExpandedGroups([...expandedGroups, group])}
          />
        </View>
      )}
    />
  );
});

const styles = StyleSheet.create({
  columns: { marginHorizontal: -spacing.sm },
  column: { width: '50%', paddingHorizontal: spacing.sm },
});
