import { createRange } from './integers';

const MAX_REDRAWS = 500;
const UINT32_RANGE = 2 ** 32;

export const MAX_SEED = 2 ** 31 - 1;

/** A seeded source that gives the same sequence on every JavaScript engine. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** Uniform in [0, 1), by the mulberry32 algorithm. */
  pickFloat(): number {
    /* eslint-disable no-bitwise -- mulberry32 is defined on 32-bit integers */
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / UINT32_RANGE;
    /* eslint-enable no-bitwise */
  }

  /** One of minimum, minimum + step, … up to and including maximum. */
  pickInteger(minimum: number, maximum: number, step = 1): number {
    if (!(minimum <= maximum)) {
      throw new RangeError(
        `Expected minimum <= maximum, got ${minimum} and ${maximum}`,
      );
    }
    const optionCount = Math.floor((maximum - minimum) / step) + 1;
    return minimum + Math.floor(this.pickFloat() * optionCount) * step;
  }

  /** A non-zero integer from -limit to limit. */
  pickNonZero(limit: number): number {
    return this.pickSign() * this.pickInteger(1, limit);
  }

  pickSign(): 1 | -1 {
    return this.pickBoolean() ? 1 : -1;
  }

  pickBoolean(probability = 0.5): boolean {
    return this.pickFloat() < probability;
  }

  pickOne<const Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)];
  }

  /** `count` items from distinct indexes, in random order. */
  pickMany<const Item>(items: readonly Item[], count: number): Item[] {
    const remaining = [...items];
    return createRange(1, count).map(
      () => remaining.splice(this.pickInteger(0, remaining.length - 1), 1)[0],
    );
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return this.pickMany(items, items.length);
  }

  /** States a constraint, so that generators need no retry loops. */
  pickWhere<Item>(
    pickCandidate: () => Item,
    isValid: (candidate: Item) => boolean,
  ): Item {
    for (let count = 0; count < MAX_REDRAWS; count++) {
      const candidate = pickCandidate();
      if (isValid(candidate)) {
        return candidate;
      }
    }
    throw new RangeError(
      `No candidate satisfied isValid in ${MAX_REDRAWS} draws`,
    );
  }
}
