import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { createId } from '@/utils/create-id';

import { useNoteDraftStore } from './note-draft-store';
import { useNoteStore } from './note-store';

interface AddNoteButtonProps {
  componentId: string;
  deviceTag?: string;
  /** Omits the label, for a header. */
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opens the editor on a new note, or on the device's draft of one. */
export function AddNoteButton({ componentId, deviceTag, isIconOnly, style }: AddNoteButtonProps): ReactElement {
  const noteStore = useNoteStore();
  const draftStore = useNoteDraftStore();

  function openNewNote(): void {
    const { drafts, actions } = draftStore.getState();
    const savedIds = new Set(noteStore.getState().records.map(({ id }) => id));
    const newNoteDraft = drafts.find(
      (draft) => draft.componentId === componentId && draft.deviceTag === deviceTag && !savedIds.has(draft.id),
    );
    actions.openEditor(
      newNoteDraft ?? { id: createId(), componentId, deviceTag, body: '', createdAt: new Date().toISOString() },
    );
  }

  const buttonProps = { icon: NotebookPen, onPress: openNewNote, style };
  return isIconOnly ? (
    <IconButton label="Add note" {...buttonProps} />
  ) : (
    <Button label="Note" aria-label="Add note" {...buttonProps} />
  );
}
