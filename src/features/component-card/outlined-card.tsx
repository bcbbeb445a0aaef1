import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { colors, sizes, spacing } from '@/components/theme';

/** A card that stays distinct on the sheet, whose background is the card color. */
export function OutlinedCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.xs, borderWidth: sizes.border, borderColor: colors.border },
});
