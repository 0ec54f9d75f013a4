import type { Services, StoreWriter } from '../../../data';
import { definePreference } from '../../../data/store/preferences';

/** Zero turns the rest timer off. */
export const REST_DURATION_SEC = definePreference('restDurationSec', 0);
/** Stored, so that a rest outlasts leaving the screen or a killed app. */
export const REST_END_MS = definePreference<number | null>('restEndMs', null);

export async function startRest(writer: StoreWriter, nowMs: number): Promise<void> {
  const durationSec = await writer.getPreference(REST_DURATION_SEC);
  if (durationSec > 0) await writer.setPreference(REST_END_MS, nowMs + durationSec * 1000);
}

export function endRest({ store }: Services): Promise<void> {
  return store.write((writer) => writer.setPreference(REST_END_MS, null));
}

export function changeRestDuration({ store }: Services, durationSec: number): Promise<void> {
  return store.write(async (writer) => {
    const previousSec = await writer.getPreference(REST_DURATION_SEC);
    const endMs = await writer.getPreference(REST_END_MS);
    await writer.setPreference(REST_DURATION_SEC, durationSec);
    if (endMs !== null)
      await writer.setPreference(REST_END_MS, endMs + (durationSec - previousSec) * 1000);
  });
}
