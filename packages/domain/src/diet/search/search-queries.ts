import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { resolveTerm, splitWords, type SearchTerm } from '../../search';

const MAX_WORD_COUNT = 12;
const MIN_JOINED_WORD_LENGTH = 3;
const LETTER_PATTERN = /^[a-z]$/;
// As in "2 eggs" or "150 g rice", but not "2% milk".
const LEADING_QUANTITY_PATTERN = /^\s*\d[\d.,/]*\s*(g|ml|oz|x)?\s+(?=\S)/i;
const STOP_WORDS = new Set(splitWords('an and in of on the with'));
// People type these, but a food's name often lacks them.
const OPTIONAL_WORDS = new Set(
  splitWords(`bottle bowl can cup fillet glass handful piece plate slice slices large medium small
    baked boiled chopped cooked fresh grilled homemade iced organic plain roast roasted sliced steamed`),
);

function isOptional(word: string): boolean {
  return OPTIONAL_WORDS.has(word) || LETTER_PATTERN.test(word) || /^\d/.test(word);
}

/** Returns two terms for a word that lacks only a space, as in "peanutbutter". */
function resolveWord(word: string, vocabulary: string[]): SearchTerm[] {
  const term = resolveTerm(word, vocabulary);
  if (term.wholeWords.length > 0 || term.completions.length > 0) return [term];
  const parts = range(MIN_JOINED_WORD_LENGTH, word.length - MIN_JOINED_WORD_LENGTH + 1)
    .map((index) => [word.slice(0, index), word.slice(index)])
    .find((candidates) => candidates.every((part) => vocabulary.includes(part)));
  return parts?.map((part) => resolveTerm(part, vocabulary)) ?? [term];
}

function resolveQuery(words: string[], vocabulary: string[]): SearchTerm[] {
  return words.flatMap((word) =>
    // A letter starts a word in most names, so completing it would cost time and narrow little.
    words.length > 1 && LETTER_PATTERN.test(word)
      ? { wholeWords: [word], completions: [] }
      : resolveWord(word, vocabulary),
  );
}

/**
 * The queries to try for `text` in order, until one has results. A food must match every term of a
 * query. `vocabulary` lists every indexed word.
 */
export function listSearchQueries(text: string, vocabulary: string[]): SearchTerm[][] {
  const typedWords = uniq(splitWords(text.replace(LEADING_QUANTITY_PATTERN, '')));
  const contentWords = typedWords.filter((word) => !STOP_WORDS.has(word));
  const words = (contentWords.length > 0 ? contentWords : typedWords).slice(0, MAX_WORD_COUNT);
  const requiredWords = words.filter((word) => !isOptional(word));
  return (requiredWords.length < words.length ? [words, requiredWords] : [words])
    .filter((queryWords) => queryWords.length > 0)
    .map((queryWords) => resolveQuery(queryWords, vocabulary));
}
