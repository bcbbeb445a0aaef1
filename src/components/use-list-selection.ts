import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useBreakpoints } from './breakpoints';
import { useRetainedState } from './navigation/suspended-stack';

interface ListSelection<Item> {
  /** The item that was pressed last if it is still listed, and otherwise the first. */
  selectedItem: Item | undefined;
  getRowProps: (item: Item) => { isSelected: boolean | undefined; onPress: () => void };
}

/**
 * The selection of a `SplitLayout`. The pressed item opens as its own screen as soon as there is no detail pane: at
 * once on a narrow layout, and after a rotation on a wide one.
 */
export function useListSelection<Item>(items: readonly Item[], getHref: (item: Item) => Href): ListSelection<Item> {
  const { isWide } = useBreakpoints();
  const isFocused = useIsFocused();
  const pendingHref = useRef<Href>(undefined);
  const [pressedItem, setPressedItem] = useRetainedState<Item | undefined>('pressedItem', undefined);
  const selectedItem = items.find((item) => item === pressedItem) ?? items.at(0);

  useEffect(() => {
    if (isWide || !isFocused || pendingHref.current === undefined) return;
    router.navigate(pendingHref.current);
    pendingHref.current = undefined;
  }, [isWide, isFocused]);

  function openItem(item: Item): void {
    Keyboard.dismiss();
    setPressedItem(item);
    if (isWide) pendingHref.current = getHref(item);
    else router.navigate(getHref(item));
  }

  return {
    selectedItem,
    getRowProps: (item) => ({ isSelected: isWide ? item === selectedItem : undefined, onPress: () => openItem(item) }),
  };
}
