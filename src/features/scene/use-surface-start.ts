import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSceneStatus } from './scene-status-store';

/** expo-gl reports nothing when it cannot create a context, so only a timeout detects that. */
export const CONTEXT_TIMEOUT_MS = 10_000;

export type StartPhase = 'waiting' | 'mounted' | 'contextCreated' | 'drawn';

interface SurfaceStart {
  phase: StartPhase;
  setPhase: (phase: StartPhase) => void;
}

/**
 * Guards the start of a GL surface against the failures that raise no exception. The surface may mount once `phase`
 * leaves `waiting`, which happens after the crash marker is stored. Time in the background counts for neither guard.
 */
export function useSurfaceStart(isActive: boolean): SurfaceStart {
  const { setCrashMarker, clearCrashMarker, reportFailure } = useSceneStatus();
  const [phase, setPhase] = useState<StartPhase>('waiting');
  const isStarting = isActive && phase !== 'drawn';
  const isAwaitingContext = isActive && phase === 'mounted';

  useEffect(() => {
    if (!isStarting) return;
    void setCrashMarker().then(() => setPhase((current) => (current === 'waiting' ? 'mounted' : current)));
    // The system may suspend the app before React renders again, so this cannot wait for the cleanup below.
    const subscription = AppState.addEventListener('change', () => void clearCrashMarker());
    return () => {
      subscription.remove();
      void clearCrashMarker();
    };
  }, [isStarting, setCrashMarker, clearCrashMarker]);

  useEffect(() => {
    if (!isAwaitingContext) return;
    const error = new Error(`No GL context after ${CONTEXT_TIMEOUT_MS} ms`);
    const timeoutId = setTimeout(() => reportFailure(error), CONTEXT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isAwaitingContext, reportFailure]);

  return { phase, setPhase };
}
