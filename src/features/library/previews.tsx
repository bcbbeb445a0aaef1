import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { colors, sizes, spacing } from '@/components/theme';
import { NumberBadge } from '@/features/device-numbers/number-badge';
import { DeviceTagChip } from '@/features/schedule/device-tag-chip';
import { getDevice } from '@/features/station/devices';

// Long enough to fill a tablet's tile. A phone's tile clips the rest.
const PREVIEW_TAGS = [
  '52-L1',
  '21-L1',
  'RTU-1',
  'BAT-1',
  '57-L1',
  'CLK-1',
  'REC-1',
  'DFR-1',
  'CAP-1',
  '87B-A',
  'HMI-1',
  'GEN-1',
];
const PREVIEW_NUMBERS = [
  '21',
  '52',
  '87T',
  '86',
  '50',
  '51',
  '79',
  '25',
  '63',
  '89',
  '59N',
  '50BF',
  '87B',
  '57',
  '90',
  '49',
  '61',
  '83',
  '85',
  '43',
];

export function SchedulePreview(): ReactElement {
  return (
    <View style={styles.table}>
      {PREVIEW_TAGS.map(getDevice).map((device) => (
        <View key={device.tag} style={styles.row}>
          <DeviceTagChip device={device} />
          <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.name}>
            {device.name}
          </Text>
        </View>
      ))}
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

const styles = StyleSheet.create({
  table: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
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
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
});
