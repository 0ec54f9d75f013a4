import { AMOUNT_RANGE_G, type Serving } from '@bht/domain/diet';
import { isInRange } from '@bht/domain/validation';
import { sortBy, uniqBy } from 'es-toolkit';

const FRACTIONS: Record<string, string> = {
  '.125': '⅛',
  '.25': '¼',
  '.33': '⅓',
  '.333': '⅓',
  '.5': '½',
  '.667': '⅔',
  '.67': '⅔',
  '.75': '¾',
};

// A whole roast or a bare unit of measurement is offered, but not as the usual serving.
const MAX_PORTION_G = 500;
const BARE_UNIT_PATTERN = /^1 (oz|fl oz|lb|cubic inch)\b/;

function formatMeasure(measure: string): string {
  return measure
    .replace(/\(.*|NLEA /g, '')
    .replace(/[,\s]+$/, '')
    .replace(/^\.\d+/, (decimal) => FRACTIONS[decimal] ?? `0${decimal}`);
}

/** Converts USDA household measures. The weight covers the measure's whole text, such as `3 oz`. */
export function parseServings(measures: [measure: string, grams: string][]): Serving[] {
  const servings = measures
    .map(([measure, grams]) => ({ name: formatMeasure(measure), grams: Number(grams) }))
    .filter(({ name, grams }) => name !== '' && isInRange(grams, AMOUNT_RANGE_G));
  return sortBy(
    uniqBy(servings, ({ name }) => name),
    [({ grams }) => grams > MAX_PORTION_G, ({ name }) => BARE_UNIT_PATTERN.test(name)],
  );
}
