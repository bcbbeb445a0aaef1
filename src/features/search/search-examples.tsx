import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ScrollContent } from '@/components/scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';

import exampleGroups from './content/examples.json';

export function SearchExamples({ onSelectQuery }: { onSelectQuery: (query: string) => void }): ReactElement {
  return (
    <ScrollContent>
      <Text color={colors.textSecondary}>Find any card, device, term, calculator or violation. For example:</Text>
      {exampleGroups.map(({ title, queries }) => (
        <View key={title} style={styles.group}>
          <SectionHeading title={title} />
          <View style={styles.queries}>
            {queries.map((query) => (
              <Button key={query} label={query} onPress={() => onSelectQuery(query)} />
            ))}
          </View>
        </View>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  queries: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
