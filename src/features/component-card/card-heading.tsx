import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { ColorDot } from '@/components/color-dot';
import { TagChip } from '@/components/tag-chip';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, sizes, spacing } from '@/components/theme';
import { useScreenReaderFocus } from '@/components/use-screen-reader-focus';
import { getCategory } from '@/features/catalog/categories';
import { getComponent } from '@/features/catalog/components';
import { getCategoryColor } from '@/features/catalog/get-category-color';
import { getComponentDevices, type Device } from '@/features/station/devices';

/** A component with more devices shows only the selected tag here, and all of them further down. */
const INLINE_TAG_COUNT = 2;

export interface DeviceSelection {
  device: Device;
  onSelectDevice: (tag: string) => void;
}

export function DeviceTags({
  device,
  onSelectDevice,
  style,
}: DeviceSelection & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Device" style={[styles.tags, style]}>
      {getComponentDevices(device.componentId).map(({ tag }) => (
        <TagChip
          key={tag}
          label={tag}
          color={tag === device.tag ? colors.selection : undefined}
          isSelected={tag === device.tag}
          onPress={() => onSelectDevice(tag)}
        />
      ))}
    </View>
  );
}

interface CardHeadingProps extends DeviceSelection {
  /** Moves the screen reader's focus to the name of each component that is shown. */
  shouldTakeFocus?: boolean;
  trailing?: ReactNode;
}

export function CardHeading({ shouldTakeFocus, trailing, ...selection }: CardHeadingProps): ReactElement {
  const { isNarrow, isShort } = useBreakpoints();
  const { componentId, tag } = selection.device;
  const { name, categoryId } = getComponent(componentId);
  const nameRef = useScreenReaderFocus(shouldTakeFocus ? componentId : undefined);
  return (
    <View>
      <View style={styles.topRow}>
        <View style={styles.identity}>
          <ColorDot color={getCategoryColor(categoryId)} />
          <Text variant="caption" color={colors.textSecondary} style={styles.category}>
            {getCategory(categoryId).name}
          </Text>
          {getComponentDevices(componentId).length === INLINE_TAG_COUNT && !isNarrow ? (
            <DeviceTags {...selection} />
          ) : (
            <TagChip label={tag} color={colors.selection} />
          )}
        </View>
        {trailing}
      </View>
      <Text
        ref={nameRef}
        role="heading"
        variant="title"
        // The sheet does not scroll its heading, which at full scale would leave a small screen no room for the card.
        maxFontSizeMultiplier={isNarrow || isShort ? maxBarFontScale : undefined}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, maxWidth: '100%' },
  topRow: { flexDirection: 'row', alignItems: 'flex-start' },
  identity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  category: { paddingHorizontal: spacing.xs },
});
