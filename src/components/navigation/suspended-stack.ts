import { useNavigationContainerRef, useRoute, type Href } from 'expo-router';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/utils/create-store-context';

import { useOpenTab } from '../use-open-tab';

interface SuspendedStack {
  /** The `useRetainedState` values of the mounted screens, by route key and name. Mutated in place. */
  mountedValues: Map<string, unknown>;
  /** A copy of `mountedValues` from the last suspension. */
  suspendedValues: ReadonlyMap<string, unknown>;
  /** Reopens the suspended screens. Undefined while there are none. */
  resumeStack?: () => void;
}

export const [useSuspendedStackStore, provideSuspendedStackStore] =
  createStoreContext<StoreApi<SuspendedStack>>('suspended stack');

export function createSuspendedStackStore(): StoreApi<SuspendedStack> {
  return createStore<SuspendedStack>(() => ({ mountedValues: new Map(), suspendedValues: new Map() }));
}

/** Like `useOpenTab`, but records the stacked screens that it closes, for `useResumeStack`. */
export function useSuspendStack(): (tabHref: Href) => void {
  const store = useSuspendedStackStore();
  const container = useNavigationContainerRef();
  const openTab = useOpenTab();

  return function suspendStack(tabHref) {
    const navigationState = container.getRootState();
    function resumeStack(): void {
      store.setState({ resumeStack: undefined });
      container.resetRoot(navigationState);
    }
    store.setState(({ mountedValues }) => ({ suspendedValues: new Map(mountedValues), resumeStack }));
    openTab(tabHref);
  };
}

export function useResumeStack(): SuspendedStack['resumeStack'] {
  return useStore(useSuspendedStackStore(), (state) => state.resumeStack);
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
