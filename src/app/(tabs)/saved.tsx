import type { ReactElement } from 'react';

import { TabScreen } from '@/components/tab-screen';

export default function SavedRoute(): ReactElement {
  return <TabScreen tab="saved" title="Saved" />;
}
