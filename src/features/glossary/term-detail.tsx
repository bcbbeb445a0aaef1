import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { ScrollContent } from '@/components/scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, hues, spacing } from '@/components/theme';
import { ComponentList } from '@/features/catalog/component-row';

import type { GlossaryTerm } from './glossary-schema';
import { getTermComponents } from './glossary-terms';
import { TermLinks } from './term-links';

export function TermDetail({ term }: { term: GlossaryTerm }): ReactElement {
  return (
    <ScrollContent>
      <Text role="heading" variant="title">
        {term.term}
      </Text>
      <Text>{term.definition}</Text>
      <Card style={styles.example}>
        <Text variant="captionMedium" color={hues.blue}>
          At Cedar Ridge
        </Text>
        <Text color={colors.textSecondary}>{term.example}</Text>
      </Card>
      <SectionHeading title="Related components" />
      <ComponentList componentIds={getTermComponents(term.id).map(({ id }) => id)} />
      <SectionHeading title="See also" />
      <TermLinks termIds={term.relatedIds} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  example: { gap: spacing.xs, marginTop: spacing.xs },
});
