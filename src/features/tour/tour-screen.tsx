import { useMemo, type ReactElement } from 'react';

import { LessonLayout } from '@/features/lesson/lesson-layout';
import { LessonScene } from '@/features/lesson/lesson-scene';
import { useStepState } from '@/features/lesson/step-store';
import { useSceneStatus } from '@/features/scene/scene-status-store';

import { TourPanel } from './tour-panel';
import { tourStages } from './tour-stages';
import { ENDING_VIEW, getStageView } from './tour-view';

/** The stages and the ending. */
const STEP_COUNT = tourStages.length + 1;

export function TourScreen(): ReactElement {
  const { stepIndex, goToStep } = useStepState(STEP_COUNT);
  const { isAvailable } = useSceneStatus();
  const stage = tourStages.at(stepIndex);
  const view = useMemo(() => (stage ? getStageView(stage) : ENDING_VIEW), [stage]);
  return (
    <LessonLayout
      scene={<LessonScene title="Guided Tour" view={view} isDiagramShown={!isAvailable} />}
      panel={<TourPanel stage={stage} stepIndex={stepIndex} goToStep={goToStep} />}
    />
  );
}
