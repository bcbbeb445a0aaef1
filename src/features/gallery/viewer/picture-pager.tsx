import { useEffect, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/components/theme';
import { useLayoutSize } from '@/components/use-layout-size';

import { illustrations } from '../illustrations';
import { getPageStep } from './get-page-step';
import { PicturePage, type PictureControls } from './picture-page';

const LAST_INDEX = illustrations.length - 1;
const SNAP_TIMING = { duration: durationsMs.control, easing: Easing.out(Easing.cubic) };

interface PicturePagerProps {
  activeIndex: number;
  isZoomed: boolean;
  onIndexChange: (index: number) => void;
  onZoomChange: (isZoomed: boolean) => void;
  /** Controls the active picture. */
  ref: Ref<PictureControls>;
}

/**
 * Pages between zoomable pictures, of which only the active one and its neighbors are mounted. The zoom toolkit's
 * `Gallery` is not used because it cannot zoom or pan without a gesture.
 */
export function PicturePager({
  activeIndex,
  isZoomed,
  onIndexChange,
  onZoomChange,
  ref,
}: PicturePagerProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  const scrollPosition = useSharedValue(activeIndex);
  const lastOverflowX = useSharedValue(0);
  const pageWidth = viewport.width;

  useEffect(() => {
    scrollPosition.set(withTiming(activeIndex, SNAP_TIMING));
  }, [activeIndex, scrollPosition]);

  const followOverflow = (overflowX: number): void => {
    'worklet';
    lastOverflowX.set(overflowX);
    scrollPosition.set(clamp(activeIndex - overflowX / pageWidth, 0, LAST_INDEX));
  };

  function snapToPage(velocityX: number): void {
    const step = getPageStep({ overflowX: lastOverflowX.get(), velocityX, pageWidth, isZoomed });
    const index = clamp(activeIndex + step, 0, LAST_INDEX);
    lastOverflowX.set(0);
    scrollPosition.set(withTiming(index, SNAP_TIMING));
    onIndexChange(index);
  }

  return (
    <View style={styles.pager} onLayout={handleLayout}>
      {illustrations.map(
        (illustration, index) =>
          Math.abs(index - activeIndex) <= 1 && (
            <PicturePage
              key={illustration.id}
              ref={index === activeIndex ? ref : undefined}
              illustration={illustration}
              index={index}
              isActive={index === activeIndex}
              viewport={viewport}
              scrollPosition={scrollPosition}
              onOverflow={followOverflow}
              onPanEnd={snapToPage}
              onZoomChange={onZoomChange}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
