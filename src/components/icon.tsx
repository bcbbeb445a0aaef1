import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, iconSizes, iconStrokeWidth } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof iconSizes;
  color?: string;
  isFilled?: boolean;
}

/** A decorative Lucide icon. The control around it carries the accessible name. */
export function Icon({ icon: Glyph, size = 'md', color = colors.textPrimary, isFilled }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={color} fill={isFilled ? color : 'none'} strokeWidth={iconStrokeWidth} />
    </View>
  );
}
