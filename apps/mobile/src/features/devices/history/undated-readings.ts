import type { BodyMeasurement, BodyRecord } from '@bht/domain/body';
import type { Services } from '../../../data';
import { definePreference } from '../../../data/store/preferences';

/** A reading that a scale stored while its clock was not set. */
export interface UndatedReading extends BodyMeasurement, Pick<BodyRecord, 'metricsProfileId'> {
  id: string;
  deviceId: string;
  /** Known if the scale's user is linked to a profile. */
  profileId?: string;
}

export const UNDATED_READINGS = definePreference<UndatedReading[]>('undatedReadings', []);

function replaceUndatedReading(
  { store }: Services,
  id: string,
  replacements: UndatedReading[],
): Promise<void> {
  return store.write(async (writer) => {
    const others = (await writer.getPreference(UNDATED_READINGS)).filter(
      (reading) => reading.id !== id,
    );
    await writer.setPreference(UNDATED_READINGS, [...others, ...replacements]);
  });
}

export function addUndatedReading(services: Services, reading: UndatedReading): Promise<void> {
  return replaceUndatedReading(services, reading.id, [reading]);
}

export function removeUndatedReading(services: Services, { id }: UndatedReading): Promise<void> {
  return replaceUndatedReading(services, id, []);
}
