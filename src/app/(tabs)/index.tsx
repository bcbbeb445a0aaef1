import type { ReactElement } from 'react';

import { TabScreen } from '@/components/tab-screen';

export default function ExploreRoute(): ReactElement {
  return <TabScreen tab="explore" title="Explore" />;
}
