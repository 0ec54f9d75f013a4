import {
  copyExerciseFields,
  getCatalogExercise,
  JUMP_ROPE_ID,
  listStarterItems,
  resolveMet,
  STARTER_ROUTINES,
  type Routine,
} from '@bht/domain/exercise';
import { getAgeYears, getDay, getIsoWeekday } from '@bht/domain/time';
import { range } from 'es-toolkit';
import type { SampleContext, SampleGenerator, SampleRecords } from './sample-context';

type SampleEntry = NonNullable<SampleRecords['exerciseEntry']>[number];
type SampleWork = Pick<
  SampleEntry,
  'defId' | 'startTime' | 'sets' | 'durationSec' | 'jumps' | 'routineName'
>;

const LIFTING_WEEKDAYS = [1, 3, 5];
const MIN_AGE_YEARS = 5;
const PLATE_STEP_KG = 2.5;
const ADULT_ACTIVITIES = ['brisk-walking', 'cycling', 'running', 'yoga', JUMP_ROPE_ID];
const CHILD_ACTIVITIES = ['soccer', 'swimming', 'cycling', JUMP_ROPE_ID];
const FINAL_LOADS_KG: Partial<Record<string, number>> = {
  'goblet-squat': 25,
  'machine-chest-press': 35,
  'lat-pulldown': 42.5,
  'barbell-back-squat': 100,
  'barbell-bench-press': 77.5,
  'barbell-row': 65,
};

function createRoutine({ profile, random }: SampleContext): Routine {
  const [fullBody, barbell] = STARTER_ROUTINES;
  const starter = profile.sex === 'male' ? barbell : fullBody;
  return {
    id: random.nextId(),
    profileId: profile.id,
    name: starter === barbell ? 'Heavy three' : 'Full-body strength',
    purpose: starter.purpose,
    goal: 'Three times a week',
    items: listStarterItems(starter, () => random.nextId()),
  };
}

/** `progress` runs from 0 on the first day to 1 today, and the loads rise with it. */
function createWorkout(
  { random }: SampleContext,
  routine: Routine,
  progress: number,
): SampleWork[] {
  return routine.items.map(({ defId, sets = 0, reps = 1, durationSec }, index) => {
    const finalLoadKg = FINAL_LOADS_KG[defId];
    const fraction = 0.55 + 0.45 * progress + random.nextNormal(0, 0.02);
    const weightKg =
      finalLoadKg && Math.round((finalLoadKg * fraction) / PLATE_STEP_KG) * PLATE_STEP_KG;
    return {
      defId,
      durationSec,
      routineName: routine.name,
      startTime: `06:${10 + index * 10}`,
      sets: range(sets).map((setIndex) => ({
        id: random.nextId(),
        reps: reps - random.nextInteger(0, Math.min(setIndex, 2)),
        weightKg,
      })),
    };
  });
}

function createActivity({ profile, random }: SampleContext): SampleWork {
  const defId = random.pickItem(profile.type === 'child' ? CHILD_ACTIVITIES : ADULT_ACTIVITIES);
  const isRope = defId === JUMP_ROPE_ID;
  const minutes = isRope ? random.nextInteger(5, 12) : random.nextInteger(4, 10) * 5;
  return {
    defId,
    startTime: '07:30',
    sets: [],
    durationSec: minutes * 60,
    jumps: isRope ? minutes * random.nextInteger(85, 130) : undefined,
  };
}

export const generateExerciseRecords: SampleGenerator = (context) => {
  const { profile, days, random, earlierRecords } = context;
  if (profile.type === 'pet') return {};
  const routine = profile.type === 'child' ? undefined : createRoutine(context);
  const weightsByDay = new Map(
    earlierRecords.bodyRecord?.map(({ measuredAt, weightKg }) => [getDay(measuredAt), weightKg]),
  );

  const entries: SampleEntry[] = [];
  let bodyWeightKg: number | undefined;
  for (const [dayIndex, date] of days.entries()) {
    bodyWeightKg = weightsByDay.get(date) ?? bodyWeightKg;
    if (profile.birthDate && getAgeYears(profile.birthDate, date) < MIN_AGE_YEARS) continue;
    const dayWork: SampleWork[] = [];
    if (routine && LIFTING_WEEKDAYS.includes(getIsoWeekday(date)))
      dayWork.push(...createWorkout(context, routine, dayIndex / days.length));
    else if (random.nextBoolean(0.35)) dayWork.push(createActivity(context));

    for (const work of dayWork) {
      const entry = { ...copyExerciseFields(getCatalogExercise(work.defId)), ...work };
      const owner = { profileId: profile.id, date, bodyWeightKg };
      entries.push({ ...entry, ...owner, id: random.nextId(), met: resolveMet(entry) });
    }
  }
  return { exerciseEntry: entries, routine: routine ? [routine] : [] };
};
