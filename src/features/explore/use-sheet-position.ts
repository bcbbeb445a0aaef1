import type BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, type RefObject } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Selection } from './use-selection';

export const SHEET_INDICES = { closed: -1, collapsed: 0, expanded: 1 };

interface SheetPositionOptions {
  selection: Selection;
  collapsedRatio: number;
  animatedIndex: SharedValue<number>;
}

interface SheetPositionProps {
  ref: RefObject<BottomSheet | null>;
  index: number;
  snapPoints: (number | string)[];
  onChange: (index: number) => void;
}

/**
 * Returns the props that keep a `BottomSheet` and `selection` in agreement.
 *
 * The library records its index only at the end of an animation, and a drag all the way up needs none. It then
 * reports neither that change nor the next collapse, and collapses on rotation. So this follows `animatedIndex`.
 */
export function useSheetPosition({
  selection,
  collapsedRatio,
  animatedIndex,
}: SheetPositionOptions): SheetPositionProps {
  const { device, framing, isCardExpanded, setIsCardExpanded } = selection;
  const isFocused = useIsFocused();
  const sheet = useRef<BottomSheet>(null);
  const recordedIndex = useRef(SHEET_INDICES.closed);
  const shouldRevertCollapse = useRef(false);
  // The library measures its container after a rotation has changed the snap points. A height in points could exceed
  // the stale container and read as expanded, after which the sheet and `selection` would toggle each other forever.
  const snapPoints = useMemo(() => [`${100 * collapsedRatio}%`, '100%'], [collapsedRatio]);
  const isOpen = device !== undefined;
  const openIndex = isCardExpanded ? SHEET_INDICES.expanded : SHEET_INDICES.collapsed;

  // Each selection has a new `framing`, which also brings back a sheet that a swipe is closing.
  useEffect(() => {
    shouldRevertCollapse.current = false;
    if (isOpen) sheet.current?.snapToIndex(openIndex);
    else sheet.current?.close();
  }, [isOpen, openIndex, framing]);

  const handleResize = useEffectEvent(() => {
    shouldRevertCollapse.current = isCardExpanded && recordedIndex.current === SHEET_INDICES.collapsed;
  });
  useLayoutEffect(() => handleResize(), [collapsedRatio]);

  function handleSnapPoint(index: number): void {
    // A change of layout passes through other indices, and a hidden screen has no layout.
    if (!isFocused || index !== animatedIndex.get()) return;
    if (shouldRevertCollapse.current) sheet.current?.expand();
    else setIsCardExpanded(index === SHEET_INDICES.expanded);
  }
  useAnimatedReaction(
    () => animatedIndex.get(),
    (index, previousIndex) => {
      const isAtSnapPoint = index === SHEET_INDICES.collapsed || index === SHEET_INDICES.expanded;
      if (isAtSnapPoint && index !== previousIndex) scheduleOnRN(handleSnapPoint, index);
    },
  );

  function recordIndex(index: number): void {
    recordedIndex.current = index;
    shouldRevertCollapse.current = false;
  }

  return { ref: sheet, index: openIndex, snapPoints, onChange: recordIndex };
}
