import { uniq } from 'es-toolkit/array';
import { distance } from 'fastest-levenshtein';

const MIN_INFLECTED_WORD_LENGTH = 3;
const MIN_TYPO_WORD_LENGTH = 4;

const PLURAL_RULES: [suffix: RegExp, replacement: string][] = [
  [/$/, 's'],
  [/s$/, ''],
  [/y$/, 'ies'],
  [/ies$/, 'y'],
  [/(o|i|ch|sh)$/, '$1es'],
  [/(o|i|ch|sh)es?$/, '$1'],
  [/f$/, 'ves'],
  [/ves$/, 'f'],
];

/** The indexed words that one typed word stands for. */
export interface SearchTerm {
  /** The word itself, its singular or plural, or its corrected spelling. */
  wholeWords: string[];
  /** Longer words that it starts. */
  completions: string[];
  /** The typed word is not indexed, and these words are one typo away from it. */
  isCorrected?: boolean;
}

function listWordForms(word: string): string[] {
  if (word.length < MIN_INFLECTED_WORD_LENGTH) return [word];
  return uniq([
    word,
    ...PLURAL_RULES.map(([suffix, replacement]) => word.replace(suffix, replacement)),
  ]);
}

function isTransposition(typed: string, word: string): boolean {
  const index = Array.from(typed).findIndex((letter, position) => letter !== word[position]);
  const swapped = typed.charAt(index + 1) + typed.charAt(index);
  return typed.slice(0, index) + swapped + typed.slice(index + 2) === word;
}

function isOneTypoAway(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;
  const editCount = distance(typed, word);
  return editCount === 1 || (editCount === 2 && isTransposition(typed, word));
}

function correctTypo(typed: string, vocabulary: string[]): SearchTerm {
  const corrections = vocabulary.filter((word) => isOneTypoAway(typed, word));
  const startsWithCorrection = (word: string): boolean =>
    word.startsWith(typed.charAt(0)) &&
    [0, 1].some((extra) => isOneTypoAway(typed, word.slice(0, typed.length + extra)));
  return {
    isCorrected: true,
    wholeWords: corrections.flatMap(listWordForms),
    // A short prefix with one letter changed would start too many unrelated words.
    completions:
      typed.length > MIN_TYPO_WORD_LENGTH + 1 ? vocabulary.filter(startsWithCorrection) : [],
  };
}

/** `vocabulary` lists every indexed word. */
export function resolveTerm(typed: string, vocabulary: string[]): SearchTerm {
  const wholeWords = listWordForms(typed).filter((form) => vocabulary.includes(form));
  const completions = vocabulary.filter((word) => word.startsWith(typed) && word !== typed);
  const isKnown = wholeWords.length > 0 || completions.length > 0;
  // A known word is never corrected, or "beer" would find beef.
  return isKnown || typed.length < MIN_TYPO_WORD_LENGTH
    ? { wholeWords, completions }
    : correctTypo(typed, vocabulary);
}

/** Returns a predicate that tests whether a food's indexed words match every term of `query`. */
export function createQueryMatcher(query: SearchTerm[]): (words: string[]) => boolean {
  const termWords = query.map((term) => new Set([...term.wholeWords, ...term.completions]));
  return (words) => termWords.every((candidates) => words.some((word) => candidates.has(word)));
}
