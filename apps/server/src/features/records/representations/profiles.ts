import { getHeightCm, MAX_ACTIVE_PROFILES, SETTINGS_ID, type Profile } from '@bht/domain/profiles';
import { getLocalDay } from '@bht/domain/time';
import { lengthCmSchema } from '@bht/domain/validation';
import { z } from 'zod';
import type { AccountScope } from '../../../database/account-scope';
import { ApiError } from '../../../http/api-error';
import { getMediaUrl } from '../../media/media-table';
import { assertNotInFuture } from '../future-dates';
import type { Fields, Representations } from '../representation';
import { selectEntities } from '../select-entities';

async function assertBelowProfileLimit(scope: AccountScope): Promise<void> {
  const profiles = await selectEntities(scope, 'profile');
  if (profiles.filter(({ archived }) => !archived).length < MAX_ACTIVE_PROFILES) return;
  throw new ApiError(
    409,
    'profile_limit',
    `An account has at most ${MAX_ACTIVE_PROFILES} active profiles; archive one first`,
  );
}

async function prepareProfile(
  scope: AccountScope,
  { heightCm, ...fields }: Fields,
  current: Profile | undefined,
): Promise<Fields> {
  assertNotInFuture(fields, 'birthDate');
  if (fields.archived === false && current?.archived !== false)
    await assertBelowProfileLimit(scope);

  const today = getLocalDay(Date.now());
  if (heightCm === null) fields.heightsCm = {};
  else if (heightCm !== undefined && heightCm !== (current && getHeightCm(current, today))) {
    fields.heightsCm = {
      ...(fields.heightsCm ?? current?.heightsCm),
      [today]: heightCm,
    };
  }
  if (fields.goalWeightKg && fields.goalWeightKg !== current?.goalWeightKg)
    fields.goalSetOn ??= today;
  return fields;
}

export const PROFILES_REPRESENTATIONS: Representations = {
  profile: {
    defaults: { archived: false },
    inputShape: { heightCm: lengthCmSchema.optional() },
    prepareWrite: prepareProfile,
    derivedShape: { heightCm: z.number().optional(), avatarUrl: z.string().optional() },
    deriveFields: async (_scope, profiles) =>
      profiles.map((profile) => ({
        heightCm: getHeightCm(profile, getLocalDay(Date.now())),
        avatarUrl: profile.avatarId && getMediaUrl(profile.avatarId),
      })),
  },
  settings: { defaults: { id: SETTINGS_ID }, inputShape: { id: z.literal(SETTINGS_ID) } },
};
