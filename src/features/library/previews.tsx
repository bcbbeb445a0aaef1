import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text';
import { colors, sizes, spacing } from '@/components/theme';
import { useLayoutSize } from '@/components/use-layout-size';
import { NumberBadge } from '@/features/device-numbers/number-badge';
import { galleryCoverImage, getIllustrationImages } from '@/features/gallery/gallery-images';
import { getIllustration } from '@/features/gallery/illustrations';
import { DeviceTagChip } from '@/features/schedule/device-tag-chip';
import { getDevice } from '@/features/station/devices';

// Long enough to fill a tablet's tile. A phone's tile clips the rest.
const PREVIEW_TAGS = 'T1 CLK-1 F1 RTU-1 L1 BAT-1 21-L1 57-L1 52-L1 DFR-1 REC-1 87B-A GEN-1'.split(' ');
const PREVIEW_NUMBERS =
  '21 52 87T 86 50 51 79 25 63 89 59N 50BF 87B 57 90 49 61 83 85 43 30 51N 86T 71 26 64 62 84 11 16'.split(' ');
const PREVIEW_ILLUSTRATION_IDS = ['breaker', 'sf6-interrupter', 'yard'];

/** Rows of the schedule, or only their tags where the names do not fit. */
export function SchedulePreview(): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const hasNames = width >= sizes.minTileWidth * useWindowDimensions().fontScale;
  return (
    <View onLayout={handleLayout} style={[styles.table, !hasNames && styles.tags]}>
      {width > 0 &&
        PREVIEW_TAGS.map(getDevice).map((device) =>
          hasNames ? (
            <View key={device.tag} style={styles.row}>
              <DeviceTagChip device={device} />
              <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.name}>
                {device.name}
              </Text>
            </View>
          ) : (
            <DeviceTagChip key={device.tag} device={device} />
          ),
        )}
    </View>
  );
}

export function DeviceNumbersPreview(): ReactElement {
  return (
    <View style={styles.badges}>
      {PREVIEW_NUMBERS.map((number) => (
        <NumberBadge key={number} number={number} isInStation />
      ))}
    </View>
  );
}

export function GalleryPreview(): ReactElement {
  const thumbnails = PREVIEW_ILLUSTRATION_IDS.map((id) => getIllustrationImages(getIllustration(id)).thumbnail);
  return (
    <View style={styles.pictures}>
      {[galleryCoverImage, ...thumbnails].map((source, index) => (
        <Image key={index} source={source} accessibilityLabel="" style={styles.picture} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { paddingTop: spacing.sm, marginHorizontal: spacing.lg },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg, paddingTop: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  name: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  pictures: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  picture: { height: '100%', aspectRatio: 1 },
});
