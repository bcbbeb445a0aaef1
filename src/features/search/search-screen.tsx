import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { useRetainedState } from '@/components/navigation/suspended-stack';
import { useGoBack } from '@/components/navigation/use-go-back';
import { ScreenFrame } from '@/components/screen-frame';
import { SearchField } from '@/components/search-field';
import { sizes, spacing } from '@/components/theme';

import { buildSearchIndexes } from './search-all';
import { SearchExamples } from './search-examples';
import { SearchResults } from './search-results';

/** The field takes the place of a title, which leaves room for results above a landscape keyboard. */
export function SearchScreen(): ReactElement {
  const goBack = useGoBack();
  const [query, setQuery] = useRetainedState('query', '');
  const deferredQuery = useDeferredValue(query.trim());
  // This runs while the keyboard opens, so that the first keystroke does not wait for it.
  useEffect(() => buildSearchIndexes(), []);

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label="Go back" onPress={goBack} />
        <View style={styles.field}>
          <SearchField
            autoFocus
            label="Search"
            placeholder="Name, tag or standard"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      </View>
      {deferredQuery === '' ? (
        <SearchExamples onSelectQuery={setQuery} />
      ) : (
        <SearchResults query={deferredQuery} onChangeQuery={setQuery} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.screen,
  },
  field: { flex: 1 },
});
