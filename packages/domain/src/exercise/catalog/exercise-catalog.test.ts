import { expect, test } from 'vitest';
import { BODY_PARTS } from '../exercise-def';
import { createExerciseIndex } from '../exercise-search';
import { STARTER_ROUTINES } from '../starter-routines';
import { EXERCISE_CATALOG, findCatalogExercise } from './exercise-catalog';

const defs = EXERCISE_CATALOG.bundledItems;
const index = createExerciseIndex(defs);

test('the catalogue has at least 240 exercises with distinct ids', () => {
  expect(defs.length).toBeGreaterThanOrEqual(240);
  expect(new Set(defs.map(({ id }) => id)).size).toBe(defs.length);
});

test('every exercise passes the schema that the API serves it with', () => {
  expect(defs.filter((def) => !EXERCISE_CATALOG.schema.safeParse(def).success)).toEqual([]);
});

test.each(BODY_PARTS)('at least 20 exercises train the %s', (bodyPart) => {
  expect(defs.filter(({ bodyParts }) => bodyParts.includes(bodyPart)).length).toBeGreaterThan(19);
});

test('no name or alias stands for two exercises', () => {
  const ambiguousNames = defs.flatMap((def) =>
    [def.name, ...def.aliases].filter((name) => index.findByName(name) !== def),
  );
  expect(ambiguousNames).toEqual([]);
});

test('starter routines use only catalogue exercises', () => {
  const defIds = STARTER_ROUTINES.flatMap((starter) => starter.defIds);
  expect(defIds.filter((defId) => !findCatalogExercise(defId))).toEqual([]);
});

test.each([
  ['pushups', 'push-up'],
  ['press ups', 'push-up'],
  ['RDL', 'romanian-deadlift'],
  ['bench', 'barbell-bench-press'],
  ['db curl', 'dumbbell-curl'],
  ['dedlift', 'barbell-deadlift'],
  ['squat', 'barbell-back-squat'],
  ['ping pong', 'table-tennis'],
  ['walk', 'walking'],
  ['skipping', 'jump-rope'],
])('searching "%s" puts %s first', (query, expectedId) => {
  expect(index.search(query)[0].id).toBe(expectedId);
});

test.each([
  ['Bench Press (Barbell)', 'barbell-bench-press'],
  ['Squat (Barbell)', 'barbell-back-squat'],
  ['Bicep Curl (Dumbbell)', 'dumbbell-curl'],
  ['Pull Up', 'pull-up'],
  ['Bench Press (Cable)', undefined],
])('the whole name "%s" resolves to %s', (name, expectedId) => {
  expect(index.findByName(name)?.id).toBe(expectedId);
});
