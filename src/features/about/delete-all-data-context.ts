import { createStoreContext } from '@/utils/create-store-context';

/**
 * Removes every stored key and replaces every store with a new one. If the removal fails, it rejects after the new
 * stores have loaded what is left.
 */
type DeleteAllData = () => Promise<void>;

export const [useDeleteAllData, provideDeleteAllData] = createStoreContext<DeleteAllData>('delete all data');
