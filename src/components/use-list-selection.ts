import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useBreakpoints } from './breakpoints';

interface ListSelection<Item> {
  /** The item that was pressed last if it is still listed, and otherwise the first. */
  selectedItem: Item | undefined;
  getRowProps: (item: Item) => { isSelected: boolean | undefined; onPress: () => void };
}

/** The selection of a `SplitLayout`. Where it has no detail pane, a press opens the item's own screen. */
export function useListSelection<Item>(items: readonly Item[], getHref: (item: Item) => Href): ListSelection<Item> {
  const { isWide } = useBreakpoints();
  const [pressedItem, setPressedItem] = useState<Item>();
  const selectedItem = items.find((item) => item === pressedItem) ?? items.at(0);

  function openItem(item: Item): void {
    Keyboard.dismiss();
    setPressedItem(item);
    if (!isWide) router.navigate(getHref(item));
  }

  return {
    selectedItem,
    getRowProps: (item) => ({ isSelected: isWide ? item === selectedItem : undefined, onPress: () => openItem(item) }),
  };
}
