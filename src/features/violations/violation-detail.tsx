import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ScrollContent } from '@/components/scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { ComponentList } from '@/features/catalog/component-row';
import { DisclaimerNote } from '@/features/catalog/disclaimer-note';
import { getStandardByCitation } from '@/features/catalog/standards';

import { type Practice, PRACTICES } from './practices';
import { ViolationDrawing } from './violation-drawing';
import type { Violation } from './violation-schema';

const BASIS_LABELS: Record<Violation['basis'], string> = {
  mandatory: 'Mandatory where it applies',
  consensus: 'Industry guide, binding only where adopted',
};

function PracticeFigure({ violationId, practice }: { violationId: string; practice: Practice }): ReactElement {
  const { label, color, icon } = PRACTICES[practice];
  return (
    <Card style={styles.figure}>
      <View style={styles.figureLabel}>
        <Icon icon={icon} size="sm" color={color} />
        <Text variant="captionMedium" color={color}>
          {label}
        </Text>
      </View>
      <ViolationDrawing violationId={violationId} practice={practice} />
    </Card>
  );
}

function ReferenceCard({ violation: { ref, clause, basis, requirement } }: { violation: Violation }): ReactElement {
  return (
    <Card style={styles.reference}>
      <View>
        <Text variant="mono">{ref}</Text>
        <Text variant="caption" color={colors.textTertiary}>
          {getStandardByCitation(ref).title}
        </Text>
      </View>
      <Text color={colors.textSecondary}>
        {clause !== undefined && <Text variant="bodyMedium">{`${clause}. `}</Text>}
        {requirement}
      </Text>
      <Text variant="captionMedium" color={colors.textTertiary}>
        {BASIS_LABELS[basis]}
      </Text>
    </Card>
  );
}

export function ViolationDetail({ violation }: { violation: Violation }): ReactElement {
  return (
    <ScrollContent>
      <Text role="heading" variant="title">
        {violation.title}
      </Text>
      <View aria-hidden style={styles.figures}>
        <PracticeFigure violationId={violation.id} practice="wrong" />
        <PracticeFigure violationId={violation.id} practice="right" />
      </View>
      <Callout tone="danger" icon={PRACTICES.wrong.icon} title="Issue" message={violation.issue} />
      <Callout tone="warning" title="Risk" message={violation.risk} />
      <Callout tone="success" title="Correct practice" message={violation.correctPractice} />
      <SectionHeading title="Reference" />
      <ReferenceCard violation={violation} />
      <SectionHeading title="Related component" />
      <ComponentList componentIds={[violation.componentId]} />
      <DisclaimerNote />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.md },
  figure: { flex: 1, gap: spacing.sm, padding: spacing.md },
  figureLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reference: { gap: spacing.sm },
});
