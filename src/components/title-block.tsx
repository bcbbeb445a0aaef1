import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './text';
import { colors, type TextVariant } from './theme';

interface TitleBlockProps extends ViewProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  subtitleColor?: string;
  /** Unlimited by default. */
  subtitleLineCount?: number;
}

/** The text of a row or tile: a title above a caption. `children` follow the caption. */
export function TitleBlock({
  title,
  titleVariant = 'bodyMedium',
  subtitle,
  subtitleColor = colors.textTertiary,
  subtitleLineCount,
  children,
  ...props
}: TitleBlockProps): ReactElement {
  return (
    <View {...props}>
      <Text variant={titleVariant}>{title}</Text>
      {subtitle !== undefined && (
        <Text variant="caption" color={subtitleColor} numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  );
}
