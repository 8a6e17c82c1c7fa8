import { createHash } from 'node:crypto';

/** The same seed gives the same throws. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  below(limit: number): number {
    const hash = createHash('sha256').update(`${this.seed}/${this.throws++}`).digest();
    return hash.readUInt32BE() % limit;
  }

  oneIn(odds: number): boolean {
    return this.below(odds) === 0;
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items.length === 0 ? undefined : items[this.below(items.length)];
  }

  weighted<T>(choices: [weight: number, value: T][]): T {
    return this.pick(choices.flatMap(([weight, value]) => Array<T>(weight).fill(value))) as T;
  }

  id(): string {
    return `seed${this.seed}-id${this.throws++}`;
  }
}
