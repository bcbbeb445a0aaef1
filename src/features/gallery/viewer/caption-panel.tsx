import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ScrollContent } from '@/components/scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { TitleBlock } from '@/components/title-block';
import { ComponentLink } from '@/features/catalog/component-link';
import { getCardHref } from '@/features/catalog/get-card-href';

import type { Illustration, Part } from '../illustration-schema';

function PartRow({ label, description, componentId }: Part): ReactElement {
  return componentId ? (
    <ListRow
      role="link"
      title={label}
      subtitle={description}
      subtitleLineCount={0}
      onPress={() => router.navigate(getCardHref(componentId))}
    />
  ) : (
    <TitleBlock accessible title={label} subtitle={description} style={styles.staticRow} />
  );
}

export function CaptionPanel({
  illustration,
  hasTitle,
}: {
  illustration: Illustration;
  hasTitle: boolean;
}): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {hasTitle && (
        <Text role="heading" variant="heading">
          {illustration.title}
        </Text>
      )}
      <Text color={colors.textSecondary}>{illustration.caption}</Text>
      <ComponentLink componentId={illustration.componentId} />
      <SectionHeading title="Labeled parts" />
      <ListGroup>
        {illustration.parts.map((part) => (
          <PartRow key={part.label} {...part} />
        ))}
      </ListGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  staticRow: { paddingVertical: spacing.md },
});
