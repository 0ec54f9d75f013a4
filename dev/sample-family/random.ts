import { randomLcg, randomNormal } from 'd3-random';
import { v4 } from 'uuid';

/** Seeded, so that a seed reproduces its sample data. */
export interface Random {
  /** Both ends are inclusive. */
  nextInteger(min: number, max: number): number;
  nextNormal(mean: number, standardDeviation: number): number;
  nextBoolean(probability: number): boolean;
  nextId(): string;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const nextFraction = randomLcg(seed);
  const nextStandardNormal = randomNormal.source(nextFraction)();
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextInteger,
    nextNormal: (mean, standardDeviation) => mean + standardDeviation * nextStandardNormal(),
    nextBoolean: (probability) => nextFraction() < probability,
    nextId: () => v4({ random: new Uint8Array(16).map(() => nextInteger(0, 255)) }),
    pickItem: (items) => items[nextInteger(0, items.length - 1)] as (typeof items)[number],
  };
}
