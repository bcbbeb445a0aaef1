import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { DISCLAIMER } from '@/features/catalog/disclaimer';

/** A section's closing caveat, followed by the disclaimer. */
export function ReferenceNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color={colors.textTertiary} style={styles.note}>
      {text} {DISCLAIMER}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.md },
});
