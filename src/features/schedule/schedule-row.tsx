import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { PressableSurface } from '@/components/pressable-surface';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, sizes, spacing } from '@/components/theme';
import type { Device } from '@/features/station/devices';
import { openDeviceCard } from '@/features/station/open-device-card';

import { DeviceTagChip } from './device-tag-chip';

/** The rating moves below the name on a narrow screen, and the tag above it when the text is also large. */
function Cells({
  tag,
  name,
  rating,
  quantity,
}: Record<'tag' | 'name' | 'rating' | 'quantity', ReactNode>): ReactElement {
  const { isWide } = useBreakpoints();
  const { fontScale } = useWindowDimensions();
  const isTagStacked = !isWide && fontScale > maxBarFontScale;
  return (
    <View style={[styles.cells, isTagStacked && styles.wrappedCells]}>
      <View style={[styles.tag, { width: isTagStacked ? '100%' : sizes.tagColumnWidth * fontScale }]}>{tag}</View>
      <View style={[styles.description, isWide && styles.cells]}>
        <View style={isWide && styles.name}>{name}</View>
        <View style={isWide && styles.rating}>{rating}</View>
      </View>
      <View style={[styles.quantity, { minWidth: spacing.xl * fontScale }]}>{quantity}</View>
    </View>
  );
}

function renderColumnTitle(title: string): ReactElement {
  return (
    <Text variant="captionMedium" color={colors.textTertiary}>
      {title}
    </Text>
  );
}

/** Hidden from screen readers, because each row names its own values. */
export function ScheduleHeader(): ReactElement {
  const { isWide } = useBreakpoints();
  return (
    <View aria-hidden style={styles.header}>
      <Cells
        tag={renderColumnTitle('Tag')}
        name={renderColumnTitle(isWide ? 'Name' : 'Name and rating')}
        rating={isWide && renderColumnTitle('Rating')}
        quantity={renderColumnTitle('Qty')}
      />
    </View>
  );
}

export const ScheduleRow = memo(function ScheduleRow({ device }: { device: Device }): ReactElement {
  const { tag, name, rating, quantity } = device;
  return (
    <PressableSurface
      aria-label={`${tag}, ${name}, ${rating}, quantity ${quantity}`}
      onPress={() => openDeviceCard(tag)}
      style={styles.row}
    >
      <Cells
        tag={<DeviceTagChip device={device} />}
        name={<Text variant="bodyMedium">{name}</Text>}
        rating={
          <Text variant="caption" color={colors.textSecondary}>
            {rating}
          </Text>
        }
        quantity={<Text variant="mono">{quantity}</Text>}
      />
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm, borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.md },
  cells: { flexDirection: 'row', columnGap: spacing.sm },
  wrappedCells: { flexWrap: 'wrap' },
  tag: { alignItems: 'flex-start' },
  description: { flex: 1 },
  name: { flex: 2 },
  rating: { flex: 3, justifyContent: 'center' },
  quantity: { alignItems: 'flex-end' },
});
