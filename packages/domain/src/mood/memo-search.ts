import { normalizeText } from '../search';

/** Matches a memo that contains every word of `query`, ignoring order, case and accents. */
export function createMemoMatcher(query: string): (memo: string) => boolean {
  const words = normalizeText(query).split(/\s+/);
  return (memo) => {
    const normalizedMemo = normalizeText(memo);
    return words.every((word) => normalizedMemo.includes(word));
  };
}
