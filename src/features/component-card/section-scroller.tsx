import { useRef, useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes, spacing } from '@/components/theme';
import { useDeferredItems } from '@/components/use-deferred-items';

import { SectionBar } from './section-bar';

/** A section becomes the active one when its top is within this many points of the top of the view. */
const ACTIVE_SECTION_MARGIN = 96;

export type ScrollComponent = ComponentType<
  Pick<ScrollViewProps, 'onScroll' | 'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'indicatorStyle'> & {
    ref: Ref<ScrollView>;
    children: ReactNode;
  }
>;

/** What differs between the sheet and the full screen. */
export interface SectionScrollerHost {
  scrollComponent: ScrollComponent;
  bottomInset: number;
  onScrollOffset?: (offset: number) => void;
}

interface SectionScrollerProps extends SectionScrollerHost {
  header: ReactNode;
  sections: readonly { label: string; content: ReactNode }[];
  footer: ReactNode;
}

/** A scrolling column of sections, with a bar that follows the scroll position and jumps to a section. */
export function SectionScroller({
  scrollComponent: Scroller,
  bottomInset,
  onScrollOffset,
  header,
  sections,
  footer,
}: SectionScrollerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const sectionHeights = useRef<number[]>([]);
  const headerHeight = useRef(0);
  const pendingIndex = useRef<number>(undefined);
  const [activeIndex, setActiveIndex] = useState(0);
  const mountedSections = useDeferredItems(sections, 1);

  function getSectionOffset(index: number): number {
    return sectionHeights.current.slice(0, index).reduce((sum, height) => sum + height, headerHeight.current);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    onScrollOffset?.(nativeEvent.contentOffset.y);
    const readingOffset = nativeEvent.contentOffset.y + ACTIVE_SECTION_MARGIN;
    setActiveIndex(sections.findLastIndex((_, index) => index === 0 || getSectionOffset(index) <= readingOffset));
  }

  /** Waits for the deferred sections, without which the offset would fall short. */
  function scrollToSection(index: number): void {
    const isMeasured = sections.every((_, sectionIndex) => sectionHeights.current[sectionIndex] !== undefined);
    pendingIndex.current = isMeasured ? undefined : index;
    if (isMeasured) scrollView.current?.scrollTo({ y: getSectionOffset(index), animated: !isMotionReduced });
  }

  function handleSectionLayout(index: number, height: number): void {
    sectionHeights.current[index] = height;
    if (pendingIndex.current !== undefined) scrollToSection(pendingIndex.current);
  }

  return (
    <>
      <Scroller
        ref={scrollView}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      >
        <View onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}>{header}</View>
        {mountedSections.map(({ label, content }, index) => (
          <View
            key={label}
            onLayout={({ nativeEvent }) => handleSectionLayout(index, nativeEvent.layout.height)}
            style={styles.section}
          >
            {content}
          </View>
        ))}
        {mountedSections.length === sections.length && footer}
      </Scroller>
      <SectionBar
        labels={sections.map(({ label }) => label)}
        activeIndex={activeIndex}
        onSelect={scrollToSection}
        bottomInset={bottomInset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxTextWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
  section: { gap: spacing.sm, paddingVertical: spacing.sm },
});
