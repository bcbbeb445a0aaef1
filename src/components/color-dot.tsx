import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from './theme';

/** The color key beside a category name or legend entry. */
export function ColorDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
});
