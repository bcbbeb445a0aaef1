import type { ReactElement } from 'react';

import { StackScreen } from '@/components/stack-screen';

import { ComponentBrowser } from './component-browser';

export function ComponentsScreen(): ReactElement {
  return (
    <StackScreen title="Components">
      <ComponentBrowser />
    </StackScreen>
  );
}
