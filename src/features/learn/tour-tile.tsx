import { Image } from 'expo-image';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PressableCard } from '@/components/card';
import { GradientScrim } from '@/components/gradient-scrim';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { colors, radii, sizes, spacing } from '@/components/theme';
import { tourCoverImage } from '@/features/tour/tour-images';
import { useTourProgressStore } from '@/features/tour/tour-progress-store';
import { tourStages } from '@/features/tour/tour-stages';

export function TourTile(): ReactElement {
  const { stageIndex } = useStore(useTourProgressStore());
  return (
    <PressableCard onPress={() => router.navigate('/learn/tour')} style={styles.tile}>
      <Image source={tourCoverImage} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <View style={styles.caption}>
        <GradientScrim edge="bottom" height="250%" color={colors.surface} />
        <View style={styles.text}>
          <Text variant="title">Guided Tour</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {stageIndex > 0
              ? `Resume at stage ${stageIndex + 1} of ${tourStages.length}`
              : 'Follow the power from tower to feeder'}
          </Text>
        </View>
        <View style={styles.playMark}>
          <Icon icon={Play} color={colors.onAccent} isFilled />
        </View>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'flex-end', minHeight: sizes.coverTile, padding: 0 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
  playMark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
