import type { ReactElement } from 'react';

import { TabScreen } from '@/components/tab-screen';

export default function LibraryRoute(): ReactElement {
  return <TabScreen tab="library" title="Library" />;
}
