import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { SavedList } from '@/components/saved-list/saved-list';
import type { SavedRowContent } from '@/components/saved-list/saved-row';
import { NOTE_DELETE_CONFIRMATION, NOTE_DELETED_MESSAGE } from '@/features/notes/note-deletion';
import { NoteDetail } from '@/features/notes/note-detail';
import { NoteDraftList } from '@/features/notes/note-draft-list';
import { useNoteStore, type Note } from '@/features/notes/note-store';

import { NothingSaved } from './nothing-saved';
import { getComponentSource } from './row-sources';
import { UnknownContent } from './unknown-content';

function getNoteRowContent(note: Note): SavedRowContent {
  const { id: noteId, componentId, deviceTag, body, createdAt } = note;
  const content = { ...getComponentSource(componentId), body, timestamp: createdAt };
  if (content.href === undefined) return { ...content, detail: <UnknownContent /> };
  return {
    ...content,
    subtitle: deviceTag ? `${deviceTag} · ${content.subtitle}` : content.subtitle,
    href: { pathname: '/components/[id]', params: { id: componentId, deviceTag, noteId } },
    detail: <NoteDetail note={note} />,
  };
}

export function NoteList(): ReactElement {
  return (
    <SavedList
      collection={useNoteStore()}
      getRowContent={getNoteRowContent}
      deletedMessage={NOTE_DELETED_MESSAGE}
      confirmation={NOTE_DELETE_CONFIRMATION}
      header={<NoteDraftList />}
      emptyState={
        <NothingSaved
          icon={NotebookPen}
          message="Tap Note on a component's card to write down a reading, a reminder or a question."
        />
      }
    />
  );
}
