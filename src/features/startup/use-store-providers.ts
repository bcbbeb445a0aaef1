import { useEffect, useState } from 'react';

import { provideDeleteAllData } from '@/features/about/delete-all-data-context';
import type { StoreProvider } from '@/utils/create-store-context';
import { createErasableStorage } from '@/utils/storage/erasable-storage';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';

import { createAppStores } from './create-app-stores';

/**
 * Returns the providers of the app's stores, or undefined until they have hydrated. Deleting all data replaces every
 * store, so none needs reset logic. The old stores keep the erased storage, which rejects their writes.
 */
export function useStoreProviders(deviceStorage: KeyValueStorage): StoreProvider[] | undefined {
  const [storeProviders, setStoreProviders] = useState<StoreProvider[]>();

  useEffect(() => {
    async function loadStores(): Promise<void> {
      const storage = createErasableStorage(deviceStorage);
      const deleteAllData = (): Promise<void> => storage.eraseAllItems().finally(loadStores);
      setStoreProviders([...(await createAppStores(storage)), await provideDeleteAllData(deleteAllData)]);
    }
    void loadStores();
  }, [deviceStorage]);

  return storeProviders;
}
