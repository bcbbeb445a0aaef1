import { z } from 'zod/v3';

import { createStoreContext } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';
import { createPersistedCollection, type PersistedCollection } from '@/utils/storage/persisted-collection';

const bookmarkSchema = z.object({
  id: z.string().min(1),
  targetType: z.enum(['component', 'term', 'violation']),
  targetId: z.string().min(1),
  createdAt: z.string().datetime(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
export type BookmarkTarget = Pick<Bookmark, 'targetType' | 'targetId'>;
export type BookmarkStore = PersistedCollection<Bookmark>;

export function createBookmarkStore(storage: KeyValueStorage): Promise<BookmarkStore> {
  return createPersistedCollection(storage, {
    storageKey: 'switchyard.bookmarks',
    pluralName: 'bookmarks',
    recordSchema: bookmarkSchema,
    getTimestamp: (bookmark) => bookmark.createdAt,
    getUniqueKey: ({ targetType, targetId }) => `${targetType}:${targetId}`,
  });
}

export const [useBookmarkStore, provideBookmarkStore] = createStoreContext<BookmarkStore>('bookmarks');
