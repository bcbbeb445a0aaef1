import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Dialog } from '@/components/dialog';
import { useAnnouncement } from '@/components/use-announcement';

import { useDeleteAllData } from './delete-all-data-context';

const OUTCOMES = {
  succeeded: { tone: 'success', title: 'All data deleted', message: 'Nothing you saved is left in Switchyard.' },
  failed: { tone: 'danger', title: "Couldn't delete, try again", message: 'Some data is still on this device.' },
} as const;

type DeletionStatus = 'idle' | 'confirming' | 'deleting' | keyof typeof OUTCOMES;

export function DeleteAllDataButton(): ReactElement {
  const deleteAllData = useDeleteAllData();
  const [status, setStatus] = useState<DeletionStatus>('idle');
  const outcome = status === 'succeeded' || status === 'failed' ? OUTCOMES[status] : undefined;
  useAnnouncement(outcome?.title);

  async function confirmDeletion(): Promise<void> {
    setStatus('deleting');
    try {
      await deleteAllData();
      setStatus('succeeded');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      {outcome && <Callout {...outcome} />}
      <Button
        label="Delete all my data"
        variant="danger"
        size="large"
        icon={Trash}
        disabled={status === 'deleting'}
        onPress={() => setStatus('confirming')}
      />
      <Dialog
        isOpen={status === 'confirming'}
        title="Delete all your data?"
        message="This can't be undone. It removes every bookmark, note, scenario and quiz attempt, and resets the tour and the 3D view."
        confirmLabel="Delete all"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setStatus('idle')}
      />
    </>
  );
}
