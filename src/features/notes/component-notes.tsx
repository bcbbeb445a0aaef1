import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { DeleteDialog } from '@/components/saved-list/delete-dialog';
import { useUndoableDeletion } from '@/components/saved-list/use-undoable-deletion';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { useRecords } from '@/utils/storage/use-records';

import { formatNoteCaption } from './format-note-caption';
import { NOTE_DELETE_CONFIRMATION, NOTE_DELETED_MESSAGE } from './note-deletion';
import { NoteDraftList } from './note-draft-list';
import { useNoteDraftActions } from './note-draft-store';
import { useNoteStore, type Note } from './note-store';

/** The card's scroll view is not virtualized, so notes are mounted a page at a time. */
const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 20;

/** The part of a component card that lists the component's drafts and notes. Renders nothing without either. */
export function ComponentNotes({ componentId }: { componentId: string }): ReactElement {
  return (
    <>
      <NoteDraftList componentId={componentId} />
      <SavedNotes componentId={componentId} />
    </>
  );
}

/** Newest first, except that the note named by the route's `noteId` parameter leads. */
function SavedNotes({ componentId }: { componentId: string }): ReactElement | null {
  const store = useNoteStore();
  const { noteId } = useLocalSearchParams<{ noteId?: string }>();
  const notes = useRecords(store)
    .filter((note) => note.componentId === componentId)
    .sort((a, b) => Number(b.id === noteId) - Number(a.id === noteId));
  const deleteWithUndo = useUndoableDeletion(store);
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const [noteToConfirm, setNoteToConfirm] = useState<Note>();

  if (notes.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title="Your notes" />
      {notes.slice(0, visibleCount).map((note) => (
        <NoteCard key={note.id} note={note} onDelete={() => setNoteToConfirm(note)} />
      ))}
      {notes.length > visibleCount && (
        <Button
          label={`Show older notes (${notes.length - visibleCount})`}
          variant="ghost"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <DeleteDialog
        {...NOTE_DELETE_CONFIRMATION}
        record={noteToConfirm}
        onDelete={(note) => deleteWithUndo(note, NOTE_DELETED_MESSAGE)}
        onClose={() => setNoteToConfirm(undefined)}
      />
    </View>
  );
}

function NoteCard({ note, onDelete }: { note: Note; onDelete: () => void }): ReactElement {
  const { openEditor } = useNoteDraftActions();
  return (
    <Card style={styles.card}>
      <Text selectable>{note.body}</Text>
      <View style={styles.footer}>
        <Text variant="caption" color={colors.textTertiary} style={styles.date}>
          {formatNoteCaption(note)}
        </Text>
        <IconButton icon={Pencil} label="Edit note" variant="compact" onPress={() => openEditor(note)} />
        <IconButton icon={Trash} label="Delete note" variant="compact" onPress={onDelete} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingTop: spacing.md, paddingBottom: 0, backgroundColor: colors.surfaceRaised },
  footer: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  date: { flex: 1 },
});
