/** A linear congruential generator: the sample is the same on every machine. */
export class Random {
  constructor(private state: number) {}

  getNumber(minimum = 0, maximum = 1) {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return minimum + (this.state / 2 ** 32) * (maximum - minimum);
  }

  getBoolean(probability: number) {
    return this.getNumber() < probability;
  }

  pickItem<Item>(items: readonly Item[]) {
    return getItem(items, Math.floor(this.getNumber(0, items.length)));
  }
}

/** A negative index counts from the end. */
export function getItem<Item>(items: readonly Item[], index: number) {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}.`);
  return item;
}
