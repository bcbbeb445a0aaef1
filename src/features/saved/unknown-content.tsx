import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';

/** The detail of a record that refers to content which this release lacks. */
export function UnknownContent(): ReactElement {
  return (
    <EmptyState
      icon={Unplug}
      title="Not in this version"
      message="This item stays on your device, but this version of the app can't open it."
    />
  );
}
