import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useBreakpoints } from '@/components/breakpoints';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { colors, sizes, spacing } from '@/components/theme';
import { useToast } from '@/components/toast/toast-store';
import { getComponent } from '@/features/catalog/components';
import { countTrimmedCharacters } from '@/utils/count-trimmed-characters';

import { useNoteDraftActions, useNoteDraftStore, type NoteDraft } from './note-draft-store';
import { getNoteBodyError, MAX_NOTE_LENGTH, useNoteStore, type Note } from './note-store';

/** Shows the editor of the open draft. It is mounted once, above the routes, so that no layout change can close it. */
export function NoteEditorHost(): ReactElement | null {
  const draft = useStore(useNoteDraftStore(), ({ drafts, openNoteId }) =>
    drafts.find(({ noteId }) => noteId === openNoteId),
  );
  return draft ? <NoteEditor key={draft.noteId} draft={draft} /> : null;
}

function NoteEditor({ draft }: { draft: NoteDraft }): ReactElement {
  const { noteId, componentId, body, savedNote } = draft;
  const store = useNoteStore();
  const { closeEditor, setDraftBody, removeDraft } = useNoteDraftActions();
  const { showToast } = useToast();
  const { isNarrow, isShort } = useBreakpoints();

  const savedBody = savedNote?.body ?? '';
  const hasChanges = body.trim() !== savedBody.trim();
  const length = countTrimmedCharacters(body);
  const [isResumed, setIsResumed] = useState(hasChanges);
  const [saveError, setSaveError] = useState<string>();

  function changeBody(nextBody: string): void {
    setDraftBody(noteId, nextBody);
    setSaveError(undefined);
    setIsResumed(false);
  }

  function dismissEditor(): void {
    if (!hasChanges) return removeDraft(noteId);
    closeEditor();
    showToast({ message: 'Draft kept until you close the app' });
  }

  function showSaveError(message: string): void {
    // On a small or landscape screen, the keyboard leaves no room for the message below the field.
    Keyboard.dismiss();
    setSaveError(message);
  }

  async function saveNote(): Promise<void> {
    const bodyError = getNoteBodyError(body);
    if (bodyError) return showSaveError(bodyError);
    if (!hasChanges) return removeDraft(noteId);

    const result = await store.saveRecord(createNote(draft));
    if (!result.ok) return showSaveError(result.message);
    removeDraft(noteId);
    showToast({ message: 'Note saved', tone: 'success' });
  }

  return (
    <Dialog
      isOpen
      title={savedNote ? 'Edit note' : 'New note'}
      confirmLabel="Save"
      onConfirm={saveNote}
      onCancel={dismissEditor}
    >
      <TextField
        label={`Note on ${getComponent(componentId).name}`}
        placeholder="Readings, reminders, questions"
        value={body}
        onChangeText={changeBody}
        counter={{ count: length, limit: MAX_NOTE_LENGTH }}
        error={length > MAX_NOTE_LENGTH ? getNoteBodyError(body) : saveError}
        multiline
        autoFocus
        style={!isNarrow && !isShort && styles.tallInput}
      />
      {isResumed && (
        <View style={styles.draftRow}>
          <Text variant="caption" color={colors.textSecondary} style={styles.draftText}>
            Unsaved draft restored
          </Text>
          <Button label="Discard" variant="ghost" color={colors.danger} onPress={() => changeBody(savedBody)} />
        </View>
      )}
    </Dialog>
  );
}

function createNote({ noteId, componentId, body, savedNote }: NoteDraft): Note {
  const timestamp = new Date().toISOString();
  return { id: noteId, componentId, createdAt: timestamp, ...savedNote, body: body.trim(), updatedAt: timestamp };
}

const styles = StyleSheet.create({
  tallInput: { height: sizes.tallMultilineField },
  draftRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  draftText: { flex: 1 },
});
