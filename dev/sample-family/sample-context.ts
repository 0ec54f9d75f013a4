import type { EntityInput, EntityKind } from '@bht/domain/entities';
import type { Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import type { Random } from './random';

export type SampleRecords = { [Kind in EntityKind]?: (EntityInput<Kind> & { id: string })[] };

export interface SampleContext {
  profile: Profile;
  /** Ascending. The last one is today; records later than the current time are dropped. */
  days: Day[];
  random: Random;
  /** What the earlier generators produced for this profile. */
  earlierRecords: SampleRecords;
}

export type SampleGenerator = (context: SampleContext) => SampleRecords;
