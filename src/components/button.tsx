import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';
import { Text } from './text';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from './theme';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.accent, color: colors.onAccent },
  secondary: { backgroundColor: colors.surfaceRaised, color: colors.textPrimary },
  danger: { backgroundColor: applyOpacity(colors.danger, opacities.tint), color: colors.danger },
  ghost: { backgroundColor: colors.transparent, color: colors.textSecondary },
};

interface ButtonProps extends Omit<PressableSurfaceProps, 'children'> {
  /** The visible text, and the accessible name unless `aria-label` is set. */
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** Defaults to `large` for the primary variant and to `regular` otherwise. */
  size?: 'regular' | 'large';
  /** Overrides the variant's text and icon color. */
  color?: string;
  icon?: IconComponent;
  isIconFilled?: boolean;
  trailingIcon?: IconComponent;
}

export function Button({
  label,
  variant = 'secondary',
  size: customSize,
  color: customColor,
  icon,
  isIconFilled,
  trailingIcon,
  style,
  ...props
}: ButtonProps): ReactElement {
  const size = customSize ?? (variant === 'primary' ? 'large' : 'regular');
  // Amber turns brown at the disabled opacity, so a disabled primary button is neutral.
  const palette = VARIANT_COLORS[variant === 'primary' && props.disabled ? 'secondary' : variant];
  const { backgroundColor } = palette;
  const color = customColor ?? palette.color;
  return (
    <PressableSurface aria-label={label} style={[styles.button, styles[size], { backgroundColor }, style]} {...props}>
      {icon && <Icon icon={icon} size="button" color={color} isFilled={isIconFilled} />}
      <Text variant={variant === 'primary' ? 'primaryButton' : 'button'} color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size="button" color={color} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  regular: { minHeight: sizes.touchTarget },
  large: { minHeight: sizes.largeButton },
  label: { flexShrink: 1, textAlign: 'center' },
});
