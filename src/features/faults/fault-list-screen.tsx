import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PressableCard } from '@/components/card';
import { Grid } from '@/components/grid';
import { ScrollContent } from '@/components/scroll-content';
import { StackScreen } from '@/components/stack-screen';
import { TagChip } from '@/components/tag-chip';
import { Text } from '@/components/text';
import { colors, hues, sizes, spacing } from '@/components/theme';
import { clamp } from '@/utils/math';

import { imagesByScenarioId } from './fault-images';
import { faultScenarios } from './fault-scenarios';
import type { FaultScenario } from './fault-schema';

const PICTURE_ASPECT_RATIO = 16 / 9;
const MAX_COLUMN_COUNT = 4;

function ScenarioCard({ id, title, location, protection, steps }: FaultScenario): ReactElement {
  return (
    <PressableCard
      aria-label={`${title}. ${location}. Protection: ${protection.join(', ')}. ${steps.length} steps`}
      onPress={() => router.navigate(`/learn/faults/${id}`)}
      style={styles.card}
    >
      <Image source={imagesByScenarioId[id]} accessibilityLabel="" style={styles.picture} />
      <View style={styles.body}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color={colors.textSecondary} style={styles.location}>
          {location}
        </Text>
        <View style={styles.footer}>
          {protection.map((label) => (
            <TagChip key={label} label={label} color={hues.pink} />
          ))}
          <Text variant="caption" color={colors.textTertiary} style={styles.stepCount}>
            {steps.length} steps
          </Text>
        </View>
      </View>
    </PressableCard>
  );
}

export function FaultListScreen(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(Math.floor(width / (sizes.minPictureCardWidth * fontScale)), 1, MAX_COLUMN_COUNT);
  return (
    <StackScreen title="Fault Simulator">
      <ScrollContent isWide>
        <Text color={colors.textSecondary}>
          Follow a fault from the first millisecond to restoration, and see which relay acts and why the others hold.
        </Text>
        <Grid columnCount={columnCount} columnGap={spacing.lg} style={styles.grid}>
          {faultScenarios.map((scenario) => (
            <ScenarioCard key={scenario.id} {...scenario} />
          ))}
        </Grid>
        <Text variant="caption" color={colors.textTertiary}>
          Times and settings are typical values for study. Real switching follows the utility’s own written orders.
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingVertical: spacing.sm },
  card: { flexGrow: 1, padding: 0 },
  picture: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO, backgroundColor: colors.surfaceRaised },
  body: { flexGrow: 1, gap: spacing.xs, padding: spacing.lg },
  location: { flexGrow: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  stepCount: { marginLeft: 'auto' },
});
