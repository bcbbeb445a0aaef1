import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { RetainedScrollContent } from '@/components/navigation/retained-scroll-content';
import { useRetainedState } from '@/components/navigation/suspended-stack';
import { NoMatches } from '@/components/no-matches';
import { SearchField } from '@/components/search-field';
import { SplitLayout } from '@/components/split-layout';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { hues, spacing } from '@/components/theme';
import { useMatchCountAnnouncement } from '@/components/use-announcement';
import { useListSelection } from '@/components/use-list-selection';
import { BookmarkButton } from '@/features/bookmarks/bookmark-button';
import { groupBy } from '@/utils/group-by';

import type { GlossaryTerm } from './glossary-schema';
import { getTermHref, getTermSummary, glossaryTerms } from './glossary-terms';
import { searchTerms } from './search-terms';
import { TermDetail } from './term-detail';

const termsByLetter = groupBy(glossaryTerms, ({ term }) => term[0]);

export function GlossaryScreen(): ReactElement {
  const { isWide } = useBreakpoints();
  const [query, setQuery] = useRetainedState('query', '');
  const matchingTerms = searchTerms(query).map(({ item }) => item);
  useMatchCountAnnouncement(query, matchingTerms.length);
  const { selectedItem: selectedTerm, getRowProps } = useListSelection(matchingTerms, getTermHref);

  function renderTerms(terms: readonly GlossaryTerm[]): ReactElement {
    return (
      <ListGroup>
        {terms.map((term) => (
          <ListRow key={term.id} title={term.term} subtitle={getTermSummary(term)} {...getRowProps(term)} />
        ))}
      </ListGroup>
    );
  }

  function renderLetterSection([letter, terms]: [string, GlossaryTerm[]]): ReactElement {
    return (
      <Fragment key={letter}>
        <Text role="heading" variant="heading" color={hues.blue} style={styles.letter}>
          {letter}
        </Text>
        {renderTerms(terms)}
      </Fragment>
    );
  }

  const noMatches = (
    <NoMatches message="Check the spelling, or try an abbreviation such as BIL." onReset={() => setQuery('')} />
  );

  return (
    <StackScreen
      title="Glossary"
      action={isWide && selectedTerm && <BookmarkButton targetType="term" targetId={selectedTerm.id} isIconOnly />}
    >
      <SplitLayout
        list={
          <>
            <View style={styles.search}>
              <SearchField label="Search terms" value={query} onChangeText={setQuery} />
            </View>
            {matchingTerms.length === 0 ? (
              !isWide && noMatches
            ) : (
              // The key returns the list to its top when the query changes.
              <RetainedScrollContent key={query} name={`terms/${query}`} keyboardDismissMode="on-drag">
                {query.trim() === '' ? [...termsByLetter].map(renderLetterSection) : renderTerms(matchingTerms)}
              </RetainedScrollContent>
            )}
          </>
        }
        detail={selectedTerm ? <TermDetail key={selectedTerm.id} term={selectedTerm} /> : noMatches}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
  letter: { marginBottom: -spacing.xs, paddingHorizontal: spacing.lg },
});
