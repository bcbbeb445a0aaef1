import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from './theme';

export function RowThumbnail({ source }: Pick<ImageProps, 'source'>): ReactElement {
  return <Image source={source} accessibilityLabel="" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
});
