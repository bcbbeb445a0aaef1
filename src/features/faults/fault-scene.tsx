import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { SegmentedControl } from '@/components/segmented-control';
import { DiagramLegend } from '@/features/diagram/diagram-legend';
import { LessonScene } from '@/features/lesson/lesson-scene';
import { useSceneStatus } from '@/features/scene/scene-status-store';

import type { FaultScenario } from './fault-schema';
import { getFaultView } from './fault-view';
import { FeederStatus } from './feeder-status';

const VIEW_SEGMENTS = [
  { value: 'scene', label: '3D' },
  { value: 'diagram', label: 'Diagram' },
] as const;

export function FaultScene({ scenario, stepIndex }: { scenario: FaultScenario; stepIndex: number }): ReactElement {
  const { isAvailable } = useSceneStatus();
  const { isTablet } = useBreakpoints();
  const selectedView = useLocalSearchParams().view === 'diagram' ? 'diagram' : 'scene';
  const view = useMemo(() => getFaultView(scenario, stepIndex, isTablet), [scenario, stepIndex, isTablet]);
  const { flow } = view.scene.renderState;
  const isDiagramShown = !isAvailable || selectedView === 'diagram';

  return (
    <LessonScene
      title={scenario.title}
      view={view}
      isDiagramShown={isDiagramShown}
      controls={
        <>
          {flow && <FeederStatus flow={flow} />}
          {isDiagramShown && isTablet && <DiagramLegend hasFaultStates />}
          {isAvailable && (
            <SegmentedControl
              label="View"
              segments={VIEW_SEGMENTS}
              value={selectedView}
              onChange={(value) => router.setParams({ view: value })}
            />
          )}
        </>
      }
    />
  );
}
