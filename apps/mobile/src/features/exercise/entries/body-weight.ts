import type { ExerciseEntry } from '@bht/domain/exercise';
import type { StoreReader, StoreWriter } from '../../../data';

export async function findBodyWeightKg(
  store: StoreReader,
  { profileId, date }: Pick<ExerciseEntry, 'profileId' | 'date'>,
): Promise<number | undefined> {
  const reading = await store.findLatest('bodyRecord', { profileId, to: date });
  return reading?.weightKg;
}

/** For entries that now belong to another person or day. */
export async function refreshBodyWeights(writer: StoreWriter, entryIds: string[]): Promise<void> {
  for (const entry of await writer.list('exerciseEntry', { ids: entryIds })) {
    const bodyWeightKg = await findBodyWeightKg(writer, entry);
    await writer.update('exerciseEntry', entry.id, { bodyWeightKg });
  }
}
