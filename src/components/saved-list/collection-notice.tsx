import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { StoredRecord } from '@/utils/storage/collection-format';
import type { PersistedCollection } from '@/utils/storage/persisted-collection';
import { createSaveFailure } from '@/utils/storage/save-result';

import { Button } from '../button';
import { Callout } from '../callout';
import { useToast } from '../toast/toast-store';

/** Explains why stored records are missing from a list. Renders nothing when all of them were read. */
export function CollectionNotice<Item extends StoredRecord>({
  collection,
}: {
  collection: PersistedCollection<Item>;
}): ReactElement | null {
  const { status, invalidRecords, hasCorruptionNotice } = useStore(collection);
  const { pluralName } = collection.definition;
  const { showToast } = useToast();

  async function dismissNotice(): Promise<void> {
    const result = await collection.dismissCorruptionNotice();
    if (!result.ok) showToast({ message: result.message, tone: 'danger' });
  }

  if (status === 'unread') {
    return (
      <Callout tone="warning" title={`Couldn't load your ${pluralName}`} message="Nothing has been deleted.">
        <Button label="Try again" icon={RotateCcw} onPress={collection.retryRead} style={styles.button} />
      </Callout>
    );
  }
  if (status === 'newerVersion') {
    return <Callout tone="warning" title="Update needed" message={createSaveFailure(status, pluralName).message} />;
  }
  if (hasCorruptionNotice) {
    return (
      <Callout
        tone="warning"
        title={`Your earlier ${pluralName} can't be opened`}
        message={`Their data on this device was damaged, so this list has started over. The damaged data has not been erased, and new ${pluralName} save as usual.`}
      >
        <Button label="Got it" onPress={dismissNotice} style={styles.button} />
      </Callout>
    );
  }
  if (invalidRecords.length > 0) {
    return (
      <Callout
        tone="warning"
        title={`${invalidRecords.length} of your ${pluralName} can't be opened`}
        message={`The damaged data stays on this device. Your other ${pluralName} are not affected.`}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
