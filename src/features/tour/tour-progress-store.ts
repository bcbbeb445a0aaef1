import { z } from 'zod/v3';
import type { StoreApi } from 'zustand';

import { createStoreContext } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';
import { createPersistedStore } from '@/utils/storage/persisted-store';

import { tourStages } from './tour-stages';

/** `stageIndex` is where the tour opens next: the stage at which it was left, or 0 once it has been completed. */
export type TourProgressStore = StoreApi<{ stageIndex: number }>;

export function createTourProgressStore(storage: KeyValueStorage): Promise<TourProgressStore> {
  return createPersistedStore(storage, {
    storageKey: 'switchyard.tour-progress',
    schema: z.object({ stageIndex: z.number().int().min(0).lt(tourStages.length) }),
    createState: () => ({ stageIndex: 0 }),
  });
}

export const [useTourProgressStore, provideTourProgressStore] = createStoreContext<TourProgressStore>('tour progress');
