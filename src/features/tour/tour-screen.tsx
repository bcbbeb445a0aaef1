import { useMemo, type ReactElement } from 'react';

import { useRetainedState } from '@/components/navigation/suspended-stack';
import { LessonLayout } from '@/features/lesson/lesson-layout';
import { LessonScene } from '@/features/lesson/lesson-scene';
import { useSceneStatus } from '@/features/scene/scene-status-store';

import { TourPanel } from './tour-panel';
import { useTourProgressStore } from './tour-progress-store';
import { tourStages } from './tour-stages';
import { ENDING_VIEW, getStageView } from './tour-view';

/** The steps are the stages, followed by the ending. */
export function TourScreen(): ReactElement {
  const progressStore = useTourProgressStore();
  const [stepIndex, setStepIndex] = useRetainedState('stepIndex', () => progressStore.getState().stageIndex);
  const { isAvailable } = useSceneStatus();
  const stage = tourStages.at(stepIndex);
  const view = useMemo(() => (stage ? getStageView(stage) : ENDING_VIEW), [stage]);

  function goToStep(nextIndex: number): void {
    setStepIndex(nextIndex);
    progressStore.setState({ stageIndex: nextIndex < tourStages.length ? nextIndex : 0 });
  }

  return (
    <LessonLayout
      scene={<LessonScene title="Guided Tour" view={view} isDiagramShown={!isAvailable} />}
      panel={<TourPanel stage={stage} stepIndex={stepIndex} goToStep={goToStep} />}
    />
  );
}
