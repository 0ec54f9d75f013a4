import { MAX_ACTIVE_PROFILES } from '@bht/domain/profiles';
import { getLocalDay, type Day } from '@bht/domain/time';
import { omit } from 'es-toolkit/object';
import type { Services, StoreReader, StoreWriter } from '../../data';
import type { ProfileFormValues } from './profile-form-schema';

async function hasFreeSlot(store: StoreReader): Promise<boolean> {
  return (
    (await store.list('profile')).filter(({ archived }) => !archived).length < MAX_ACTIVE_PROFILES
  );
}

export function createProfile(
  writer: StoreWriter,
  { heightCm, ...values }: ProfileFormValues,
  nowMs: number,
): Promise<string> {
  const today = getLocalDay(nowMs);
  return writer.create('profile', {
    ...values,
    heightsCm: heightCm === null ? {} : { [today]: heightCm },
    goalSetOn: values.goalWeightKg === null ? null : today,
    archived: false,
  });
}

/** If another phone took the last slot while the form was open, the profile is kept as archived. */
export function addProfile({ store, clock }: Services, values: ProfileFormValues): Promise<string> {
  return store.write(async (writer) => {
    const isAtLimit = !(await hasFreeSlot(writer));
    const profileId = await createProfile(writer, values, clock.now());
    if (isAtLimit)
      await writer.update('profile', profileId, { archived: true, archivedAtLimit: true });
    return profileId;
  });
}

/** A new goal weight restarts the goal's progress. */
export function updateProfile(
  { store, clock }: Services,
  { profileId, ...changes }: Partial<ProfileFormValues> & { profileId: string },
): Promise<void> {
  return store.write(async (writer) => {
    const storedGoalKg = (await writer.find('profile', profileId))?.goalWeightKg ?? null;
    const { goalWeightKg = storedGoalKg } = changes;
    const goalSetOn = goalWeightKg === null ? null : getLocalDay(clock.now());
    await writer.update(
      'profile',
      profileId,
      goalWeightKg === storedGoalKg ? changes : { ...changes, goalSetOn },
    );
  });
}

export function archiveProfile({ store }: Services, profileId: string): Promise<void> {
  return store.write((writer) =>
    writer.update('profile', profileId, { archived: true, archivedAtLimit: null }),
  );
}

export function restoreProfile(
  { store }: Services,
  profileId: string,
): Promise<'restored' | 'atLimit'> {
  return store.write(async (writer) => {
    if (!(await hasFreeSlot(writer))) return 'atLimit';
    await writer.update('profile', profileId, { archived: false, archivedAtLimit: null });
    return 'restored';
  });
}

export function deleteProfile({ store }: Services, profileId: string): Promise<void> {
  return store.write((writer) => writer.delete('profile', [profileId]));
}

/** A null `heightCm` removes the height of `day`. */
export function saveHeight(
  { store }: Services,
  { profileId, day, heightCm }: { profileId: string; day: Day; heightCm: number | null },
): Promise<void> {
  return store.write(async (writer) => {
    const heightsCm = (await writer.find('profile', profileId))?.heightsCm ?? {};
    await writer.update('profile', profileId, {
      heightsCm: heightCm === null ? omit(heightsCm, [day]) : { ...heightsCm, [day]: heightCm },
    });
  });
}
