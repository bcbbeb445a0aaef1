import { z } from 'zod/v3';
import { useStore, type StoreApi } from 'zustand';

import { components, findComponent } from '@/features/catalog/components';
import { createStoreContext } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';
import { createPersistedStore } from '@/utils/storage/persisted-store';

export const VIEW_STATE_KEY = 'switchyard.view-state';

const viewStateSchema = z.object({
  hiddenComponentIds: z.array(z.string()).transform((ids) => [...new Set(ids)].filter(findComponent)),
  xray: z.boolean(),
  energized: z.boolean(),
  isHintDismissed: z.boolean().default(false),
});

interface ViewStore extends z.infer<typeof viewStateSchema> {
  setComponentsVisible: (componentIds: readonly string[], isVisible: boolean) => void;
  setAllVisible: (isVisible: boolean) => void;
  toggleXray: () => void;
  toggleEnergized: () => void;
  dismissHint: () => void;
}

export const [useViewStore, provideViewStore] = createStoreContext<StoreApi<ViewStore>>('view state');

export function createViewStore(storage: KeyValueStorage): Promise<StoreApi<ViewStore>> {
  return createPersistedStore<ViewStore>(storage, {
    storageKey: VIEW_STATE_KEY,
    schema: viewStateSchema,
    createState: (set) => ({
      hiddenComponentIds: [],
      xray: false,
      energized: false,
      isHintDismissed: false,
      setComponentsVisible: (componentIds, isVisible) =>
        set(({ hiddenComponentIds }) => {
          const otherIds = hiddenComponentIds.filter((id) => !componentIds.includes(id));
          return { hiddenComponentIds: isVisible ? otherIds : [...otherIds, ...componentIds] };
        }),
      setAllVisible: (isVisible) => set({ hiddenComponentIds: isVisible ? [] : components.map(({ id }) => id) }),
      toggleXray: () => set(({ xray }) => ({ xray: !xray })),
      toggleEnergized: () => set(({ energized }) => ({ energized: !energized })),
      dismissHint: () => set({ isHintDismissed: true }),
    }),
  });
}

export function useViewState<Value>(selectValue: (state: ViewStore) => Value): Value {
  return useStore(useViewStore(), selectValue);
}
