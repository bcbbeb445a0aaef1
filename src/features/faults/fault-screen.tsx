import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { NotFoundScreen } from '@/components/not-found-screen';
import { LessonLayout } from '@/features/lesson/lesson-layout';

import { EventPane } from './event-sequence';
import { FaultPanel } from './fault-panel';
import { findFaultScenario } from './fault-scenarios';
import { FaultScene } from './fault-scene';
import type { FaultScenario } from './fault-schema';
import { usePlayback } from './use-playback';

function FaultPlayer({ scenario }: { scenario: FaultScenario }): ReactElement {
  const { isTablet, isLandscape } = useBreakpoints();
  const playback = usePlayback(scenario.steps);
  return (
    <LessonLayout
      scene={<FaultScene scenario={scenario} stepIndex={playback.stepIndex} />}
      dock={isTablet && isLandscape && <EventPane steps={scenario.steps.slice(0, playback.stepIndex + 1)} />}
      panel={<FaultPanel scenario={scenario} playback={playback} />}
    />
  );
}

export function FaultScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const scenario = findFaultScenario(id);
  return scenario ? <FaultPlayer key={id} scenario={scenario} /> : <NotFoundScreen subject="Fault scenario" />;
}
