import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';
import { colors, radii, spacing } from './theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...props} />;
}

export function PressableCard({ style, ...props }: PressableSurfaceProps): ReactElement {
  return <PressableSurface style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
});
