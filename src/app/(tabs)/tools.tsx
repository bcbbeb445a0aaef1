import type { ReactElement } from 'react';

import { TabScreen } from '@/components/tab-screen';

export default function ToolsRoute(): ReactElement {
  return <TabScreen tab="tools" title="Tools" />;
}
