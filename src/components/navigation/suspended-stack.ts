import { useNavigationContainerRef, useRoute, type Href } from 'expo-router';
import type { NavigationState } from 'expo-router/react-navigation';
import { useEffect, useState, useSyncExternalStore, type Dispatch, type SetStateAction } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/utils/create-store-context';

import { useOpenTab } from '../use-open-tab';

interface RetainedValues {
  /** The `useRetainedState` values of the mounted screens, by route key and name. Mutated in place. */
  mountedValues: Map<string, unknown>;
  /** The values of the suspended screens, as they were at their suspension. */
  suspendedValues: ReadonlyMap<string, unknown>;
}

/**
 * An entry in the `history` of the root navigation state. Each suspension adds one, so the router counts it as a step
 * forward although it closes screens, and a browser's Back button undoes it too.
 */
interface HistoryEntry {
  /** Without its own `history`, which would double the size of the serialized state with each entry. */
  suspendedState?: NavigationState;
}

export const [useSuspendedStackStore, provideSuspendedStackStore] =
  createStoreContext<StoreApi<RetainedValues>>('suspended stack');

export function createSuspendedStackStore(): StoreApi<RetainedValues> {
  return createStore<RetainedValues>(() => ({ mountedValues: new Map(), suspendedValues: new Map() }));
}

/** The first entry stands for the launch. */
const INITIAL_HISTORY: HistoryEntry[] = [{}];

function getHistory(rootState: NavigationState | undefined): HistoryEntry[] {
  return (rootState?.history as HistoryEntry[] | undefined) ?? INITIAL_HISTORY;
}

/** Like `useOpenTab`, but records the stacked screens that it closes, for `useResumeStack`. */
export function useSuspendStack(): (tabHref: Href) => void {
  const store = useSuspendedStackStore();
  const container = useNavigationContainerRef();
  const openTab = useOpenTab();

  return function suspendStack(tabHref) {
    const { history = INITIAL_HISTORY, ...suspendedState } = container.getRootState();
    store.setState(({ mountedValues, suspendedValues }) => ({
      suspendedValues: new Map(history.length > 1 ? [...suspendedValues, ...mountedValues] : mountedValues),
    }));
    container.resetRoot({ ...suspendedState, history: [...history, { suspendedState }] });
    openTab(tabHref);
  };
}

/** Returns a function that undoes the last suspension, or undefined if there is none. */
export function useResumeStack(): (() => void) | undefined {
  const container = useNavigationContainerRef();
  const suspendedState = useSyncExternalStore(
    (onChange) => container.addListener('state', onChange),
    () => getHistory(container.current?.getRootState()).at(-1)?.suspendedState,
  );
  if (!suspendedState) return undefined;
  return () => container.resetRoot({ ...suspendedState, history: getHistory(container.getRootState()).slice(0, -1) });
}

/** Returns a function that makes every suspension final. */
export function useDiscardSuspendedStacks(): () => void {
  const container = useNavigationContainerRef();
  return function discardSuspendedStacks() {
    const { history, ...rootState } = container.getRootState();
    if (history) container.resetRoot(rootState);
  };
}

/** A `useState` whose value survives the suspension of its screen. `name` must be unique within the screen. */
export function useRetainedState<Value>(
  name: string,
  initialValue: Value | (() => Value),
): [Value, Dispatch<SetStateAction<Value>>] {
  const { mountedValues, suspendedValues } = useSuspendedStackStore().getState();
  const key = `${useRoute().key}/${name}`;
  const [value, setValue] = useState(suspendedValues.has(key) ? (suspendedValues.get(key) as Value) : initialValue);

  useEffect(() => {
    mountedValues.set(key, value);
    return () => void mountedValues.delete(key);
  }, [mountedValues, key, value]);

  return [value, setValue];
}
