export interface Lookup<Item> {
  /** For keys from a route or from storage, which may be unknown. */
  find: (key: string) => Item | undefined;
  /** For keys from bundled content. Throws on an unknown key. */
  get: (key: string) => Item;
}

/** Indexes `items` by `getKey`. `keyName` names the key in the error message, as in "device tag". */
export function createLookup<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  keyName: string,
): Lookup<Item> {
  const itemsByKey = new Map(items.map((item) => [getKey(item), item]));
  return {
    find: (key) => itemsByKey.get(key),
    get: (key) => {
      const item = itemsByKey.get(key);
      if (item === undefined) throw new Error(`Unknown ${keyName} "${key}"`);
      return item;
    },
  };
}
