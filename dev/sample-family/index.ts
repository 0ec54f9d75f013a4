import { ENTITY_KINDS, getEntityDefinition, type EntityKind } from '@bht/domain/entities';
import type { Profile } from '@bht/domain/profiles';
import {
  createTimestamp,
  getDay,
  getTrailingRange,
  listDays,
  type Timestamp,
} from '@bht/domain/time';
import type { Store } from '@bht/mobile/src/data/store/store';
import { generateBodyRecords } from './body';
import { generateDietRecords } from './diet';
import { generateExerciseRecords } from './exercise';
import { generateHabitsRecords } from './habits';
import { generateMoodRecords } from './mood';
import { DAYS_PER_YEAR, generateProfiles } from './profiles';
import { createRandom } from './random';
import type { SampleGenerator, SampleRecords } from './sample-context';

const GENERATORS = {
  body: generateBodyRecords,
  diet: generateDietRecords,
  exercise: generateExerciseRecords,
  habits: generateHabitsRecords,
  mood: generateMoodRecords,
} satisfies Record<string, SampleGenerator>;

type Subject = keyof typeof GENERATORS;

export interface SampleFamilyOptions {
  seed: number;
  /** Up to 10. */
  profileCount: number;
  yearCount: number;
  nowMs: number;
  /** Defaults to all of them. */
  subjects?: Subject[];
}

function isInFuture(kind: EntityKind, entity: Record<string, unknown>, now: Timestamp): boolean {
  const { timeField } = getEntityDefinition(kind);
  return timeField !== undefined && (entity[timeField] as string) > now;
}

export async function loadSampleFamily(
  store: Store,
  options: SampleFamilyOptions,
): Promise<Profile[]> {
  const {
    seed,
    profileCount,
    yearCount,
    subjects = Object.keys(GENERATORS) as Subject[],
  } = options;
  const now = createTimestamp(options.nowMs);
  const days = listDays(getTrailingRange(getDay(now), Math.round(yearCount * DAYS_PER_YEAR)));
  const random = createRandom(seed);
  const profiles = generateProfiles(profileCount, days, getDay(now));

  for (const profile of profiles) {
    const records: SampleRecords = { profile: [profile] };
    for (const subject of subjects)
      Object.assign(
        records,
        GENERATORS[subject]({ profile, days, random, earlierRecords: records }),
      );
    await store.write(async (writer) => {
      for (const kind of ENTITY_KINDS) {
        await writer.upsert(
          kind,
          (records[kind] ?? []).filter((entity) => !isInFuture(kind, entity, now)),
        );
      }
    });
  }
  return profiles;
}
