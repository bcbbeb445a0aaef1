import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

import { useIsScreenReaderEnabled } from './use-is-screen-reader-enabled';

/** Lets a sheet or drawer slide in first, because a view that is off screen cannot take the focus. */
export const FOCUS_DELAY_MS = 500;

/** Returns a ref for a `Text` that takes the screen reader's focus whenever `contentKey` changes to a defined value. */
export function useScreenReaderFocus(contentKey: string | undefined): RefObject<Text | null> {
  const textRef = useRef<Text>(null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    if (!isScreenReaderEnabled || contentKey === undefined) return undefined;
    const timeoutId = setTimeout(() => {
      if (textRef.current) AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isScreenReaderEnabled, contentKey]);

  return textRef;
}
