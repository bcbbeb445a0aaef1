import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { applyOpacity, colors, opacities, radii, sizes } from './theme';

interface IconTileProps {
  icon: IconComponent;
  color?: string;
  /** Matches the size of a row's thumbnail. */
  isLarge?: boolean;
}

export function IconTile({ icon, color = colors.accent, isLarge }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: applyOpacity(color, opacities.tint) }]}>
      <Icon icon={icon} size={isLarge ? 'lg' : 'md'} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  largeTile: { width: sizes.thumbnail, height: sizes.thumbnail },
});
