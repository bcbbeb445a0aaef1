import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { SavedList } from '@/components/saved-list/saved-list';
import type { SavedRowContent } from '@/components/saved-list/saved-row';
import { useBookmarkStore, type Bookmark } from '@/features/bookmarks/bookmark-store';

import { BookmarkDetail } from './bookmark-detail';
import { NothingSaved } from './nothing-saved';
import { getComponentSource, getTermSource, getViolationSource, type RowSource } from './row-sources';

const SOURCE_RESOLVERS: Record<Bookmark['targetType'], (targetId: string) => RowSource> = {
  component: getComponentSource,
  term: getTermSource,
  violation: getViolationSource,
};

function getBookmarkRowContent({ targetType, targetId, createdAt }: Bookmark): SavedRowContent {
  return {
    ...SOURCE_RESOLVERS[targetType](targetId),
    timestamp: createdAt,
    detail: <BookmarkDetail targetType={targetType} targetId={targetId} />,
  };
}

export function BookmarkList(): ReactElement {
  return (
    <SavedList
      collection={useBookmarkStore()}
      getRowContent={getBookmarkRowContent}
      deletedMessage="Bookmark deleted"
      emptyState={
        <NothingSaved
          icon={BookmarkIcon}
          message="Tap Bookmark on a component, a term or a violation to keep it here."
        />
      }
    />
  );
}
