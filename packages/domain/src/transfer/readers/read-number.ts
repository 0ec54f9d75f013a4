import {
  KG_PER_LB,
  listPossibleMarks,
  parseNumber,
  removeGroupSpaces,
  type DecimalMark,
} from '../../units';

export type MassUnit = keyof typeof KG_PER_UNIT;

export const KG_PER_UNIT = { kg: 1, lb: KG_PER_LB, st: 14 * KG_PER_LB };

const MASS_UNIT_PATTERNS: [MassUnit, RegExp][] = [
  ['kg', /^(kgs?|kilos?|kilograms?)$/i],
  ['lb', /^(lbs?|pounds?)$/i],
  ['st', /^(st|stones?)$/i],
];
const MISSING_PATTERN = /^([-–—\s]*|null|none|nan|#?n\/?a)$/i;
// A number, then an optional normal range in brackets, then an optional unit.
const QUANTITY_PATTERN = /^([+-]?[.,]?\d[\d.,]*(?:e[+-]?\d+)?)\s*(?:\([^)]*\))?\s*([a-z%]*)$/i;
const STONES_AND_POUNDS_PATTERN = /^(\d+)\s*st\s*(\d+(?:[.,]\d+)?)\s*(?:lbs?)?$/i;

export interface Quantity {
  value: number;
  /** The text after the number, which can be empty. */
  unit: string;
}

export function isMissing(text: string): boolean {
  return MISSING_PATTERN.test(text);
}

export function readMassUnit(text: string): MassUnit | undefined {
  return MASS_UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** The mark that most of the unambiguous numbers among `cells` use. */
export function detectDecimalMark(cells: string[]): DecimalMark | undefined {
  const counts = { point: 0, comma: 0 };
  for (const cell of cells) {
    for (const mark of listPossibleMarks(QUANTITY_PATTERN.exec(cell)?.[1] ?? '')) counts[mark] += 1;
  }
  if (counts.point === counts.comma) return undefined;
  return counts.point > counts.comma ? 'point' : 'comma';
}

/** `getDecimalMark` is called only for an ambiguous number such as `1,580`. */
export function readQuantity(
  text: string,
  getDecimalMark: () => DecimalMark,
): Quantity | undefined {
  const [, stones, pounds] = STONES_AND_POUNDS_PATTERN.exec(text) ?? [];
  if (pounds) return { value: Number(stones) * 14 + Number(pounds.replace(',', '.')), unit: 'lb' };

  const [, digits, unit = ''] =
    QUANTITY_PATTERN.exec(removeGroupSpaces(text).replace('−', '-')) ?? [];
  if (digits === undefined) return undefined;
  if (!/[.,]/.test(digits)) return { value: Number(digits), unit };

  const marks = listPossibleMarks(digits);
  const mark = marks.length > 1 ? getDecimalMark() : marks[0];
  return mark && { value: parseNumber(digits, mark), unit };
}
