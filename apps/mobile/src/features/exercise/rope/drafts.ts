import type { RopeCount, RopeMode } from '@bht/domain/exercise';
import type { Timestamp } from '@bht/domain/time';
import { defineDraft, type Draft } from '../../../data/store/drafts';

export interface RopeDraft {
  startedAt: Timestamp;
  mode: RopeMode;
  count: RopeCount;
}

/** A profile's count until it is saved or discarded. */
export function getRopeDraft(profileId: string): Draft<RopeDraft> {
  return defineDraft(profileId, 'rope');
}
