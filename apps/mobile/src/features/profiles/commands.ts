import { getLocalDay } from '@bht/domain/time';
import type { StoreWriter } from '../../data';
import type { ProfileFormValues } from './profile-form-schema';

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
