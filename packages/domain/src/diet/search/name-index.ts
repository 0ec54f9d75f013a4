import { sumBy } from 'es-toolkit/math';
import { splitWords } from '../../search';
import { SYNONYMS } from './synonyms';

/**
 * The words that find a food, each with its weight. The words before a name's first comma or
 * bracket say what the food is, and share a weight of 1. The rest only describe it, and weigh 0.
 */
export type NameIndex = Map<string, number>;

function listWeightedWords(name: string): [word: string, weight: number][] {
  const words = splitWords(name);
  const headWords = splitWords(name.split(/[,(]/, 1)[0] ?? '');
  const getWeight = (word: string): number => (headWords.includes(word) ? 1 / headWords.length : 0);

  const weightedWords = words.map((word): [string, number] => [word, getWeight(word)]);
  for (const group of SYNONYMS) {
    const usedSynonym = group.find((synonym) => synonym.every((word) => words.includes(word)));
    if (!usedSynonym) continue;
    const weight = sumBy(usedSynonym, getWeight);
    for (const synonym of group)
      for (const word of synonym) weightedWords.push([word, weight / synonym.length]);
  }
  return weightedWords;
}

/** Indexes the names of one food, and their synonyms. */
export function indexNames(names: string[]): NameIndex {
  const index: NameIndex = new Map();
  for (const [word, weight] of names.flatMap(listWeightedWords))
    index.set(word, Math.max(weight, index.get(word) ?? 0));
  return index;
}
