import type { DeleteConfirmation } from '@/components/saved-list/delete-dialog';

export const NOTE_DELETE_CONFIRMATION: DeleteConfirmation = {
  title: 'Delete this note?',
  message: 'It will be removed from its component card and from Saved.',
};

export const NOTE_DELETED_MESSAGE = 'Note deleted';
