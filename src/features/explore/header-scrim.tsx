import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientScrim } from '@/components/gradient-scrim';
import { applyOpacity, colors, opacities, sizes, spacing } from '@/components/theme';

/** Reaches the subtitle, which needs the full opacity for its contrast over white equipment. */
const BAND_HEIGHT = sizes.header - spacing.sm;
/** Ends just below the title, so that the towers of the overview stay bright. */
const FADE_HEIGHT = sizes.header;

/** Darkens the scene behind the status bar and, with `hasTitle`, behind the header's text. */
export function HeaderScrim({ hasTitle }: { hasTitle: boolean }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.scrim}>
      {hasTitle && <View style={[styles.band, { height: top + BAND_HEIGHT }]} />}
      <View>
        <GradientScrim edge="top" height={hasTitle ? FADE_HEIGHT : top + spacing.xl} maxOpacity={opacities.scrim} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'none' },
  band: { backgroundColor: applyOpacity(colors.background, opacities.scrim) },
});
