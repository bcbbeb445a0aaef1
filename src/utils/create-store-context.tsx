import { createContext, use, type ReactElement, type ReactNode } from 'react';

/** Makes one store available to `children`. */
export type StoreProvider = (children: ReactNode) => ReactElement;

type StoreContext<Store> = [
  useContextStore: () => Store,
  provideStore: (store: Store | Promise<Store>) => Promise<StoreProvider>,
];

/**
 * Creates the hook through which a feature reads its store, and the function with which `createAppStores` supplies it.
 * A store given as a promise delays the first render until it has hydrated.
 */
export function createStoreContext<Store>(storeName: string): StoreContext<Store> {
  const Context = createContext<Store | null>(null);

  function useContextStore(): Store {
    const store = use(Context);
    if (store === null) throw new Error(`Store "${storeName}" has no provider. Register it in createAppStores.`);
    return store;
  }

  async function provideStore(pendingStore: Store | Promise<Store>): Promise<StoreProvider> {
    const store = await pendingStore;
    return function wrapChildren(children) {
      return <Context value={store}>{children}</Context>;
    };
  }

  return [useContextStore, provideStore];
}
