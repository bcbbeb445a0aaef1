import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { TitleBlock } from '@/components/title-block';
import { ComponentLink } from '@/features/catalog/component-link';
import { DisclaimerNote } from '@/features/catalog/disclaimer-note';

import type { Calculator } from '../calculator-schema';

/** The basis of a result: band limits, assumptions and standards, then the related component and the disclaimer. */
export function MethodNotes({ calculator }: { calculator: Calculator }): ReactElement {
  const { bandBasis, assumptions, references, componentId } = calculator;
  return (
    <View style={styles.notes}>
      <View style={styles.section}>
        <SectionHeading title="Reading the gauge" />
        <Text color={colors.textSecondary}>{bandBasis}</Text>
      </View>
      <View style={styles.section}>
        <SectionHeading title="Assumptions" />
        {assumptions.map((assumption) => (
          <Text key={assumption} color={colors.textSecondary}>
            {assumption}
          </Text>
        ))}
      </View>
      <View style={styles.section}>
        <SectionHeading title={references.length > 1 ? 'Standards' : 'Standard'} />
        {references.map(({ citation, scope }) => (
          <TitleBlock key={citation} accessible title={citation} titleVariant="monoCaption" subtitle={scope} />
        ))}
      </View>
      <View style={styles.section}>
        <SectionHeading title="Related component" />
        <ComponentLink componentId={componentId} />
      </View>
      <DisclaimerNote style={styles.disclaimer} />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md },
  section: { gap: spacing.sm },
  disclaimer: { paddingTop: spacing.sm },
});
