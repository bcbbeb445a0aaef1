import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PressableSurface } from '@/components/pressable-surface';
import { colors, radii } from '@/components/theme';

import { getIllustrationImages } from './gallery-images';
import { getAltText, getIllustration, getIllustrationHref } from './illustrations';

/** A labeled illustration for use within a page. A press opens it in the viewer. */
export function IllustrationFigure({ illustrationId }: { illustrationId: string }): ReactElement {
  const illustration = getIllustration(illustrationId);
  return (
    <PressableSurface
      role="link"
      aria-label={getAltText(illustration)}
      onPress={() => router.navigate(getIllustrationHref(illustration))}
    >
      <Image source={getIllustrationImages(illustration).picture} accessibilityLabel="" style={styles.picture} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1, borderRadius: radii.card, backgroundColor: colors.surface },
});
