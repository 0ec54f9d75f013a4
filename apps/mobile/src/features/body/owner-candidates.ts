import type { OwnerCandidate } from '@bht/domain/body';
import type { Day } from '@bht/domain/time';
import type { StoreReader } from '../../data';

// Enough to find three readings of one scale among typed weights.
const HISTORY_LIMIT = 12;

/** Each active profile with its readings up to `day`, or its first ones if it had none by then. */
export async function loadOwnerCandidates(store: StoreReader, day: Day): Promise<OwnerCandidate[]> {
  const profiles = (await store.list('profile')).filter(({ archived }) => !archived);
  return Promise.all(
    profiles.map(async (profile) => {
      const query = { profileId: profile.id, limit: HISTORY_LIMIT };
      const earlier = await store.list('bodyRecord', { ...query, to: day, order: 'desc' });
      return {
        profile,
        history: earlier.length > 0 ? earlier : await store.list('bodyRecord', query),
      };
    }),
  );
}
