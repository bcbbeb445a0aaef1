import type { ReactElement } from 'react';

import { TabScreen } from '@/components/tab-screen';

export default function LearnRoute(): ReactElement {
  return <TabScreen tab="learn" title="Learn" />;
}
