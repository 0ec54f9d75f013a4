import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { IMPORT_SAMPLES, LOOP_HABIT_LIST } from '../../../../../test/support/import-samples';
import { readImport } from '../../../../../test/support/read-import';

const EXPECTED_ROWS = {
  openScale2: [
    { time: '07:05:00', weightKg: 66.4, metrics: { bodyFatPct: 27.5, musclePct: 33.1 } },
    { type: 'girths', parts: { waist: 77.5, hip: 98 } },
    { weightKg: 66.1 },
  ],
  withings: [{ weightKg: 79.6 }, {}, { metrics: { bodyFatPct: 25, waterPct: 55, boneKg: 3.1 } }],
  renpho2020: [
    { time: '19:05:11', weightKg: 70, metrics: { proteinKg: 12.6, bmrKcal: 1504 } },
    { day: '2020-03-02', time: '00:10:00' },
  ],
  zepp: [{ person: '181 cm', metrics: { muscleKg: 61.7 } }, { person: '160 cm' }],
  eufy: [
    { person: 'Maya', weightKg: 68.039, metrics: { muscleKg: 44.906, musclePct: 66 } },
    { person: 'Guest' },
  ],
  garmin: [
    { day: '2024-03-15', time: '19:40:00', weightKg: 79.832, metrics: { bodyFatPct: 22.5 } },
    { day: '2024-03-15', time: '06:30:00' },
    { day: '2024-03-14' },
  ],
  samsung: [
    { timestamp: '2024-03-15T07:30:00.000+09:00' },
    { timestamp: '2024-03-15T21:45:00.000-03:30' },
  ],
  googleFit: [{ day: '2024-03-15', weightKg: 72.3 }],
  strong: [
    { weightKg: 45.359, reps: 10 },
    { weightKg: 62.5, reps: 8 },
    { weightKg: undefined, reps: 6 },
    { exercise: 'Plank', durationSec: 45 },
  ],
  hevy: [{ workout: 'Pull 💪', time: '18:00:00', weightKg: 61.235 }, { reps: 3 }],
  fitNotes: [{ weightKg: 12.5 }, { time: undefined, durationSec: 1230 }],
  myFitnessPal: [{ kcal: 1420.5, carbsG: 180.5 }, { meal: 'Elevenses' }],
  cronometer: [
    { time: '07:30:00', grams: 50, carbsG: 33 },
    { grams: undefined, carbsG: undefined },
  ],
  daylio: [
    { time: '21:05:00', memo: 'Night out\nSo good\nagain & again\nfriends, cinema' },
    { mood: 'wobbly' },
  ],
  loop: [
    { day: '2024-03-16', habit: 'Floss' },
    { day: '2024-03-16', habit: 'Pages' },
    { day: '2024-03-15', habit: 'Pages' },
    { day: '2024-03-14', habit: 'Floss' },
  ],
};

test.each(Object.entries(EXPECTED_ROWS))('reads %s without a question', async (name, rows) => {
  expect(await readImport(IMPORT_SAMPLES[name])).toMatchObject({ rows, questions: [] });
});

test('a zero or null metric is missing', async () => {
  const { rows, adjusted } = await readImport(IMPORT_SAMPLES.zepp);
  expect([rows[1].metrics, adjusted]).toEqual([{}, []]);
});

test('a Zepp Life time is UTC', async () => {
  const { rows } = await readImport(IMPORT_SAMPLES.zepp);
  expect(Date.parse(rows[0].timestamp)).toBe(Date.parse('2024-03-14T11:05:11Z'));
});

test('openScale 3 body fat can be a mass', async () => {
  const { rows } = await readImport(IMPORT_SAMPLES.openScale3, {
    answers: { unit: 'kg', fat: 'mass' },
  });
  expect(rows[0].metrics).toMatchObject({ bodyFatPct: 25, musclePct: 30 });
});

test('Renpho’s optimal weight is not the weight', async () => {
  const { rows } = await readImport(IMPORT_SAMPLES.renpho2026, { answers: { dates: 'day-first' } });
  expect(rows[0]).toMatchObject({ day: '2026-04-03', time: '06:10:00', weightKg: 71.25 });
});

test('Fitbit gives the first day of each run, from the Body section only', async () => {
  const { rows } = await readImport(IMPORT_SAMPLES.fitbit, { answers: { unit: 'kg' } });
  expect(rows.map(({ day }) => day)).toEqual(['2024-03-14', '2024-03-16', '2024-03-17']);
});

test('Strong with translated headings is read by column order', async () => {
  const { rows } = await readImport(IMPORT_SAMPLES.strongGerman, { answers: { unit: 'kg' } });
  expect(rows).toMatchObject([
    { exercise: 'Kniebeuge', weightKg: 80, reps: 5 },
    { weightKg: 82.5 },
  ]);
});

test.each([
  [
    'Strong’s numbered layout in French',
    'N°;Jour;Séance;Durée;Exercice;Série;Poids (kg);Rép.;RPE;Distance;Secondes\n1;2024-03-14 18:00:00;Soir;3600;Tirage;1;42,5;8;;;',
    [{ exercise: 'Tirage', weightKg: 42.5, reps: 8 }],
  ],
  [
    'the oldest Strong',
    'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds\n2017-03-14 18:00:00,A,Row,0,40,8,,',
    [{ weightKg: 40 }],
  ],
  [
    'Daylio of 2017',
    'year,date,weekday,time,mood\n2017,March 14,Tuesday,8:10 am,good',
    [{ day: '2017-03-14' }],
  ],
  [
    'Mi Fit with Unix times',
    'timestamp,weight,height,fatRate,impedance\n1709535909,70,170,0,480',
    [{ day: '2024-03-04', impedanceOhm: 480 }],
  ],
  [
    'Loop’s Entry cells',
    'Date,Run,Read,\n2023-02-01,Entry(timestamp=2023-02-01, value=0),Entry(timestamp=2023-02-01, value=2),',
    [{ habit: 'Read' }],
  ],
  [
    'Loop’s numbers as a spreadsheet formats them',
    'Date;Run;Read;Pages\n2023-02-01;−1;2,0;5.000',
    [{ habit: 'Read' }, { habit: 'Pages' }],
  ],
  [
    'weights with three decimals as weights, and not as Loop’s amounts',
    'Date,Weight (kg)\n2023-02-01,70.000',
    [{ weightKg: 70 }],
  ],
])('reads %s', async (_name, text, rows) => {
  expect(await readImport(text)).toMatchObject({ rows });
});

test('a Loop ZIP applies targets and ignores scores and per-habit copies', async () => {
  const zip = zipSync({
    'Habits.csv': Buffer.from(LOOP_HABIT_LIST),
    'Checkmarks.csv': Buffer.from(IMPORT_SAMPLES.loop),
    'Scores.csv': Buffer.from('Date,Floss,Pages,\n2024-03-16,0.2500,0.1000,'),
    '001 Floss/Checkmarks.csv': Buffer.from('Date,Value\n2024-03-16,YES_MANUAL'),
  });
  expect((await readImport(zip)).rows).toMatchObject([
    { habit: 'Floss', isArchived: true },
    { habit: 'Pages', day: '2024-03-16', isArchived: false },
    { habit: 'Floss' },
  ]);
});
