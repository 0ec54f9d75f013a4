const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;

/** Lower case, without accents or apostrophes. */
export function normalizeText(text: string): string {
  return text.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
}

/** Normalized words, without punctuation. */
export function splitWords(text: string): string[] {
  return normalizeText(text)
    .split(SEPARATORS)
    .filter((word) => word !== '');
}
