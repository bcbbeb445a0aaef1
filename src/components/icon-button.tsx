import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';
import { colors, radii, sizes } from './theme';

const VARIANT_ICON_SIZES = {
  plain: 'lg',
  filled: 'md',
  floating: 'md',
  square: 'md',
  primary: 'md',
  compact: 'sm',
} as const;

interface IconButtonProps extends Omit<PressableSurfaceProps, 'children'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  /** `floating` sits over the scene, `square` beside a field, `compact` in the corner of a sheet. */
  variant?: keyof typeof VARIANT_ICON_SIZES;
  color?: string;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color: customColor,
  isIconFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const color = customColor ?? (variant === 'primary' ? colors.onAccent : colors.textPrimary);
  return (
    <PressableSurface aria-label={label} style={[styles.circle, style]} {...props}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon icon={icon} size={VARIANT_ICON_SIZES[variant]} color={color} isFilled={isIconFilled} />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  filled: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.surfaceTranslucent, borderWidth: sizes.border, borderColor: colors.border },
  square: { backgroundColor: colors.surface, borderRadius: radii.tile },
  primary: { backgroundColor: colors.accent },
  compact: { width: sizes.chip, height: sizes.chip, backgroundColor: colors.surfaceRaised },
});
