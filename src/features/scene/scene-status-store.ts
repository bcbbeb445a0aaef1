import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStoreContext } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';

/** Present only while the GL surface starts. Found at launch, it means that the start crashed the app. */
export const CRASH_MARKER_KEY = 'switchyard.scene-starting';

interface SceneStatus {
  isAvailable: boolean;
  setCrashMarker: () => Promise<void>;
  clearCrashMarker: () => Promise<void>;
  reportFailure: (error: unknown) => void;
  retryScene: () => void;
}

export const [useSceneStatusStore, provideSceneStatusStore] = createStoreContext<StoreApi<SceneStatus>>('scene status');

function logStorageFailure(error: unknown): void {
  console.warn(`Access to "${CRASH_MARKER_KEY}" failed: ${String(error)}`);
}

export async function createSceneStatusStore(storage: KeyValueStorage): Promise<StoreApi<SceneStatus>> {
  const crashMarker = await storage.getItem(CRASH_MARKER_KEY).catch(logStorageFailure);
  return createStore((set) => ({
    isAvailable: !crashMarker,
    setCrashMarker: () => storage.setItem(CRASH_MARKER_KEY, 'true').catch(logStorageFailure),
    clearCrashMarker: () => storage.removeItem(CRASH_MARKER_KEY).catch(logStorageFailure),
    reportFailure: (error) => {
      console.warn(`3D view failed: ${String(error)}`);
      set({ isAvailable: false });
    },
    retryScene: () => set({ isAvailable: true }),
  }));
}

export function useSceneStatus(): SceneStatus {
  return useStore(useSceneStatusStore());
}
