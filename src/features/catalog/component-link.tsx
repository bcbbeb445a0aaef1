import Box from 'lucide-react-native/icons/box';
import type { ReactElement } from 'react';

import { LinkButton } from '@/components/link-button';

import { getComponent } from './components';
import { getCardHref } from './get-card-href';

/** Opens a component's card. */
export function ComponentLink({ componentId, deviceTag }: { componentId: string; deviceTag?: string }): ReactElement {
  return <LinkButton label={getComponent(componentId).name} icon={Box} href={getCardHref(componentId, deviceTag)} />;
}
