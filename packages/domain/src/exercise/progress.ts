import { sumBy } from 'es-toolkit/math';
import { toGrams } from '../units';
import { listDoneSets, type ExerciseEntry, type ExerciseSet } from './exercise-entry';
import { getActiveSec } from './totals';

const EPLEY_DIVISOR = 30;

export type SetResult = Pick<ExerciseSet, 'reps' | 'weightKg'>;

/** The heavier set is the better one, and at equal loads the one with more reps. */
function compareSets(first: SetResult, second: SetResult): number {
  return toGrams(first.weightKg ?? 0) - toGrams(second.weightKg ?? 0) || first.reps - second.reps;
}

/** The best done set of `entry`, if it beats `previousBest`. A first session has nothing to beat. */
export function findPersonalBest(
  entry: ExerciseEntry,
  previousBest: SetResult | null,
): ExerciseSet | undefined {
  const [best] = listDoneSets(entry).sort((first, second) => compareSets(second, first));
  return best && previousBest && compareSets(best, previousBest) > 0 ? best : undefined;
}

/** Epley's formula. */
function estimateOneRepMaxKg({ reps, weightKg = 0 }: SetResult): number {
  return reps === 1 ? weightKg : weightKg * (1 + reps / EPLEY_DIVISOR);
}

function findSetMaximum(entries: ExerciseEntry[], getValue: (set: SetResult) => number): number {
  return Math.max(0, ...entries.flatMap(listDoneSets).map(getValue));
}

/** Each reduces one day's entries of one exercise to a value. Zero means that it does not apply. */
export const PROGRESS_MEASURES = {
  heaviestLoad: (entries) => findSetMaximum(entries, ({ weightKg = 0 }) => weightKg),
  oneRepMax: (entries) => findSetMaximum(entries, estimateOneRepMaxKg),
  volume: (entries) =>
    sumBy(entries.flatMap(listDoneSets), ({ reps, weightKg = 0 }) => reps * weightKg),
  totalReps: (entries) => sumBy(entries.flatMap(listDoneSets), ({ reps }) => reps),
  jumps: (entries) => sumBy(entries, ({ jumps = 0 }) => jumps),
  duration: (entries) => sumBy(entries, getActiveSec),
} satisfies Record<string, (entries: ExerciseEntry[]) => number>;

export type ProgressMeasure = keyof typeof PROGRESS_MEASURES;

export function listProgressMeasures(entries: ExerciseEntry[]): ProgressMeasure[] {
  const measures = Object.keys(PROGRESS_MEASURES) as ProgressMeasure[];
  return measures.filter((measure) => PROGRESS_MEASURES[measure](entries) > 0);
}
