import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TagChip } from '@/components/tag-chip';
import { spacing } from '@/components/theme';
import { LABEL_TONE_COLORS } from '@/features/scene/labels/scene-label';

import { EVENT_DEFINITIONS, type FaultEvent } from './fault-events';

/** Renders nothing without events, so that it adds no gap to its parent. */
export function EventChips({ events }: { events: readonly FaultEvent[] }): ReactElement | null {
  if (events.length === 0) return null;
  return (
    <View style={styles.chips}>
      {events.map((event, index) => {
        const { text, tone } = EVENT_DEFINITIONS[event.type];
        return <TagChip key={index} label={`${event.tag} ${text}`} color={LABEL_TONE_COLORS[tone]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});
