import { expect, test } from 'vitest';
import { KCAL_UNIT, LENGTH_UNITS, parseQuantity, WEIGHT_UNITS } from '.';
import { LENGTH_RANGE_CM, WEIGHT_RANGE_KG } from '../validation';

const parseKg = (text) => parseQuantity([text], WEIGHT_UNITS.kg, WEIGHT_RANGE_KG);
const parseFeet = (...texts) => parseQuantity(texts, LENGTH_UNITS.in, LENGTH_RANGE_CM);

test.each([
  '72,5',
  '72.5',
  ' 72,50 ',
  '72, 5',
  '72,500',
  '72.5kg',
  '72,5 Kgs.',
  '７２．５',
  '٧٢٫٥',
  '\u200f۷۲٫۵',
  '७२.५',
])('"%s" is 72.5 kg', (text) => {
  expect(parseKg(text)).toEqual({ value: 72.5 });
});

test.each(['abc', '7 2', '1e3', '0x10', '72,5,1', '.', 'kg', '72½'])(
  '"%s" is not a number',
  (text) => {
    expect(parseKg(text)).toEqual({ value: NaN });
  },
);

test('a blank field is missing, not zero', () => {
  expect(parseFeet('', ' ')).toEqual({ value: null });
});

test.each([
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200 kcal', 1200],
  ['1’200', 1200],
  ['١٬٢٠٠', 1200],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
])('"%s" is %d kcal', (text, value) => {
  expect(parseQuantity([text], KCAL_UNIT, { min: 1, max: 10_000 })).toEqual({ value });
});

test('150 lb is stored as kilograms', () => {
  expect(parseQuantity(['150'], WEIGHT_UNITS.lb, WEIGHT_RANGE_KG).value).toBeCloseTo(68.04, 2);
});

test.each([
  ['5', '6'],
  ['5’', '6”'],
  ['', '66'],
])('"%s" ft "%s" in is 167.64 cm', (feet, inches) => {
  expect(parseFeet(feet, inches)).toEqual({ value: 167.64 });
});

test('a negative part is not subtracted', () => {
  expect(parseFeet('5', '-6')).toEqual({ value: NaN });
});

test('a decimal in the feet box is ambiguous', () => {
  expect(parseFeet('5.10', '')).toEqual({ value: NaN, problem: 'fractionalMajorPart' });
});

test('pounds in a kilogram field are refused', () => {
  expect(parseKg('160 lb')).toEqual({ value: NaN, problem: 'otherUnit' });
});

test('a separator is ambiguous where both readings are in range', () => {
  expect(parseQuantity(['1,000'], WEIGHT_UNITS.lb, { min: 0, max: 800 })).toEqual({
    value: NaN,
    problem: 'ambiguousSeparator',
  });
});
