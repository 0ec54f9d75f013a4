const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;

/** Lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .toLowerCase()
    .split(SEPARATORS)
    .filter((word) => word !== '');
}
