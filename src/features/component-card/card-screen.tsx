import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { NotFoundScreen } from '@/components/not-found-screen';
import { StackScreen } from '@/components/stack-screen';
import { findComponent } from '@/features/catalog/components';
import { getComponentDevices } from '@/features/station/devices';

import { CardPage } from './card-page';

export function CardScreen(): ReactElement {
  const { id, deviceTag } = useLocalSearchParams<{ id: string; deviceTag?: string }>();
  const { isWide, isLandscape } = useBreakpoints();
  const [isNameHidden, setIsNameHidden] = useState(false);
  const component = findComponent(id);
  if (!component) return <NotFoundScreen subject="Component" />;
  const { tag } = getComponentDevices(id).find((device) => device.tag === deviceTag) ?? component;
  return (
    <StackScreen title="Reference card" pinnedTitle={isNameHidden ? component.name : undefined}>
      <CardPage
        key={tag}
        initialTag={tag}
        hasPicturePane={isWide && isLandscape}
        onNameHiddenChange={setIsNameHidden}
      />
    </StackScreen>
  );
}
