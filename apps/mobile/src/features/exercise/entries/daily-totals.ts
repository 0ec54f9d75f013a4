import {
  DEFAULT_BODY_WEIGHT_KG,
  SEC_PER_HOUR,
  SEC_PER_REP,
  SEC_PER_SET,
  type ExerciseTotals,
} from '@bht/domain/exercise';
import type { Day, DayRange } from '@bht/domain/time';
import { sql, type NotNull } from 'kysely';
import type { StoreReader } from '../../../data';

export type DailyExercise = ExerciseTotals & { day: Day };

// The SQL forms of `hasDoneSteps` and `sumEntries`, so that a long range does not decode every entry.
export const HAS_DONE_STEPS = sql<boolean>`coalesce(
  (select max(value ->> '$.planned' is not true) from json_each(data, '$.sets')),
  data ->> '$.planned' is not true
)`;
const ACTIVE_SEC = sql`coalesce(
  data ->> '$.durationSec',
  (select total((value ->> '$.reps') * ${SEC_PER_REP} + ${SEC_PER_SET})
    from json_each(data, '$.sets') where value ->> '$.planned' is not true)
)`;
const KCAL_PER_HOUR = sql`(data ->> '$.met') * coalesce(data ->> '$.bodyWeightKg', ${DEFAULT_BODY_WEIGHT_KG})`;

/** In ascending order. A day on which nothing was done is left out. */
export function loadDailyExercise(
  store: StoreReader,
  profileId: string,
  range: DayRange,
): Promise<DailyExercise[]> {
  return store
    .selectRows('exerciseEntry', { profileId, ...range })
    .where(HAS_DONE_STEPS)
    .select([
      'day',
      sql<number>`total(${ACTIVE_SEC})`.as('activeSec'),
      sql<number>`total(${KCAL_PER_HOUR} * ${ACTIVE_SEC}) / ${SEC_PER_HOUR}`.as('kcal'),
    ])
    .$narrowType<{ day: NotNull }>()
    .groupBy('day')
    .orderBy('day')
    .execute();
}
