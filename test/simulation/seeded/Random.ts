const UNSEEDED_VALUES = /[0-9a-f-]{36,64}|\d{4}-\d\d-\d\dT[\d:.+]+Z?|\d{16}/g;

/** A seeded generator (mulberry32). */
export class Random {
  constructor(seed) {
    this.state = seed;
  }

  /** Returns a number from 0 up to 1. */
  nextFraction() {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  nextInteger(min, max) {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability = 0.5) {
    return this.nextFraction() < probability;
  }

  pickItem(items) {
    return items[this.nextInteger(0, items.length - 1)];
  }

  /** Picks in an order that ignores IDs and timestamps, which differ between runs of one seed. */
  pickRecord(records) {
    const getKey = record => JSON.stringify(record).replace(UNSEEDED_VALUES, '');
    return this.pickItem(
      [...records].sort((first, second) => getKey(first).localeCompare(getKey(second))),
    );
  }

  /** Returns a key of `weights`. */
  pickWeighted(weights) {
    return this.pickItem(
      Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key)),
    );
  }
}
