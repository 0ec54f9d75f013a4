export type DecimalMark = 'point' | 'comma';

const GROUP_SPACE_PATTERN = /(\d)[\s'’](?=\d{3}(?!\d))/g;
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^[+-]?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  comma: /^[+-]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

/** Removes the spaces and apostrophes that separate thousands. */
export function removeGroupSpaces(text: string): string {
  return text.replace(GROUP_SPACE_PATTERN, '$1');
}

/** The marks with which `digits` is a valid number. Both fit `1,580`. */
export function listPossibleMarks(digits: string): DecimalMark[] {
  return (['point', 'comma'] as const).filter((mark) => NUMBER_PATTERNS[mark].test(digits));
}

export function parseNumber(digits: string, mark: DecimalMark): number {
  return Number(digits.replaceAll(mark === 'point' ? ',' : '.', '').replace(',', '.'));
}
