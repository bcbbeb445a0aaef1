import { useEffect } from 'react';

import { useIsScreenActive } from '@/components/use-is-screen-active';
import { useStepState, type StepState } from '@/features/lesson/step-store';

import type { FaultStep } from './fault-schema';

/** Covers the camera flight and a look at the scene. */
const BASE_STEP_DURATION_MS = 2000;
const WORD_DURATION_MS = 220;

/** Returns how long playback stays on a step, which is long enough to read its text. */
export function getStepDurationMs({ text }: FaultStep): number {
  return BASE_STEP_DURATION_MS + WORD_DURATION_MS * text.split(' ').length;
}

/** Advances through `steps` while playing. Leaving the screen or the app pauses it until the user plays again. */
export function usePlayback(steps: readonly FaultStep[]): StepState {
  const stepState = useStepState(steps.length);
  const { stepIndex, isPlaying, playNextStep, pausePlayback } = stepState;
  const isScreenActive = useIsScreenActive();
  const step = steps[stepIndex];

  useEffect(() => {
    if (!isScreenActive) pausePlayback();
  }, [isScreenActive, pausePlayback]);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timeoutId = setTimeout(playNextStep, getStepDurationMs(step));
    return () => clearTimeout(timeoutId);
  }, [isPlaying, step, playNextStep]);

  return stepState;
}
