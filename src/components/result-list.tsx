import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { Divider } from './divider';
import { useRetainedScroll } from './navigation/use-retained-scroll';
import { useScrollProps } from './scroll-content';

/** In screen heights. A small window keeps a keystroke from rendering rows that are far off screen. */
const RENDER_WINDOW_SIZE = 3;

/** A virtualized list of search results with dividers. It returns to the top when `data` changes its identity. */
export function ResultList<Item>({ isWide, ...listProps }: FlatListProps<Item> & { isWide?: boolean }): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const scrollProps = useScrollProps({ isWide });
  const retainedScrollProps = useRetainedScroll('results', (offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listProps.data]);

  return (
    <FlatList
      ref={listRef}
      windowSize={RENDER_WINDOW_SIZE}
      ItemSeparatorComponent={Divider}
      {...scrollProps}
      {...retainedScrollProps}
      {...listProps}
    />
  );
}
