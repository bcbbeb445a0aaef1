import type { KeyValueStorage } from '@/utils/storage/key-value-storage';

export class InMemoryStorage implements KeyValueStorage {
  /** The stored values. Direct access is not affected by the failure flags. */
  readonly items: Map<string, string>;
  shouldFailReads = false;
  shouldFailWrites = false;

  constructor(initialItems: Record<string, string> = {}) {
    this.items = new Map(Object.entries(initialItems));
  }

  async getItem(key: string) {
    if (this.shouldFailReads) throw new Error(`Simulated failure of getItem("${key}")`);
    return this.items.get(key) ?? null;
  }

  async getAllKeys() {
    if (this.shouldFailReads) throw new Error('Simulated failure of getAllKeys()');
    return [...this.items.keys()];
  }

  async setItem(key: string, value: string) {
    if (this.shouldFailWrites) throw new Error(`Simulated failure of setItem("${key}")`);
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    if (this.shouldFailWrites) throw new Error(`Simulated failure of removeItem("${key}")`);
    this.items.delete(key);
  }
}
