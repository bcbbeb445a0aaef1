import Box from 'lucide-react-native/icons/box';
import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { useOpenTab } from '@/components/use-open-tab';

/** The empty state of a segment. `action` defaults to opening Explore. */
export function NothingSaved(props: Omit<ComponentProps<typeof EmptyState>, 'title'>): ReactElement {
  const openTab = useOpenTab();
  const exploreAction = { label: 'Explore the substation', icon: Box, onPress: (): void => openTab('/') };
  return <EmptyState title="Nothing saved yet" action={exploreAction} {...props} />;
}
