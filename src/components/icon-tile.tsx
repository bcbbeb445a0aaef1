import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { applyOpacity, colors, opacities, radii, sizes } from './theme';

export function IconTile({ icon, color = colors.accent }: { icon: IconComponent; color?: string }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(color, opacities.tint) }]}>
      <Icon icon={icon} color={color} />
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
});
