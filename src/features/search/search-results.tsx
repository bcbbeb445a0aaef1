import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { NoMatches } from '@/components/no-matches';
import { ResultList } from '@/components/result-list';
import { spacing } from '@/components/theme';
import { useMatchCountAnnouncement } from '@/components/use-announcement';

import { ResultSection } from './result-section';
import { searchAll, type ResultGroup } from './search-all';

/** Enough to fill a screen. The list renders the other groups in later frames. */
const INITIAL_GROUP_ROW_COUNT = 2;

interface SearchResultsProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export const SearchResults = memo(function SearchResults({ query, onChangeQuery }: SearchResultsProps): ReactElement {
  const groups = useMemo(() => searchAll(query), [query]);
  useMatchCountAnnouncement(query, groups.flatMap(({ results }) => results).length);
  // Groups are compared by identity, so a new query starts collapsed.
  const [expandedGroups, setExpandedGroups] = useState<ResultGroup[]>([]);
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

  return (
    <ResultList
      key={columnCount}
      isWide={hasColumns}
      numColumns={columnCount}
      columnWrapperStyle={hasColumns ? styles.columns : undefined}
      initialNumToRender={INITIAL_GROUP_ROW_COUNT}
      ItemSeparatorComponent={null}
      data={groups}
      extraData={expandedGroups}
      keyExtractor={({ title }) => title}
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
