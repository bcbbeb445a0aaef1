import { startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { Grid } from '@/components/grid';
import { ScrollContent } from '@/components/scroll-content';
import { spacing } from '@/components/theme';
import { useLayoutSize } from '@/components/use-layout-size';

/** The last cell ends below the view, so that a screen reader's focus on it also scrolls. */
const MIN_OVERFLOW = spacing.xl;
const SCROLL_EVENT_INTERVAL_MS = 50;

interface IncrementalGridProps {
  /** A change returns to the top, and to the most rows that have been needed to fill the view. */
  contentKey: string;
  columnCount: number;
  /** Rendered before the first layout. */
  initialRowCount: number;
  children: ReactElement[];
}

/** A scrolling grid that adds one row per layout until its view is full, and the other rows once it scrolls. */
export function IncrementalGrid({
  contentKey,
  columnCount,
  initialRowCount,
  children,
}: IncrementalGridProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [{ height: viewHeight }, handleViewLayout] = useLayoutSize();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const [scrolledContentKey, setScrolledContentKey] = useState<string>();
  const cells = scrolledContentKey === contentKey ? children : children.slice(0, rowCount * columnCount);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  function handleEndLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.y < viewHeight + MIN_OVERFLOW) startTransition(() => setRowCount(rowCount + 1));
  }

  return (
    <ScrollContent
      ref={scrollRef}
      isWide={columnCount > 1}
      onLayout={handleViewLayout}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.contentOffset.y > 0) setScrolledContentKey(contentKey);
      }}
    >
      <Grid columnCount={columnCount} columnGap={spacing.lg} style={styles.grid}>
        {cells}
      </Grid>
      {cells.length < children.length && (
        // The key forces a layout event even when this view keeps its position.
        <View key={`${contentKey} ${columnCount} ${rowCount} ${viewHeight}`} onLayout={handleEndLayout} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
});
