import { round, sumBy } from 'es-toolkit/math';
import { isInRange, type NumberRange } from '../validation';
import { normalizeDigits } from './digits';
import type { DisplayUnit } from './display-unit';
import { listPossibleMarks, parseNumber, removeGroupSpaces } from './parse-number';

const STORED_DECIMALS = 4;
// An unsigned number, then an optional unit.
const PART_PATTERN = /^([.,]?\d[\d.,]*)\s*(\D*?)\.?$/;
const SYMBOL_ALIASES: Partial<Record<string, string[]>> = {
  kg: ['kilo', 'kilogram'],
  lb: ['pound'],
  st: ['stone'],
  ft: ['foot', 'feet', "'", '’'],
  in: ['inch', 'inches', '"', '”'],
  g: ['gram'],
  oz: ['ounce'],
  kcal: ['cal', 'calorie'],
  min: ['minute'],
  s: ['sec', 'second'],
};

export interface TypedQuantity {
  /** In stored units. Null if every part is blank, and NaN if one is invalid. */
  value: number | null;
  /** Why text that holds a number is invalid. */
  problem?: 'otherUnit' | 'ambiguousSeparator' | 'fractionalMajorPart';
}

function isSpellingOf(suffix: string, symbol: string): boolean {
  return [symbol.toLowerCase(), ...(SYMBOL_ALIASES[symbol] ?? [])].some((name) =>
    [name, `${name}s`].includes(suffix.toLowerCase()),
  );
}

function parsePart(
  text: string,
  { symbol, decimals, factor = 1 }: DisplayUnit,
  range: NumberRange,
): TypedQuantity & { value: number } {
  if (text.trim() === '') return { value: 0 };
  const normalized = removeGroupSpaces(normalizeDigits(text).trim()).replace(/\s*([.,])\s*/g, '$1');
  const [, digits, suffix] = PART_PATTERN.exec(normalized) ?? [];
  const values = digits
    ? listPossibleMarks(digits).map((mark) => parseNumber(digits, mark) * factor)
    : [];
  if (values.length === 0) return { value: NaN };
  if (suffix && !isSpellingOf(suffix, symbol))
    return { value: NaN, problem: symbol ? 'otherUnit' : undefined };

  // `1,200` is 1200 in a unit without decimals, and 1.2 where 1200 is out of range.
  const [asDecimal, asGrouped] = [Math.min(...values), Math.max(...values)];
  if (decimals === 0 || asDecimal === asGrouped) return { value: asGrouped };
  return isInRange(asGrouped, range)
    ? { value: NaN, problem: 'ambiguousSeparator' }
    : { value: asDecimal };
}

/** The inverse of `splitQuantity`. `range` only resolves separators; the caller enforces it. */
export function parseQuantity(
  texts: string[],
  unit: DisplayUnit,
  range: NumberRange,
): TypedQuantity {
  if (texts.every((text) => text.trim() === '')) return { value: null };
  const { major, factor = 1 } = unit;
  const parts = [parsePart(texts.at(-1) ?? '', unit, range)];
  if (major) {
    const majorUnit = { symbol: major.symbol, decimals: 0, factor: major.size * factor };
    const part = parsePart(texts[0] ?? '', majorUnit, range);
    // `5.10` in the feet box can mean 5.1 ft or 5 ft 10 in.
    if (round(part.value / majorUnit.factor, 6) % 1 > 0)
      return { value: NaN, problem: 'fractionalMajorPart' };
    parts.unshift(part);
  }
  return (
    parts.find(({ value }) => Number.isNaN(value)) ?? {
      value: round(
        sumBy(parts, ({ value }) => value),
        STORED_DECIMALS,
      ),
    }
  );
}
