import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/components/theme';

import { getComponentThumbnail } from './thumbnails';

interface ComponentPictureProps {
  componentId: string;
  /** Takes the free height of its column instead of a fixed aspect ratio. */
  isFlexible?: boolean;
}

/** A component's render. It has no accessible name, which in the quiz could give away an answer. */
export function ComponentPicture({ componentId, isFlexible }: ComponentPictureProps): ReactElement {
  return (
    <Image
      source={getComponentThumbnail(componentId)}
      accessibilityLabel=""
      style={[styles.picture, isFlexible ? styles.flexible : styles.fixed]}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', borderRadius: radii.card, backgroundColor: colors.surface },
  fixed: { aspectRatio: 8 / 5 },
  flexible: { flexGrow: 1, minHeight: sizes.previewHeight, maxHeight: sizes.maxPictureHeight },
});
