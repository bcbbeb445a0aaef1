import Calculator from 'lucide-react-native/icons/calculator';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/link-button';
import { RetainedScrollContent } from '@/components/navigation/retained-scroll-content';
import { TagChip } from '@/components/tag-chip';
import { Text } from '@/components/text';
import { colors, hues, sizes, spacing } from '@/components/theme';
import { getCalculator, getCalculatorHref } from '@/features/calculators/calculators';
import { ComponentLink } from '@/features/catalog/component-link';
import { DisclaimerNote } from '@/features/catalog/disclaimer-note';
import { IllustrationFigure } from '@/features/gallery/illustration-figure';

import type { GroundingTopic } from './device-number-schema';
import { groundingTopics } from './grounding-topics';

function TopicSection({ title, text, steps, citation, componentId, calculatorId }: GroundingTopic): ReactElement {
  return (
    <View style={styles.topic}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <TagChip label={citation} isSelected={false} />
      </View>
      <Text color={colors.textSecondary}>{text}</Text>
      {steps?.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="mono" color={hues.green}>
            {index + 1}
          </Text>
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
      {componentId !== undefined && <ComponentLink componentId={componentId} />}
      {calculatorId !== undefined && (
        <LinkButton
          label={getCalculator(calculatorId).title}
          icon={Calculator}
          href={getCalculatorHref(calculatorId)}
        />
      )}
    </View>
  );
}

export const GroundingSection = memo(function GroundingSection({ hasTitle }: { hasTitle?: boolean }): ReactElement {
  return (
    <RetainedScrollContent name="grounding">
      {hasTitle && (
        <Text role="heading" variant="title">
          Grounding
        </Text>
      )}
      <View style={styles.figure}>
        <IllustrationFigure illustrationId="step-touch-voltage" />
      </View>
      <Text variant="caption" color={colors.textTertiary}>
        Bonded metal rises to the grid’s voltage. The surface sags between the buried conductors and falls away beyond
        the last one. Each person bridges the gap marked below them.
      </Text>
      {groundingTopics.map((topic) => (
        <TopicSection key={topic.title} {...topic} />
      ))}
      <DisclaimerNote caveat="Follow your employer’s grounding procedure." style={styles.disclaimer} />
    </RetainedScrollContent>
  );
});

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: sizes.maxDialogWidth, alignSelf: 'center' },
  topic: { gap: spacing.sm, paddingTop: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  step: { flexDirection: 'row', gap: spacing.md },
  stepText: { flex: 1 },
  disclaimer: { marginTop: spacing.md },
});
