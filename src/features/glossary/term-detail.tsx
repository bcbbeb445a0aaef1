import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { Card } from '@/components/card';
import { ScrollContent } from '@/components/scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, hues, spacing } from '@/components/theme';
import { ComponentPicture } from '@/features/catalog/component-picture';
import { ComponentList } from '@/features/catalog/component-row';
import { joinTags } from '@/features/station/join-tags';

import type { GlossaryTerm } from './glossary-schema';
import { getTermComponents } from './glossary-terms';
import { TermLinks } from './term-links';

export function TermDetail({ term }: { term: GlossaryTerm }): ReactElement {
  const { isTablet } = useBreakpoints();
  const componentIds = getTermComponents(term.id).map(({ id }) => id);
  return (
    <ScrollContent>
      {isTablet && <ComponentPicture componentId={componentIds[0]} />}
      <Text role="heading" variant="title">
        {term.term}
      </Text>
      <Text variant={isTablet ? 'largeBody' : 'body'}>{term.definition}</Text>
      <Card style={styles.example}>
        <Text variant="captionMedium" color={hues.blue}>
          At Cedar Ridge
        </Text>
        <Text color={colors.textSecondary}>{joinTags(term.example)}</Text>
      </Card>
      <SectionHeading title="Related components" />
      <ComponentList componentIds={componentIds} />
      <SectionHeading title="See also" />
      <TermLinks termIds={term.relatedIds} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  example: { gap: spacing.xs, marginTop: spacing.xs },
});
