import {
  copyExerciseFields,
  customExerciseSchema,
  findCatalogExercise,
  resolveMet,
  sumEntries,
  toExerciseDef,
  type ExerciseDef,
  type ExerciseEntry,
  type Routine,
} from '@bht/domain/exercise';
import { toEpochMs } from '@bht/domain/time';
import { idSchema } from '@bht/domain/validation';
import { differenceBy, maxBy } from 'es-toolkit';
import { z } from 'zod';
import type { AccountScope } from '../../../database/account-scope';
import { ApiError } from '../../../http/api-error';
import type { Fields, Representations } from '../representation';
import { selectEntities, selectRows } from '../select-entities';

async function selectExerciseDef(
  scope: AccountScope,
  defId: string,
  field: string,
): Promise<ExerciseDef> {
  const [custom] = idSchema.safeParse(defId).success
    ? await selectEntities(scope, 'customExercise', { ids: [defId] })
    : [];
  const def = custom ? toExerciseDef(custom) : findCatalogExercise(defId);
  if (!def)
    throw new ApiError(404, 'not_found', `${field}: No such exercise in the catalogue or account`);
  return def;
}

async function selectBodyWeightKg(
  scope: AccountScope,
  { profileId, date }: ExerciseEntry,
): Promise<number | undefined> {
  const { day } = await selectRows(scope, 'bodyRecord', { profileId, to: date })
    .select(({ fn }) => fn.max('day').as('day'))
    .executeTakeFirstOrThrow();
  if (!day) return undefined;
  // Compared here, because PostgreSQL refuses some valid timestamps, such as one at UTC+16.
  const readings = await selectEntities(scope, 'bodyRecord', { profileId, from: day, to: day });
  return maxBy(readings, ({ measuredAt }) => toEpochMs(measuredAt))?.weightKg;
}

/** Adds the copies that a phone makes. Values in the request take precedence over them. */
async function completeEntry(
  scope: AccountScope,
  fields: Fields,
  current: ExerciseEntry | undefined,
): Promise<Fields> {
  const entry = { ...current, ...fields } as ExerciseEntry;
  if (entry.sets.length === 0 && !entry.durationSec)
    throw new ApiError(400, 'invalid_request', 'sets: Expected at least one set, or durationSec');

  const copies: Partial<ExerciseEntry> =
    entry.defId === current?.defId
      ? {}
      : copyExerciseFields(await selectExerciseDef(scope, entry.defId, 'defId'));
  if (entry.date !== current?.date || entry.profileId !== current.profileId)
    copies.bodyWeightKg = await selectBodyWeightKg(scope, entry);
  return { ...copies, met: resolveMet({ ...entry, ...copies }), ...fields };
}

async function checkAddedExercises(
  scope: AccountScope,
  fields: Fields,
  current: Routine | undefined,
): Promise<Fields> {
  const { items = [] } = fields as Partial<Routine>;
  for (const { defId } of differenceBy(items, current?.items ?? [], (item) => item.defId))
    await selectExerciseDef(scope, defId, 'items.defId');
  return fields;
}

export const EXERCISE_REPRESENTATIONS: Representations = {
  customExercise: {
    defaults: { bodyParts: [] },
    inputShape: { tracking: customExerciseSchema.shape.tracking.optional() },
    prepareWrite: (_scope, fields, current) =>
      Promise.resolve({
        tracking: current?.tracking ?? (fields.group === 'strength' ? 'reps' : 'duration'),
        ...fields,
      }),
    derivedShape: { custom: z.literal(true) },
    deriveFields: (_scope, exercises) => Promise.resolve(exercises.map(() => ({ custom: true }))),
  },
  exerciseEntry: {
    inputShape: customExerciseSchema.partial().shape,
    prepareWrite: completeEntry,
    derivedShape: { activeSec: z.number(), kcal: z.number() },
    deriveFields: (_scope, entries) =>
      Promise.resolve(entries.map((entry) => ({ ...sumEntries([entry]) }))),
  },
  routine: { defaults: { purpose: '', goal: '' }, prepareWrite: checkAddedExercises },
};
