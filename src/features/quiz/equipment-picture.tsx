import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii } from '@/components/theme';
import { getComponentThumbnail } from '@/features/catalog/thumbnails';

/** Has no caption or accessible name, since the component's name could give away an answer. */
export function EquipmentPicture({ componentId }: { componentId: string }): ReactElement {
  return <Image source={getComponentThumbnail(componentId)} alt="" style={styles.picture} />;
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card, backgroundColor: colors.surface },
});
