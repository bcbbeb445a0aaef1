import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { SectionHeading } from '@/components/section-heading';
import { TagChip } from '@/components/tag-chip';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import type { CodeReference } from '@/features/catalog/catalog-schema';
import { formatCitation, getStandard } from '@/features/catalog/standards';

export function CodeSection({ references }: { references: readonly CodeReference[] }): ReactElement {
  return (
    <>
      <SectionHeading title="Code references" />
      {references.map((reference) => (
        <Fragment key={formatCitation(reference)}>
          <View accessible style={styles.reference}>
            <TagChip label={formatCitation(reference)} />
            <Text>{reference.governs}</Text>
            <Text variant="caption" color={colors.textTertiary}>
              {getStandard(reference).title}
            </Text>
          </View>
          <Divider />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  reference: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xs },
});
