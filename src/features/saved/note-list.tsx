import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { SavedList } from '@/components/saved-list/saved-list';
import type { SavedRowContent } from '@/components/saved-list/saved-row';
import { NOTE_DELETE_CONFIRMATION, NOTE_DELETED_MESSAGE } from '@/features/notes/note-deletion';
import { useNoteStore, type Note } from '@/features/notes/note-store';

import { NothingSaved } from './nothing-saved';
import { getComponentSource } from './row-sources';

function getNoteRowContent({ componentId, body, createdAt }: Note): SavedRowContent {
  return { ...getComponentSource(componentId), body, timestamp: createdAt };
}

export function NoteList(): ReactElement {
  return (
    <SavedList
      collection={useNoteStore()}
      getRowContent={getNoteRowContent}
      deletedMessage={NOTE_DELETED_MESSAGE}
      confirmation={NOTE_DELETE_CONFIRMATION}
      emptyState={
        <NothingSaved
          icon={NotebookPen}
          message="Tap Note on a component's card to write down a reading, a reminder or a question."
        />
      }
    />
  );
}
