import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Grid } from '@/components/grid';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { colors, sizes, spacing } from '@/components/theme';

import exampleGroups from './content/examples.json';

export function SearchExamples({ onSelectQuery }: { onSelectQuery: (query: string) => void }): ReactElement {
  const { isWide } = useBreakpoints();
  return (
    <ScrollContent isWide>
      <Text color={colors.textSecondary}>Find any card, device, term, calculator or violation. For example:</Text>
      <Grid columnCount={isWide ? 2 : 1} columnGap={spacing.md} style={styles.grid}>
        {exampleGroups.map(({ title, queries }) => (
          <Card key={title} style={styles.group}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <View style={styles.queries}>
              {queries.map((query) => (
                <Button key={query} label={query} onPress={() => onSelectQuery(query)} style={styles.query} />
              ))}
            </View>
          </Card>
        ))}
      </Grid>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  group: { flexGrow: 1, gap: spacing.md },
  query: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.md },
  queries: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
