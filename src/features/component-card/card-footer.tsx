import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/section-heading';
import { spacing } from '@/components/theme';
import type { CatalogComponent } from '@/features/catalog/catalog-schema';
import { ComponentRow } from '@/features/catalog/component-row';
import { DisclaimerNote } from '@/features/catalog/disclaimer-note';
import { TermLinks } from '@/features/glossary/term-links';

interface CardFooterProps {
  component: CatalogComponent;
  onOpenComponent: (componentId: string) => void;
}

/** The related cards and terms, and the disclaimer. */
export function CardFooter({ component, onOpenComponent }: CardFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <View>
        <SectionHeading title="Related components" />
        {component.relatedIds.map((id) => (
          <ComponentRow key={id} componentId={id} onPress={() => onOpenComponent(id)} style={styles.row} />
        ))}
      </View>
      <SectionHeading title="Glossary terms" />
      <TermLinks termIds={component.glossaryIds} />
      <DisclaimerNote style={styles.disclaimer} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
  row: { paddingBottom: 0 },
  disclaimer: { paddingTop: spacing.md },
});
