import { CRASH_MARKER_KEY } from '@/features/scene/scene-status-store';

import { InMemoryStorage } from './in-memory-storage';

/** An app launched with this storage has no 3D view. */
export function createSceneCrashStorage() {
  return new InMemoryStorage({ [CRASH_MARKER_KEY]: 'true' });
}
