import { sortBy, uniq } from 'es-toolkit/array';
import { createQueryMatcher, resolveTerm, splitWords } from '../search';
import type { ExerciseDef } from './exercise-def';

const ABBREVIATIONS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['abs', 'abdomen'],
  ['core', 'abdomen'],
  ['cardio', 'aerobic'],
]);

export interface ExerciseIndex {
  /** Best match first. It tolerates prefixes, plurals and one typo a word. */
  search(query: string): ExerciseDef[];
  /** Matches a whole name or alias, ignoring case, punctuation, plurals and word order. */
  findByName(name: string): ExerciseDef | undefined;
}

function splitName(name: string): string[] {
  return splitWords(name).map((word) => ABBREVIATIONS.get(word) ?? word);
}

function toNameKey(name: string): string {
  return splitName(name)
    .map((word) => word.replace(/s$/, ''))
    .sort()
    .join(' ');
}

/** "Push-up" is also indexed as "pushup". */
function listSpellings({ name, aliases }: ExerciseDef): string[] {
  return uniq([name, ...aliases].flatMap((text) => [text, text.replaceAll('-', '')]));
}

/** Where two of `defs` share a name, `findByName` returns the later one. */
export function createExerciseIndex(defs: readonly ExerciseDef[]): ExerciseIndex {
  const defsByKey = new Map(
    defs.flatMap((def) => listSpellings(def).map((name) => [toNameKey(name), def] as const)),
  );
  const documents = defs.map((def) => {
    const nameWords = listSpellings(def).flatMap(splitName);
    return { def, nameWords, words: [...nameWords, ...def.bodyParts, def.group] };
  });
  const vocabulary = uniq(documents.flatMap(({ words }) => words));
  const findByName: ExerciseIndex['findByName'] = (name) => defsByKey.get(toNameKey(name));

  return {
    findByName,
    search(query) {
      const terms = splitName(query).map((word) => resolveTerm(word, vocabulary));
      const matchesQuery = createQueryMatcher(terms);
      const exactMatch = findByName(query);
      return sortBy(
        documents.filter(({ words }) => matchesQuery(words)),
        [
          ({ def }) => (def === exactMatch ? 0 : 1),
          ({ nameWords }) => (matchesQuery(nameWords) ? 0 : 1),
        ],
      ).map(({ def }) => def);
    },
  };
}
