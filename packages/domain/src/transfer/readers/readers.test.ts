import { expect, test } from 'vitest';
import { readDateTime } from './read-date';
import { readQuantity } from './read-number';
import { readTable } from './read-table';

const failIfAsked = () => expect.unreachable('The text is not ambiguous');

test.each([
  ['2024-03-04', '2024-03-04', undefined],
  ['2024/3/4 7:05', '2024-03-04', '07:05:00'],
  ['2024-03-04T07:05:09.5+01:00', '2024-03-04', '07:05:09'],
  ['20240304', '2024-03-04', undefined],
  ['Monday, March 4th, 2024 at 12:30 a.m.', '2024-03-04', '00:30:00'],
  ['4-Mar-24', '2024-03-04', undefined],
  ['21:07 4 Sept 2024', '2024-09-04', '21:07:00'],
  ['1709535909', '2024-03-04', '07:05:09'],
  ['45355.75', '2024-03-04', '18:00:00'],
])('reads the date %s', (text, day, time) => {
  const dateTime = readDateTime(text, failIfAsked);
  expect([dateTime.day, dateTime.time]).toEqual([day, time]);
});

test.each(['2023-02-29', '2024-03-04 25:00', '4 März 2024', '2024-03', ''])(
  'rejects the date "%s"',
  (text) => {
    expect(readDateTime(text, failIfAsked)).toBeUndefined();
  },
);

test.each([
  ['70,5', 70.5, ''],
  ['1,420.5', 1420.5, ''],
  ['1.420,5', 1420.5, ''],
  ['1\u00A0420,5', 1420.5, ''],
  ['26.0 %', 26, '%'],
  ['81.4(60.0-80.0)kg', 81.4, 'kg'],
  ['11 st 4 lb', 158, 'lb'],
])('reads the number %s', (text, value, unit) => {
  expect(readQuantity(text, failIfAsked)).toEqual({ value, unit });
});

test('the decimal mark decides an ambiguous number', () => {
  expect(readQuantity('1,580', () => 'point').value).toBe(1580);
  expect(readQuantity('1,580', () => 'comma').value).toBe(1.58);
});

test('quoted line breaks and multi-byte characters survive chunk boundaries', async () => {
  const expected = Array.from({ length: 30_000 }, (_, index) => [String(index), 'é😊,\n"x"']);
  const text = expected.map(([index]) => `${index},"é😊,\n""x"""\r\n`).join('');
  const { rows } = await readTable(Buffer.from(text));
  expect(rows.map(({ cells }) => cells)).toEqual(expected);
});
