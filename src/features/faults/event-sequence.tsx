import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, radii, sizes, spacing } from '@/components/theme';

import { EventChips } from './event-chips';
import { getStepEvents } from './fault-events';
import type { FaultStep } from './fault-schema';
import { formatEventTime } from './format-event-time';

const TITLE = 'Sequence of events';

interface EventSequenceProps {
  /** The steps so far. The last is the current one. */
  steps: readonly FaultStep[];
}

function EventRow({ step, isCurrent }: { step: FaultStep; isCurrent: boolean }): ReactElement {
  const timeWidth = sizes.eventTimeWidth * Math.min(useWindowDimensions().fontScale, maxBarFontScale);
  return (
    <View accessible role="listitem" style={[styles.row, isCurrent && styles.currentRow]}>
      <Text
        variant="monoCaption"
        color={isCurrent ? colors.accent : colors.textTertiary}
        style={[styles.time, { width: timeWidth }]}
      >
        {formatEventTime(step.timeMs)}
      </Text>
      <View style={styles.description}>
        <Text color={isCurrent ? colors.textPrimary : colors.textSecondary}>{step.title}</Text>
        <EventChips events={getStepEvents(step)} />
      </View>
    </View>
  );
}

function EventList({ steps }: EventSequenceProps): ReactElement {
  return (
    <View role="list" aria-label={TITLE}>
      {steps.map((step, index) => (
        <EventRow key={step.order} step={step} isCurrent={index === steps.length - 1} />
      ))}
    </View>
  );
}

/** The sequence of events at its full height, inside a scrolling parent. */
export function EventSection({ steps }: EventSequenceProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={TITLE} />
      <EventList steps={steps} />
    </View>
  );
}

/** The sequence of events filling its parent, with the latest event kept in view. */
export function EventPane({ steps }: EventSequenceProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToLatestEvent(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={[styles.section, styles.pane]}>
      <SectionHeading title={TITLE} style={styles.paneContent} />
      <ScrollView
        ref={scrollRef}
        indicatorStyle="white"
        onLayout={scrollToLatestEvent}
        onContentSizeChange={scrollToLatestEvent}
        contentContainerStyle={styles.paneContent}
      >
        <EventList steps={steps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  pane: { flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  paneContent: { paddingHorizontal: spacing.screen },
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.tag,
  },
  currentRow: { backgroundColor: colors.surfaceRaised },
  time: { textAlign: 'right' },
  description: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
