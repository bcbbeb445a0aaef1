import type { ImageProps } from 'expo-image';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';
import { RowThumbnail } from './row-thumbnail';
import { colors, radii, sizes, spacing } from './theme';
import { TitleBlock } from './title-block';
import { useIsTextLarge } from './use-is-text-large';

const CHEVRON = <Icon icon={ChevronRight} size="sm" color={colors.textTertiary} />;

interface ListRowProps extends Omit<PressableSurfaceProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Defaults to 2, and doubles with large text. */
  subtitleLineCount?: number;
  /** Like `icon`, it gives its room to large text. */
  image?: ImageProps['source'];
  icon?: IconComponent;
  iconColor?: string;
  /** Leading content other than an image or icon. */
  leading?: ReactNode;
  /** Defaults to a chevron; null shows nothing. */
  trailing?: ReactNode;
  /** Marks the row whose detail is shown beside the list. */
  isSelected?: boolean;
}

/** A pressable row. Its content aligns with the parent's padding; the selection highlight extends beyond it. */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 2,
  image,
  icon,
  iconColor,
  leading,
  trailing = CHEVRON,
  isSelected,
  style,
  ...props
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <PressableSurface
      // A native button can be selected, but ARIA does not allow `aria-selected` on one.
      accessibilityState={{ selected: isSelected }}
      style={[styles.row, isSelected && styles.selected, style]}
      {...props}
    >
      {image !== undefined && !isTextLarge && <RowThumbnail source={image} />}
      {icon && !isTextLarge && <IconTile icon={icon} color={iconColor} />}
      {leading}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        subtitleLineCount={isTextLarge ? 2 * subtitleLineCount : subtitleLineCount}
        style={styles.text}
      />
      {trailing}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    marginHorizontal: -spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.surfaceRaised },
  text: { flex: 1 },
});
