import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { applyOpacity, colors, hues, iconStrokeWidth, opacities, radii, sizes, spacing } from '@/components/theme';

const MAX_LARGE_TEXT_LENGTH = 3;

/** A device number in its circle, as on a drawing. */
export function NumberBadge({ number, isInStation }: { number: string; isInStation: boolean }): ReactElement {
  return (
    <View style={[styles.badge, isInStation && styles.inStation]}>
      <Text
        variant={number.length > MAX_LARGE_TEXT_LENGTH ? 'monoTag' : 'mono'}
        color={isInStation ? colors.textPrimary : colors.textSecondary}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.largeButton,
    minHeight: sizes.largeButton,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: iconStrokeWidth,
    borderColor: colors.borderStrong,
  },
  inStation: { borderColor: hues.violet, backgroundColor: applyOpacity(hues.violet, opacities.subtleTint) },
});
