import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, spacing } from '@/components/theme';
import { HIGH_VOLTAGE_KV, MEDIUM_VOLTAGE_KV, STATION_NAME } from '@/features/station/devices';

export function ExploreHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={maxBarFontScale}>
          {STATION_NAME}
        </Text>
        <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={maxBarFontScale}>
          {`${HIGH_VOLTAGE_KV} / ${MEDIUM_VOLTAGE_KV} kV substation`}
        </Text>
      </View>
      <IconButton variant="floating" icon={List} label="All components" onPress={() => router.push('/components')} />
      <IconButton variant="floating" icon={Search} label="Search" onPress={() => router.push('/search')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1, pointerEvents: 'none' },
});
