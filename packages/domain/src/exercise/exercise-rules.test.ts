import { expect, test } from 'vitest';
import {
  buildExerciseEntry,
  buildPlannedSet,
  buildSet,
} from '../../../../test/support/exercise-entities';
import { getCatalogExercise } from './catalog/exercise-catalog';
import { findPersonalBest, listProgressMeasures, PROGRESS_MEASURES } from './progress';
import { resolveMet } from './rope';
import { proposeRoutineItem } from './routine';
import { getActiveSec, sumByBodyPart, sumEntries } from './totals';

test.each([
  [70, 280],
  [undefined, 240],
])('30 minutes at MET 8 with a weight of %s kg are %i kcal', (bodyWeightKg, expectedKcal) => {
  const entry = buildExerciseEntry({ met: 8, durationSec: 1800, bodyWeightKg });
  expect(sumEntries([entry]).kcal).toBe(expectedKcal);
});

test.each([
  ['done sets take 3 s a rep and 60 s a set', { sets: [buildSet(10), buildSet(5)] }, 165],
  ['a planned set takes no time', { sets: [buildSet(10), buildPlannedSet(10)] }, 90],
  ['a typed time replaces the estimate', { sets: [buildSet(10)], durationSec: 200 }, 200],
  ['a typed time waits for a done set', { sets: [buildPlannedSet(10)], durationSec: 200 }, 0],
  ['a planned duration takes no time', { durationSec: 600, planned: true }, 0],
])('%s', (_name, fields, expectedSec) => {
  expect(getActiveSec(buildExerciseEntry(fields))).toBe(expectedSec);
});

test('time is split evenly over the body parts', () => {
  const parts = sumByBodyPart([
    buildExerciseEntry({ bodyParts: ['back', 'arms', 'legs'], durationSec: 900 }),
    buildExerciseEntry({ bodyParts: ['legs'], durationSec: 60 }),
  ]);
  expect(parts.map(({ activeSec }) => activeSec)).toEqual([0, 300, 0, 300, 0, 360]);
});

test.each([
  [99, 8.3],
  [100, 11.8],
  [120, 11.8],
  [121, 12.3],
  [undefined, 11],
])('%s jumps in a minute have a MET of %d', (jumps, expectedMet) => {
  expect(resolveMet({ defId: 'jump-rope', met: 11, jumps, durationSec: 60 })).toBe(expectedMet);
});

test.each([
  ['a heavier set', buildSet(1, 62.5), true],
  ['more reps at the same load', buildSet(6, 60), true],
  ['an equal set', buildSet(5, 60), false],
  ['a lighter set', buildSet(20, 50), false],
  ['a planned set', buildPlannedSet(5, 100), false],
])('personal best against 5 × 60 kg: %s', (_name, set, isExpected) => {
  const best = findPersonalBest(buildExerciseEntry({ sets: [set] }), { reps: 5, weightKg: 60 });
  expect(best === set).toBe(isExpected);
});

test('a first session has no personal best', () => {
  expect(findPersonalBest(buildExerciseEntry({ sets: [buildSet(5, 60)] }), null)).toBeUndefined();
});

test.each([
  ['heaviestLoad', 70],
  ['oneRepMax', 80],
  ['volume', 670],
  ['totalReps', 11],
])('the %s of a day counts its done sets', (measure, expected) => {
  const sets = [buildSet(10, 60), buildSet(1, 70), buildPlannedSet(10, 90)];
  expect(PROGRESS_MEASURES[measure]([buildExerciseEntry({ sets })])).toBeCloseTo(expected);
});

test('bodyweight sets offer no load graphs', () => {
  const entry = buildExerciseEntry({ sets: [buildSet(10), buildSet(8, 0)] });
  expect(listProgressMeasures([entry])).toEqual(['totalReps', 'duration']);
});

test.each([
  ['goblet-squat', 'strength', { sets: 5, reps: 5 }],
  ['goblet-squat', 'a purpose set over REST', { sets: 3, reps: 10 }],
  ['plank', 'strength', { durationSec: 60 }],
])('%s in a routine for %s starts at %j', (defId, purpose, expected) => {
  expect(proposeRoutineItem(getCatalogExercise(defId), purpose)).toEqual({ defId, ...expected });
});
