import { readFileSync } from 'node:fs';
import { splitWords } from '@bht/domain/search';
import { difference, intersection, keyBy, memoize, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { FOOD_TIERS } from '../src/adapters/food-table-schema';
import type { SourceFood } from './source-food';

// Of a staple's long source name only these words are indexed, or "salt" would find boiled broccoli.
const PREPARATION_WORDS = splitWords(
  'raw fresh dry cooked boiled baked roasted fried canned plain',
);
const DUPLICATE_KCAL_TOLERANCE = 0.15;

const textSchema = z.string().min(1);
const rowSchema = z
  .tuple([textSchema, textSchema, textSchema, textSchema, z.coerce.number().positive(), z.string()])
  .transform(([sourceKey, emoji, name, servingName, grams, aliases]) => ({
    sourceKey,
    emoji,
    name,
    serving: { name: servingName, grams },
    aliases: aliases === '' ? [] : aliases.split('|'),
  }));

function readStaples(): z.infer<typeof rowSchema>[] {
  const text = readFileSync(new URL('staples.csv', import.meta.url), 'utf8');
  const [, ...lines] = text.trim().split(/\r?\n/);
  return lines.map((line) => rowSchema.parse(line.split(';')));
}

/** Equal for "Tomato (raw)" and "Tomatoes". */
const getNameKey = memoize((name: string): string =>
  difference(splitWords(name), PREPARATION_WORDS)
    .map((word) => word.replace(/(ies|es|[sey])$/, ''))
    .sort()
    .join(' '),
);

function isDuplicate(food: SourceFood, staple: SourceFood): boolean {
  return (
    food.tier === FOOD_TIERS.everyday &&
    Math.abs(food.kcal - staple.kcal) <= staple.kcal * DUPLICATE_KCAL_TOLERANCE + 1 &&
    getNameKey(food.name) === getNameKey(staple.name)
  );
}

/** Moves the foods of `staples.csv` to the front, under their short names and usual servings. */
export function promoteStaples(foods: SourceFood[]): SourceFood[] {
  const foodsByKey = keyBy(foods, ({ sourceKey }) => sourceKey);
  const staples = readStaples().map(({ sourceKey, emoji, name, serving, aliases }): SourceFood => {
    const food = foodsByKey[sourceKey];
    if (!food) throw new Error(`staples.csv names an unknown food: ${sourceKey}`);
    const preparation = intersection(PREPARATION_WORDS, splitWords(food.name)).join(' ');
    const otherServings = food.servings.filter(({ grams }) => grams !== serving.grams);
    return {
      ...food,
      tier: FOOD_TIERS.staple,
      name,
      emoji,
      searchNames: [`${name}, ${preparation}`, ...aliases],
      servings: uniqBy([serving, ...otherServings], (candidate) => candidate.name),
    };
  });

  const stapleKeys = new Set(staples.map(({ sourceKey }) => sourceKey));
  const others = foods
    .filter(({ sourceKey }) => !stapleKeys.has(sourceKey))
    .map((food) =>
      staples.some((staple) => isDuplicate(food, staple))
        ? { ...food, tier: FOOD_TIERS.niche }
        : food,
    );
  return [...staples, ...others];
}
