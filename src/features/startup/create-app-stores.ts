import { createToastStore, provideToastStore } from '@/components/toast/toast-store';
import type { StoreProvider } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';

/** Creates every store, and resolves to their providers once all have hydrated from `storage`. */
export function createAppStores(storage: KeyValueStorage): Promise<StoreProvider[]> {
  return Promise.all([
    // Stores that depend on each other are created above this list.
    provideToastStore(createToastStore()),
  ]);
}
