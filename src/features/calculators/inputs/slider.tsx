import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/components/theme';
import { useLayoutSize } from '@/components/use-layout-size';

import { getScaleFraction } from '../scale';
import { formatQuantity } from '../units';
import type { FieldProps } from './field-props';
import { getAdjacentValue, getSliderValue } from './slider-values';

/** The first axis on which a touch travels this far decides between dragging and scrolling. */
const DIRECTION_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Moves on a horizontal drag or a tap, and leaves a vertical drag to the scroll view. The community slider is not used
 * because it claims every touch as it starts, so that scrolling across it changes its value.
 */
export function Slider({ form, input, scrollController }: FieldProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const [isDragging, setIsDragging] = useState(false);

  const gesture = useMemo(() => {
    function moveThumb({ x }: { x: number }): void {
      const fraction = (x - sizes.sliderThumb / 2) / (width - sizes.sliderThumb);
      form.setValue(input, getSliderValue(input, fraction));
    }

    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .onStart(() => setIsDragging(true))
      .onUpdate((event) => moveThumb(event))
      .onFinalize(() => setIsDragging(false));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DIRECTION_THRESHOLD)
      .onStart((event) => {
        if (!scrollController.hasScrolledRecently()) moveThumb(event);
      });
    return Gesture.Race(pan, tap);
  }, [form, input, scrollController, width]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={handleLayout}>
        <SliderTrack form={form} input={input} isDragging={isDragging} />
      </View>
    </GestureDetector>
  );
}

/** Subscribes to the value itself, so that a move does not render the gesture detector again. */
function SliderTrack({
  form,
  input,
  isDragging,
}: Pick<FieldProps, 'form' | 'input'> & { isDragging: boolean }): ReactElement {
  const value = useStore(form, (state) => state.fields[input.key].value);
  const hasError = useStore(form, (state) => state.fields[input.key].error !== undefined);
  const fraction = getScaleFraction(input, value);
  return (
    <View
      accessible
      // iOS maps `role="slider"` to no trait, so VoiceOver would not offer its adjust gestures.
      accessibilityRole="adjustable"
      aria-label={input.label}
      // The native props take integers only. Screen readers speak the text.
      aria-valuemin={Math.floor(input.min)}
      aria-valuemax={Math.ceil(input.max)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={formatQuantity(value, input.unit)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        form.setValue(input, getAdjacentValue(input, value, nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={[styles.touchTarget, hasError && styles.stale]}
    >
      <View style={[styles.track, styles.filledTrack, { flexGrow: fraction }]} />
      <View style={[styles.thumb, isDragging && styles.draggedThumb]} />
      <View style={[styles.track, { flexGrow: 1 - fraction }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.touchTarget,
    paddingHorizontal: sizes.border,
  },
  track: {
    height: sizes.progressTrack,
    marginHorizontal: -sizes.border,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  stale: { opacity: opacities.disabled },
  filledTrack: { backgroundColor: colors.accent },
  thumb: {
    zIndex: 1,
    width: sizes.sliderThumb,
    height: sizes.sliderThumb,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
  },
  draggedThumb: {
    outlineStyle: 'solid',
    outlineWidth: spacing.sm,
    outlineColor: applyOpacity(colors.thumb, opacities.tint),
  },
});
