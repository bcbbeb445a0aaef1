import { useEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions, type FlatList, type FlatListProps, type ViewToken } from 'react-native';

import { useLayoutSize } from '../use-layout-size';

interface ScrollAnchorProps<Item> extends Pick<
  FlatListProps<Item>,
  'onLayout' | 'onViewableItemsChanged' | 'onScrollToIndexFailed' | 'viewabilityConfig'
> {
  ref: RefObject<FlatList<Item> | null>;
}

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

/** Returns `FlatList` props that keep the first visible row at the top when a change of width resizes the rows. */
export function useScrollAnchor<Item>(): ScrollAnchorProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const anchorItemRef = useRef<Item>(undefined);
  const anchorWindowWidthRef = useRef(0);
  const [{ width }, handleLayout] = useLayoutSize();

  // FlatList requires this callback to keep its identity.
  const [recordAnchor] = useState(
    () =>
      ({ viewableItems: [firstToken] }: { viewableItems: ViewToken<Item>[] }): void => {
        const isResizing = Dimensions.get('window').width !== anchorWindowWidthRef.current;
        // Row 0 is no anchor, because scrolling to it would hide the list's header.
        if (!isResizing) anchorItemRef.current = firstToken?.index ? firstToken.item : undefined;
      },
  );

  useEffect(() => {
    if (anchorItemRef.current) listRef.current?.scrollToItem({ item: anchorItemRef.current, animated: false });
    anchorWindowWidthRef.current = Dimensions.get('window').width;
  }, [width]);

  return {
    ref: listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onLayout: handleLayout,
    onViewableItemsChanged: recordAnchor,
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
  };
}
