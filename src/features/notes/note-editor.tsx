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
import { useRecords } from '@/utils/storage/use-records';

import { useNoteDraftActions, useNoteDraftStore, type NoteDraft } from './note-draft-store';
import { getNoteBodyError, MAX_NOTE_LENGTH, useNoteStore, type Note } from './note-store';

/** Shows the editor of the open draft. It is mounted once, above the routes, so that no layout change can close it. */
export function NoteEditorHost(): ReactElement | null {
  const draft = useStore(useNoteDraftStore(), (state) => state.openedDraft);
  return draft ? <NoteEditor key={draft.id} initialDraft={draft} /> : null;
}

function NoteEditor({ initialDraft }: { initialDraft: NoteDraft }): ReactElement {
  const { id, componentId, deviceTag } = initialDraft;
  const store = useNoteStore();
  const savedNote = useRecords(store).find((note) => note.id === id);
  const { closeEditor, saveDraft, deleteDraft } = useNoteDraftActions();
  const { showToast } = useToast();
  const { isNarrow, isShort } = useBreakpoints();

  const savedBody = savedNote?.body ?? '';
  const isChanged = (text: string): boolean => text.trim() !== savedBody.trim();
  const [body, setBody] = useState(initialDraft.body);
  const [isResumed, setIsResumed] = useState(isChanged(body));
  const [saveError, setSaveError] = useState<string>();
  const length = countTrimmedCharacters(body);

  function changeBody(nextBody: string): void {
    setBody(nextBody);
    setSaveError(undefined);
    setIsResumed(false);
    if (isChanged(nextBody)) void saveDraft({ ...initialDraft, body: nextBody });
    else deleteDraft(id);
  }

  function closeWithoutDraft(): void {
    deleteDraft(id);
    closeEditor();
  }

  async function dismissEditor(): Promise<void> {
    if (!isChanged(body)) return closeWithoutDraft();
    closeEditor();
    const result = await saveDraft({ ...initialDraft, body });
    if (result.ok) showToast({ message: 'Kept as a draft' });
    else showToast({ message: "Couldn't store the draft. It stays until you close the app.", tone: 'danger' });
  }

  function showSaveError(message: string): void {
    // On a small or landscape screen, the keyboard leaves no room for the message below the field.
    Keyboard.dismiss();
    setSaveError(message);
  }

  async function saveNote(): Promise<void> {
    const bodyError = getNoteBodyError(body);
    if (bodyError) return showSaveError(bodyError);
    if (!isChanged(body)) return closeWithoutDraft();

    const result = await store.saveRecord(createNote({ ...initialDraft, body }, savedNote));
    if (!result.ok) return showSaveError(result.message);
    closeWithoutDraft();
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
        label={`Note on ${getComponent(componentId).name}${deviceTag ? ` ${deviceTag}` : ''}`}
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

function createNote(draft: NoteDraft, savedNote: Note | undefined): Note {
  const timestamp = new Date().toISOString();
  return { ...draft, createdAt: timestamp, ...savedNote, body: draft.body.trim(), updatedAt: timestamp };
}

const styles = StyleSheet.create({
  tallInput: { height: sizes.tallMultilineField },
  draftRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  draftText: { flex: 1 },
});
