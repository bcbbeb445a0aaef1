import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, spacing } from '@/components/theme';
import { StepPanel } from '@/features/lesson/step-panel';
import type { StepState } from '@/features/lesson/step-store';
import { joinTags } from '@/features/station/join-tags';

import { EventChips } from './event-chips';
import { EventPane, EventSection } from './event-sequence';
import { getStepEvents, type EventType } from './fault-events';
import { imagesByScenarioId } from './fault-images';
import { faultScenarios } from './fault-scenarios';
import type { FaultScenario, FaultStep } from './fault-schema';
import { getStandingEvents } from './fault-state';
import { formatCycles, formatEventTime } from './format-event-time';
import { PlaybackControls } from './playback-controls';
import { RelayResponses } from './relay-responses';

const STAGE_NAMES: Record<FaultStep['stage'], string> = {
  inception: 'Inception',
  pickup: 'Relay pickup',
  trip: 'Trip',
  'breaker-open': 'Breaker open',
  isolation: 'Isolation',
  restoration: 'Restoration',
};

/** Listed for as long as they apply, because the diagram draws none of them and the 3D label may be out of view. */
const RESTRICTION_TYPES: readonly EventType[] = ['trip-lockout', 'apply-grounds', 'block-reclosing'];

function StepTime({ timeMs }: { timeMs: number }): ReactElement {
  const cycles = formatCycles(timeMs);
  return (
    <View accessible style={styles.time}>
      <Text variant="mono" color={colors.accent} maxFontSizeMultiplier={maxBarFontScale}>
        {formatEventTime(timeMs)}
      </Text>
      {cycles !== undefined && (
        <Text variant="monoCaption" color={colors.textTertiary} maxFontSizeMultiplier={maxBarFontScale}>
          {cycles}
        </Text>
      )}
    </View>
  );
}

function NextScenarioRow({ scenario }: { scenario: FaultScenario }): ReactElement {
  const params = useLocalSearchParams();
  const { id, title, location } = faultScenarios[(faultScenarios.indexOf(scenario) + 1) % faultScenarios.length];
  return (
    <ListRow
      title={`Try next: ${title}`}
      subtitle={location}
      image={imagesByScenarioId[id]}
      onPress={() => router.replace({ pathname: '/learn/faults/[id]', params: { ...params, id } })}
    />
  );
}

export function FaultPanel({ scenario, playback }: { scenario: FaultScenario; playback: StepState }): ReactElement {
  const { isTablet, isLandscape, isNarrow } = useBreakpoints();
  const { stepIndex } = playback;
  const stepCount = scenario.steps.length;
  const step = scenario.steps[stepIndex];
  const elapsedSteps = scenario.steps.slice(0, stepIndex + 1);
  const isLastStep = stepIndex === stepCount - 1;
  const position = isNarrow ? `${step.order}/${stepCount}` : `Step ${step.order} of ${stepCount}`;
  const restrictions = getStandingEvents(scenario, stepIndex).filter(({ type }) => RESTRICTION_TYPES.includes(type));

  return (
    <StepPanel
      stepIndex={stepIndex}
      stepCount={stepCount}
      progressLabel={`${position} · ${STAGE_NAMES[step.stage]}`}
      readout={<StepTime timeMs={step.timeMs} />}
      title={step.title}
      text={joinTags(step.text)}
      aside={isTablet && !isLandscape && <EventPane steps={elapsedSteps} />}
      controls={<PlaybackControls playback={playback} isLastStep={isLastStep} />}
    >
      <RelayResponses relays={step.relays} />
      <EventChips events={[...getStepEvents(step), ...restrictions]} />
      {isLastStep && <NextScenarioRow scenario={scenario} />}
      {!isTablet && <EventSection steps={elapsedSteps} />}
    </StepPanel>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
