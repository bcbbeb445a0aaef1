import { router } from 'expo-router';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { StoredRecord } from '@/utils/storage/collection-format';
import type { PersistedCollection } from '@/utils/storage/persisted-collection';
import { useRecords } from '@/utils/storage/use-records';

import { useIsAlwaysWide } from '../breakpoints';
import { Button } from '../button';
import { DoubleTapGuard } from '../double-tap-guard';
import { useScrollProps } from '../scroll-content';
import { SplitLayout } from '../split-layout';
import { Text } from '../text';
import { colors, spacing } from '../theme';
import { CollectionNotice } from './collection-notice';
import { DeleteDialog, type DeleteConfirmation } from './delete-dialog';
import { SavedRow, type SavedRowContent } from './saved-row';
import { useScrollAnchor } from './use-scroll-anchor';
import { useUndoableDeletion } from './use-undoable-deletion';

/** In viewport heights. Each mounted row holds gesture handlers and animated styles, so the default of 21 is costly. */
const RENDER_WINDOW_SIZE = 5;

// The assertion restores the type parameter that `memo` drops.
const MemoizedSavedRow = memo(SavedRow) as typeof SavedRow;

interface SavedListProps<Item extends StoredRecord> {
  collection: PersistedCollection<Item>;
  /** Must keep its identity between renders. */
  getRowContent: (record: Item) => SavedRowContent;
  /** Starts the undo toast, as in "Note deleted". The row's title follows. */
  deletedMessage: string;
  /** Makes deletion ask first. */
  confirmation?: DeleteConfirmation;
  /** Shown above the records, and above `emptyState`. */
  header?: ReactElement;
  emptyState: ReactElement;
}

/**
 * A virtualized list of a collection's records, newest first. A tablet shows the selected record beside the list, and
 * a phone opens it as a screen.
 */
export function SavedList<Item extends StoredRecord>({
  collection,
  getRowContent,
  deletedMessage,
  confirmation,
  header,
  emptyState,
}: SavedListProps<Item>): ReactElement {
  const records = useRecords(collection);
  const deleteWithUndo = useUndoableDeletion(collection);
  const [isEditing, setIsEditing] = useState(false);
  const [recordToConfirm, setRecordToConfirm] = useState<Item>();
  const scrollProps = useScrollProps({ isWide: true });
  const anchorProps = useScrollAnchor<Item>();
  const [pressedId, setPressedId] = useState<string>();
  const hasDetail = useIsAlwaysWide();
  const selectedRecord = hasDetail ? (records.find(({ id }) => id === pressedId) ?? records.at(0)) : undefined;

  if (isEditing && records.length === 0) setIsEditing(false);

  const openRecord = useCallback(
    (record: Item) => {
      const { href } = getRowContent(record);
      if (hasDetail) setPressedId(record.id);
      else if (href !== undefined) router.navigate(href);
    },
    [getRowContent, hasDetail],
  );

  const deleteRecord = useCallback(
    (record: Item) => deleteWithUndo(record, `${deletedMessage}: ${getRowContent(record).title}`),
    [deleteWithUndo, deletedMessage, getRowContent],
  );

  const requestDeletion = useCallback(
    async (record: Item) => (confirmation ? setRecordToConfirm(record) : deleteRecord(record)),
    [confirmation, deleteRecord],
  );

  const listHeader = (
    <>
      <CollectionNotice collection={collection} />
      {header}
      {records.length > 0 && (
        <View style={styles.toolbar}>
          <Text variant="caption" color={colors.textTertiary} style={styles.summary}>
            {`${records.length} saved · Swipe left to delete`}
          </Text>
          <Button
            label={isEditing ? 'Done' : 'Edit'}
            variant="ghost"
            color={colors.textPrimary}
            onPress={() => setIsEditing(!isEditing)}
            style={styles.editButton}
          />
        </View>
      )}
    </>
  );

  const list = (
    <FlatList
      {...scrollProps}
      {...anchorProps}
      data={records}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <MemoizedSavedRow
            record={item}
            getContent={getRowContent}
            isSelected={selectedRecord && item === selectedRecord}
            hasDeleteButton={isEditing}
            onOpen={openRecord}
            onDelete={requestDeletion}
          />
        </View>
      )}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
    />
  );

  return (
    <>
      {selectedRecord ? (
        <SplitLayout
          list={list}
          detail={
            <DoubleTapGuard key={selectedRecord.id} style={styles.detail}>
              {getRowContent(selectedRecord).detail}
            </DoubleTapGuard>
          }
        />
      ) : (
        list
      )}
      {confirmation && (
        <DeleteDialog
          {...confirmation}
          record={recordToConfirm}
          onDelete={deleteRecord}
          onClose={() => setRecordToConfirm(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  editButton: { marginRight: -spacing.md },
  detail: { flex: 1 },
  cell: { paddingBottom: spacing.sm },
  // The empty state brings its own padding.
  emptyState: { flexGrow: 1, marginHorizontal: -spacing.screen, marginBottom: -spacing.screen },
});
