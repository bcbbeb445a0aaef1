import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { StoredRecord } from '@/utils/storage/collection-format';
import type { PersistedCollection } from '@/utils/storage/persisted-collection';
import { createSaveFailure } from '@/utils/storage/save-result';

import { Button } from '../button';
import { Callout } from '../callout';

/** Explains why stored records are missing from a list. Renders nothing when all of them were read. */
export function CollectionNotice<Item extends StoredRecord>({
  collection,
}: {
  collection: PersistedCollection<Item>;
}): ReactElement | null {
  const { status, invalidRecords } = useStore(collection);
  const { pluralName } = collection.definition;

  if (status === 'unread') {
    return (
      <Callout tone="warning" title={`Couldn't load your ${pluralName}`} message="Nothing has been deleted.">
        <Button label="Try again" icon={RotateCcw} onPress={collection.retryRead} />
      </Callout>
    );
  }
  if (status === 'newerVersion') {
    return <Callout tone="warning" title="Update needed" message={createSaveFailure(status, pluralName).message} />;
  }
  if (status === 'corrupt' || invalidRecords.length > 0) {
    return (
      <Callout
        tone="warning"
        title={`Some ${pluralName} can't be read`}
        message={`They stay on this device, and new ${pluralName} save as usual.`}
      />
    );
  }
  return null;
}
