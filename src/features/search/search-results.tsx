import { memo, useMemo, type ReactElement } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { NoMatches } from '@/components/no-matches';
import { useMatchCountAnnouncement } from '@/components/use-announcement';

import { IncrementalGrid } from './incremental-grid';
import { COLLAPSED_ROW_COUNT, ResultSection } from './result-section';
import { searchAll } from './search-all';

interface SearchResultsProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export const SearchResults = memo(function SearchResults({ query, onChangeQuery }: SearchResultsProps): ReactElement {
  const groups = useMemo(() => searchAll(query), [query]);
  const matchCount = groups.reduce((count, { results }) => count + results.length, 0);
  useMatchCountAnnouncement(query, matchCount);
  const hasColumns = useBreakpoints().isWide && groups.length > 1;

  if (groups.length === 0) {
    return (
      <NoMatches
        message="Check the spelling, or try a tag, a device number or an abbreviation."
        resetLabel="Show examples"
        onReset={() => onChangeQuery('')}
      />
    );
  }

  // One full group covers a phone down to its keyboard.
  const initialRowCount = hasColumns || groups[0].results.length >= COLLAPSED_ROW_COUNT ? 1 : 2;

  return (
    <IncrementalGrid contentKey={query} columnCount={hasColumns ? 2 : 1} initialRowCount={initialRowCount}>
      {groups.map((group, index) => (
        // With index keys, here and on the rows, a keystroke updates the native views instead of replacing them.
        <ResultSection key={index} group={group} />
      ))}
    </IncrementalGrid>
  );
});
