import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { BODY_PARTS, type BodyPart } from './exercise-def';
import { hasDoneSteps, listDoneSets, type ExerciseEntry } from './exercise-entry';

export const DEFAULT_BODY_WEIGHT_KG = 60;
export const SEC_PER_REP = 3;
export const SEC_PER_SET = 60;
export const SEC_PER_MINUTE = 60;
export const SEC_PER_HOUR = 3600;

export interface ExerciseTotals {
  activeSec: number;
  kcal: number;
}

export function estimateSetsSec(sets: { reps: number }[]): number {
  return sumBy(sets, ({ reps }) => reps * SEC_PER_REP + SEC_PER_SET);
}

/** Only what is ticked counts. */
export function getActiveSec(entry: ExerciseEntry): number {
  if (!hasDoneSteps(entry)) return 0;
  return entry.durationSec ?? estimateSetsSec(listDoneSets(entry));
}

export function isDurationEstimated(entry: ExerciseEntry): boolean {
  return entry.durationSec === undefined && hasDoneSteps(entry);
}

function computeKcal(entry: ExerciseEntry): number {
  const { met, bodyWeightKg = DEFAULT_BODY_WEIGHT_KG } = entry;
  return (met * bodyWeightKg * getActiveSec(entry)) / SEC_PER_HOUR;
}

export function sumEntries(entries: ExerciseEntry[]): ExerciseTotals {
  return { activeSec: sumBy(entries, getActiveSec), kcal: sumBy(entries, computeKcal) };
}

/** Splits each entry's time evenly over its body parts. */
export function sumByBodyPart(
  entries: ExerciseEntry[],
): { bodyPart: BodyPart; activeSec: number }[] {
  return BODY_PARTS.map((bodyPart) => ({
    bodyPart,
    activeSec: sumBy(
      entries.filter(({ bodyParts }) => bodyParts.includes(bodyPart)),
      (entry) => getActiveSec(entry) / new Set(entry.bodyParts).size,
    ),
  }));
}

/** A day on which nothing was done is left out. */
export function sumActiveSecByDay(entries: ExerciseEntry[]): Record<string, number> {
  const entriesByDay = groupBy(entries.filter(hasDoneSteps), ({ day }): string => day);
  return mapValues(entriesByDay, (dayEntries) => sumBy(dayEntries, getActiveSec));
}
