import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { colors } from '@/components/theme';
import { useToast } from '@/components/toast/toast-store';
import { createId } from '@/utils/create-id';
import { useRecords } from '@/utils/storage/use-records';

import { useBookmarkStore, type BookmarkTarget } from './bookmark-store';

interface BookmarkButtonProps extends BookmarkTarget {
  /** Omits the label, for a header. */
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Toggles the target's bookmark. The label keeps its width in both states, so a row of buttons does not shift. */
export function BookmarkButton({ targetType, targetId, isIconOnly, style }: BookmarkButtonProps): ReactElement {
  const store = useBookmarkStore();
  const bookmark = useRecords(store).find((record) => record.targetType === targetType && record.targetId === targetId);
  const { showToast } = useToast();

  async function toggleBookmark(): Promise<void> {
    const result = bookmark
      ? await store.deleteRecord(bookmark.id)
      : await store.saveRecord({ id: createId(), targetType, targetId, createdAt: new Date().toISOString() });
    if (result.ok) showToast({ message: bookmark ? 'Bookmark removed' : 'Bookmark saved', tone: 'success' });
    else showToast({ message: result.message, tone: 'danger' });
  }

  const accessibleName = bookmark ? 'Remove bookmark' : 'Bookmark';
  const buttonProps = {
    icon: BookmarkIcon,
    isIconFilled: bookmark !== undefined,
    color: bookmark ? colors.accent : colors.textPrimary,
    onPress: toggleBookmark,
    style,
  };
  return isIconOnly ? (
    <IconButton label={accessibleName} {...buttonProps} />
  ) : (
    <Button label="Bookmark" aria-label={accessibleName} {...buttonProps} />
  );
}
