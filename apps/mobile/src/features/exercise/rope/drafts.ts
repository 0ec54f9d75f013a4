import type { RopeCount, RopeMode } from '@bht/domain/exercise';
import type { Timestamp } from '@bht/domain/time';
import { defineDrafts } from '../../../data/store/drafts';

interface RopeDraft {
  startedAt: Timestamp;
  mode: RopeMode;
  count: RopeCount;
}

/** Each profile's count until it is saved or discarded, so that a killed app does not lose it. */
export const ROPE_DRAFTS = defineDrafts<RopeDraft>('ropeDrafts', ['profile']);
