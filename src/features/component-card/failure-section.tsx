import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import type { FailureMode } from '@/features/catalog/catalog-schema';

import { OutlinedCard } from './outlined-card';

function FailureDetail({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.detail}>
      <Text variant="caption" color={colors.textTertiary} style={styles.label}>
        {label}
      </Text>
      <Text color={colors.textSecondary} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function FailureSection({ failureModes }: { failureModes: readonly FailureMode[] }): ReactElement {
  return (
    <>
      <SectionHeading title="Failure modes" />
      {failureModes.map(({ name, cause, symptom, consequence }) => (
        <OutlinedCard key={name}>
          <Text variant="bodySemibold">{name}</Text>
          <FailureDetail label="Cause" text={cause} />
          <FailureDetail label="Signs" text={symptom} />
          <FailureDetail label="Result" text={consequence} />
        </OutlinedCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  label: { minWidth: '15%' },
  // At large text sizes the label outgrows its column, and the text wraps below it.
  text: { flexGrow: 1, flexBasis: '79%' },
});
