import type { ReactElement } from 'react';

import { Dialog } from '../dialog';

export interface DeleteConfirmation {
  title: string;
  message: string;
}

interface DeleteDialogProps<Item> extends DeleteConfirmation {
  /** The record that awaits confirmation. The dialog is closed while it is undefined. */
  record: Item | undefined;
  onDelete: (record: Item) => void;
  onClose: () => void;
}

export function DeleteDialog<Item>({
  record,
  onDelete,
  onClose,
  ...confirmation
}: DeleteDialogProps<Item>): ReactElement {
  function confirmDeletion(): void {
    onClose();
    if (record !== undefined) onDelete(record);
  }

  return (
    <Dialog
      {...confirmation}
      isOpen={record !== undefined}
      isDestructive
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
