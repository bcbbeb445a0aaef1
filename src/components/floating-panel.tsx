import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes } from './theme';

/** A rounded, translucent row that lies over a scene or drawing. */
export function FloatingPanel({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTranslucent,
  },
});
