import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { IMPORT_SAMPLES, LOOP_HABIT_LIST } from '../../../../../test/support/import-samples';
import { readImport } from '../../../../../test/support/read-import';
import { MAX_CSV_BYTES } from '../file-refusal';

test.each([
  ['semicolons and decimal commas', 'Date;Weight (kg)\n2024-03-04;70,5\n2024-03-14;71,25'],
  [
    'a BOM, quotes and CRLF',
    '\uFEFF"Date","Weight (kg)"\r\n2024-03-04,"70.5"\r\n2024-03-14,71.25\r\n',
  ],
  ['tabs and upper case', 'DATE\tWEIGHT (KG)\n2024-03-04\t70.5\n2024-03-14\t71.25'],
  [
    'title and empty rows',
    'Weights, 2024\n\nDate;Weight (kg)\n2024-03-04;70,5\n;\n2024-03-14;71,25',
  ],
  ['full-width characters', 'Date,Weight（kg）\n２０２４-03-04,７０.５\n2024-03-14,71.25'],
  ['month-first dates', 'Date,Weight (kg)\n3/4/24,70.5\n3/14/24,71.25'],
  ['day-first dates', 'Date,Weight (kg)\n04.03.2024,70.5\n14.03.2024,71.25'],
])('reads a file with %s', async (_name, text) => {
  expect((await readImport(text)).rows).toMatchObject([
    { day: '2024-03-04', weightKg: 70.5 },
    { day: '2024-03-14', weightKg: 71.25 },
  ]);
});

test.each([
  ['unit', IMPORT_SAMPLES.weights],
  ['dates', IMPORT_SAMPLES.renpho2026],
  ['decimal', 'Date;Meal;Calories\n2024-03-14;Dinner;1.580'],
])('asks for the %s and gives no rows meanwhile', async (name, text) => {
  expect(await readImport(text)).toMatchObject({
    status: 'needsAnswers',
    questions: [{ name }],
    rows: [],
  });
});

test('an unknown table is read once its columns are picked', async () => {
  const text = 'Wer;Tag;Gewicht (kg)\nJo;14.03.2024;70,5';
  expect((await readImport(text)).status).toBe('needsColumns');
  const { rows } = await readImport(text, { columnChoice: { person: 0, date: 1, weight: 2 } });
  expect(rows).toMatchObject([{ person: 'Jo', day: '2024-03-14', weightKg: 70.5 }]);
});

test('a table without a header keeps its first row', async () => {
  const options = { columnChoice: { date: 0, weight: 1 }, answers: { unit: 'kg' } };
  expect((await readImport('2024-03-14;70,5\n2024-03-15;70,1', options)).rows).toHaveLength(2);
});

test('each skipped row has its number and reason', async () => {
  const lines = [
    'Date,Weight (kg)',
    '',
    'soon,70',
    '2030-01-01,70',
    '2024-03-14,heavy',
    '2024-03-14,700',
    '2024-03-14,',
    '2024-03-14,70,5',
  ];
  const { skipped } = await readImport(lines.join('\n'));
  expect(skipped.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`)).toEqual([
    '3 invalidDate',
    '4 futureDate',
    '5 invalidNumber',
    '6 outOfRange',
    '7 missingValue',
    '8 splitNumber',
  ]);
});

test('an impossible metric is reported and its weigh-in is kept', async () => {
  const reading = await readImport('Date,Weight (kg),Fat mass (kg)\n2024-03-14,70,90');
  expect(reading).toMatchObject({
    rows: [{ weightKg: 70 }],
    adjusted: [{ reason: 'valueDropped' }],
  });
});

test('filled columns that are not imported are named', async () => {
  expect((await readImport(IMPORT_SAMPLES.withings)).unreadHeadings).toEqual(['Comments']);
});

test.each([
  ['workbook', [0xd0, 0xcf, 0x11, 0xe0, 0]],
  ['workbook', zipSync({ 'xl/workbook.xml': new Uint8Array(1) })],
  ['notText', Buffer.from('Date,Poids é\n', 'latin1')],
  ['noTable', ''],
  ['unbalancedQuote', 'Date,Weight (kg)\n"2024-03-14,70\n2024-03-15,71'],
  ['loopHabitList', LOOP_HABIT_LIST],
  ['damagedZip', zipSync({ 'a.csv': new Uint8Array(99) }).subarray(0, 40)],
  ['unknownZip', zipSync({ 'notes.txt': new Uint8Array(1) })],
])('refuses a file as %s', async (code, content) => {
  await expect(readImport(content)).rejects.toMatchObject({ code });
});

test('refuses a ZIP whose table unpacks past the limit', async () => {
  const zip = zipSync({ 'weight.csv': new Uint8Array(MAX_CSV_BYTES + 1) }, { level: 1 });
  await expect(readImport(zip)).rejects.toMatchObject({ code: 'tooLarge' });
});
