import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ANNOUNCEMENT_DEBOUNCE_MS = 800;

/** Has the screen reader speak `message` when it first appears and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Like `useAnnouncement`, for a `message` that follows typing or a slider: it is spoken once it stops changing. */
export function useDebouncedAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return undefined;
    const timeoutId = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), ANNOUNCEMENT_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);
}

/** Announces how many items a search has found. `NoMatches` announces that there are none. */
export function useMatchCountAnnouncement(query: string, matchCount: number): void {
  const hasMatches = query.trim() !== '' && matchCount > 0;
  useDebouncedAnnouncement(hasMatches ? `${matchCount} ${matchCount === 1 ? 'match' : 'matches'}` : undefined);
}
