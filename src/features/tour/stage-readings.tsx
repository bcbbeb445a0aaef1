import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { colors, radii, spacing } from '@/components/theme';

import type { TourStage } from './tour-schema';

export function StageReadings({ readings }: Pick<TourStage, 'readings'>): ReactElement {
  return (
    <View style={styles.row}>
      {readings.map(({ value, label }) => (
        <View key={label} accessible style={styles.reading}>
          <Text variant="mono" color={colors.accent}>
            {value}
          </Text>
          <Text variant="label" color={colors.textSecondary}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  reading: { flexGrow: 1, padding: spacing.sm, borderRadius: radii.tile, backgroundColor: colors.background },
});
