/** Assigns consecutive indices to distinct values. */
export class ValueIndex<Value> {
  readonly values: Value[] = [];
  private readonly indexByKey = new Map<string, number>();

  constructor(private readonly getKey: (value: Value) => string = JSON.stringify) {}

  /** Adds `value` unless an equal one is present. */
  getIndex(value: Value): number {
    const key = this.getKey(value);
    let index = this.indexByKey.get(key);
    if (index === undefined) {
      index = this.values.push(value) - 1;
      this.indexByKey.set(key, index);
    }
    return index;
  }
}
