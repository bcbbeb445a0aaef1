import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import type { CatalogComponent } from '@/features/catalog/catalog-schema';
import { ComponentRow } from '@/features/catalog/component-row';
import { DISCLAIMER } from '@/features/catalog/disclaimer';
import { TermLink } from '@/features/glossary/term-link';

interface CardFooterProps {
  component: CatalogComponent;
  onOpenComponent: (componentId: string) => void;
}

/** Where to read on, and the disclaimer. */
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
      <View style={styles.terms}>
        {component.glossaryIds.map((termId) => (
          <TermLink key={termId} termId={termId} />
        ))}
      </View>
      <Text variant="caption" color={colors.textTertiary} style={styles.disclaimer}>
        {DISCLAIMER}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
  row: { paddingBottom: 0 },
  terms: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  disclaimer: { paddingTop: spacing.md },
});
