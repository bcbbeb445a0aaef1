import { createStore, useStore, type StoreApi } from 'zustand';

import { useRetainedState } from '@/components/navigation/suspended-stack';
import { clamp } from '@/utils/math';

export interface StepState {
  stepIndex: number;
  isPlaying: boolean;
  /** Clamps `stepIndex` to the lesson, and pauses playback. */
  goToStep: (stepIndex: number) => void;
  goToPreviousStep: () => void;
  goToNextStep: () => void;
  /** Advances one step, or restarts from the last. Playback continues unless that reaches the last step. */
  playNextStep: () => void;
  pausePlayback: () => void;
}

function createStepStore(stepCount: number): StoreApi<StepState> {
  const lastIndex = stepCount - 1;
  return createStore((set, get) => ({
    stepIndex: 0,
    isPlaying: false,
    goToStep: (stepIndex) => set({ stepIndex: clamp(stepIndex, 0, lastIndex), isPlaying: false }),
    goToPreviousStep: () => get().goToStep(get().stepIndex - 1),
    goToNextStep: () => get().goToStep(get().stepIndex + 1),
    playNextStep: () => {
      const stepIndex = (get().stepIndex + 1) % stepCount;
      set({ stepIndex, isPlaying: stepIndex < lastIndex });
    },
    pausePlayback: () => set({ isPlaying: false }),
  }));
}

/** The calling screen's own position in a lesson. `stepCount` is read once. */
export function useStepState(stepCount: number): StepState {
  const [store] = useRetainedState('stepStore', () => createStepStore(stepCount));
  return useStore(store);
}
