import { useDeferredValue } from 'react';

/** Returns the first `initialCount` items on mount, then all of them in a render that yields to input and frames. */
export function useDeferredItems<Item>(items: readonly Item[], initialCount: number): Item[] {
  return items.slice(0, useDeferredValue(items.length, initialCount));
}
