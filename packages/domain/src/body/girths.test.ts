import { expect, test } from 'vitest';
import { assessAbdominalRate, findNextPart, getRateGirths, GIRTH_PARTS, listGirthParts } from '.';

test.each([
  { sex: 'female', waist: 80, hip: 92, text: '0.87', level: 'high' },
  { sex: 'male', waist: 80, hip: 92, text: '0.87', level: 'normal' },
  { sex: 'male', waist: 84.6, hip: 94, text: '0.90', level: 'high' },
  // 36 and 40 inches.
  { sex: 'male', waist: 91.44, hip: 101.6, text: '0.90', level: 'high' },
  { sex: 'female', waist: 78, hip: 92, text: '0.848', level: 'normal' },
  { sex: 'female', waist: 85.5, hip: 100.6, text: '0.849', level: 'normal' },
])('$sex, waist $waist and hip $hip is $text, $level', ({ sex, text, level, ...girths }) => {
  expect(assessAbdominalRate(girths, { category: 'adult', sex })).toMatchObject({
    text,
    band: { level },
  });
});

test.each([{ category: 'child', sex: 'female' }, { category: 'adult' }])(
  '%o gets a rate without a flag',
  (subject) => {
    expect(assessAbdominalRate({ waist: 90, hip: 90 }, subject)).toEqual({
      value: 1,
      text: '1.00',
    });
  },
);

test.each([
  { hipRecord: { day: '2026-05-02', profileId: 'a' }, expected: { waist: 80, hip: 92 } },
  { hipRecord: { day: '2026-05-01', profileId: 'a' }, expected: { waist: 80 } },
  { hipRecord: { day: '2026-05-02', profileId: 'b' }, expected: { waist: 80 } },
])('a waist and the hip of $hipRecord give $expected', ({ hipRecord, expected }) => {
  const record = { day: '2026-05-02', profileId: 'a', parts: { waist: 80 } };
  expect(getRateGirths(record, [{ ...hipRecord, parts: { hip: 92 } }])).toEqual(expected);
});

test('a person has nine parts', () => {
  expect(listGirthParts({ type: 'self' })).toHaveLength(9);
});

test('a pet has neck, chest and waist', () => {
  expect(listGirthParts({ type: 'pet' })).toEqual(['neck', 'chest', 'waist']);
});

test('the next part wraps around and skips measured parts', () => {
  expect(findNextPart(GIRTH_PARTS, 'calf', { neck: 34 })).toBe('chest');
});
