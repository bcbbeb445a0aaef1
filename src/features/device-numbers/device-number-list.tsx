import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoMatches } from '@/components/no-matches';
import { ResultList } from '@/components/result-list';
import { SearchField } from '@/components/search-field';
import { sizes, spacing } from '@/components/theme';
import { useMatchCountAnnouncement } from '@/components/use-announcement';
import { DisclaimerNote } from '@/features/catalog/disclaimer-note';

import { DeviceNumberRow } from './device-number-row';
import { searchDeviceNumbers } from './device-numbers';

interface DeviceNumberListProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function DeviceNumberList({ query, onChangeQuery }: DeviceNumberListProps): ReactElement {
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchDeviceNumbers(deferredQuery).map(({ item }) => item), [deferredQuery]);
  useMatchCountAnnouncement(deferredQuery, results.length);

  return (
    <View style={styles.pane}>
      <View style={styles.field}>
        <SearchField label="Search by number or name" value={query} onChangeText={onChangeQuery} />
      </View>
      {results.length === 0 ? (
        <NoMatches message="Try a number such as 87, or a word such as lockout." onReset={() => onChangeQuery('')} />
      ) : (
        <ResultList
          role="list"
          data={results}
          keyExtractor={({ number }) => number}
          renderItem={({ item }) => <DeviceNumberRow {...item} />}
          ListFooterComponent={
            <DisclaimerNote
              caveat="Suffixes vary between utilities, so check the drawing’s legend."
              style={styles.disclaimer}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  field: {
    width: '100%',
    maxWidth: sizes.maxTextWidth,
    alignSelf: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  disclaimer: { marginTop: spacing.md },
});
