import {
  DEFAULT_BODY_WEIGHT_KG,
  getDurationUnit,
  listDoneSets,
  SEC_PER_MINUTE,
  splitActiveTime,
  sumEntries,
  type BodyPart,
  type ExerciseEntry,
  type SetResult,
} from '@bht/domain/exercise';
import { formatQuantity, KCAL_UNIT, toDisplayValue, type DisplayUnit } from '@bht/domain/units';
import { groupBy } from 'es-toolkit/array';
import { joinCaption } from '../../ui/display/join-caption';
import { t } from './strings';

export function formatDuration(durationSec: number): string {
  return formatQuantity(durationSec, getDurationUnit(durationSec));
}

/** "1:05". */
export function formatClock(durationSec: number): string {
  const seconds = String(durationSec % SEC_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(durationSec / SEC_PER_MINUTE)}:${seconds}`;
}

export function formatEnergy(entries: ExerciseEntry[]): string {
  return formatQuantity(sumEntries(entries).kcal, KCAL_UNIT);
}

export function formatEnergyBasis({ met, bodyWeightKg }: ExerciseEntry, unit: DisplayUnit): string {
  const weight = formatQuantity(bodyWeightKg ?? DEFAULT_BODY_WEIGHT_KG, unit);
  return t(bodyWeightKg === undefined ? 'assumedEnergyBasis' : 'energyBasis', { met, weight });
}

/** "≈6 min · 35 kcal". */
export function formatTotals(entries: ExerciseEntry[]): string {
  const times = splitActiveTime(entries).map(({ text, symbol }) => `${text} ${symbol}`);
  return joinCaption(...times, formatEnergy(entries));
}

/** Undefined for a bodyweight set. It keeps two decimals, because plates come in steps of 1.25. */
export function formatLoad(weightKg: number | undefined, unit: DisplayUnit): string | undefined {
  if (!weightKg) return undefined;
  return `${toDisplayValue(weightKg, { ...unit, decimals: 2 })} ${unit.symbol}`;
}

/** "3 × 10 at 16 kg, 8 reps at 20 kg". */
export function formatSets(sets: SetResult[], unit: DisplayUnit): string {
  const groups = groupBy(sets, ({ reps, weightKg = 0 }) => `${reps}×${weightKg}`);
  return Object.values(groups)
    .flatMap(([set, ...repeats]) => {
      if (!set) return [];
      const reps =
        repeats.length > 0
          ? `${repeats.length + 1} × ${set.reps}`
          : t('repCount', { count: set.reps });
      const load = formatLoad(set.weightKg, unit);
      return load ? t('atLoad', { sets: reps, load }) : reps;
    })
    .join(', ');
}

export function formatJumps({ jumps }: ExerciseEntry): string | undefined {
  return jumps === undefined ? undefined : t('jumpCount', { count: jumps });
}

/** The done sets and the jumps. Empty for an entry that is only a duration. */
export function formatWork(entry: ExerciseEntry, unit: DisplayUnit): string {
  return joinCaption(formatSets(listDoneSets(entry), unit), formatJumps(entry));
}

export function formatBodyParts(bodyParts: BodyPart[]): string {
  return bodyParts.map((bodyPart) => t(`part.${bodyPart}`)).join(', ');
}
