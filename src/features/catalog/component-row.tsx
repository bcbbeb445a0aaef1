import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';

import { getComponent } from './components';
import { getCardHref } from './get-card-href';
import { getComponentThumbnail } from './thumbnails';

type ComponentRowProps = { componentId: string } & Partial<ComponentProps<typeof ListRow>>;

/** A row with a component's thumbnail. By default it shows the classification and opens the card. */
export function ComponentRow({ componentId, ...rowProps }: ComponentRowProps): ReactElement {
  const { name, classification } = getComponent(componentId);
  return (
    <ListRow
      title={name}
      subtitle={classification}
      image={getComponentThumbnail(componentId)}
      onPress={() => router.navigate(getCardHref(componentId))}
      {...rowProps}
    />
  );
}

export function ComponentList({ componentIds }: { componentIds: readonly string[] }): ReactElement {
  return (
    <ListGroup>
      {componentIds.map((componentId) => (
        <ComponentRow key={componentId} componentId={componentId} />
      ))}
    </ListGroup>
  );
}
