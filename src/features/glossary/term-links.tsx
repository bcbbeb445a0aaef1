import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { spacing } from '@/components/theme';

import { getTerm, getTermHref } from './glossary-terms';

export function TermLinks({ termIds }: { termIds: readonly string[] }): ReactElement {
  return (
    <View style={styles.links}>
      {termIds.map(getTerm).map((term) => (
        <Button key={term.id} label={term.term} icon={BookA} onPress={() => router.navigate(getTermHref(term))} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
