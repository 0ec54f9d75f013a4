import type { BodyMeasurement, BodyRecord } from '@bht/domain/body';
import {
  getWeightFingerprint,
  isBelievableTime,
  toMeasurement,
  type ScaleReading,
  type ScaleValues,
  type StoredReading,
} from '@bht/domain/devices';
import { createTimestamp, type Timestamp } from '@bht/domain/time';
import { deriveId, isInRange, WEIGHT_RANGE_KG } from '@bht/domain/validation';
import type { Services } from '../../../data';
import type * as Body from '../../body';
import { pairDevice } from '../pairing/commands';
import type { FoundDevice } from '../pairing/identify-device';
import { hasReceipt, writeReceipt, type WeighInIdentity } from './receipts';
import {
  addUndatedReading,
  removeUndatedReading,
  UNDATED_READINGS,
  type UndatedReading,
} from './undated-readings';

type BodyFeature = Pick<
  typeof Body,
  'receiveLiveReading' | 'receiveStoredReading' | 'saveReading' | 'UNASSIGNED_READINGS'
>;
type DatedReading = UndatedReading & { measuredAt: Timestamp };

export interface ReadingInbox {
  /** Returns the id for the `Reading` route. */
  receiveLive: (reading: ScaleReading, device: FoundDevice, profileId: string) => Promise<string>;
  /** Returns false if `reading` was received before, or is no valid weight. */
  receiveStored: (reading: StoredReading, device: FoundDevice) => Promise<boolean>;
  /** Files an undated reading under the time that the user gave it. */
  receiveDated: (reading: DatedReading) => Promise<void>;
  /** Keeps a live weigh-in from returning later, as history or as a repeated advertisement. */
  markReceived: (reading: ScaleValues) => Promise<void>;
  wasReceived: (reading: WeighInIdentity, toleranceMs?: number) => Promise<boolean>;
}

function toAttributedMeasurement(
  values: ScaleValues,
  profileId: string | undefined,
): BodyMeasurement & Pick<BodyRecord, 'metricsProfileId'> {
  const measurement = toMeasurement(values);
  const hasMetrics = Object.keys(measurement.metrics).length > 0;
  return hasMetrics ? { ...measurement, metricsProfileId: profileId } : measurement;
}

/** Passes a scale's readings to the body feature, each weigh-in at most once. */
export function createReadingInbox(services: Services, body: BodyFeature): ReadingInbox {
  const { store, clock, generateId } = services;

  function markReceived(
    { weightKg, deviceTimeMs = clock.now() }: ScaleValues,
    readingId?: string,
  ): Promise<void> {
    return store.write((writer) =>
      writeReceipt(writer, { weightKg, deviceTimeMs }, { id: generateId(), readingId }),
    );
  }

  async function wasReceived(reading: WeighInIdentity, toleranceMs?: number): Promise<boolean> {
    const unclearReadings = [
      ...(await store.getPreference(body.UNASSIGNED_READINGS)),
      ...(await store.getPreference(UNDATED_READINGS)),
    ];
    return hasReceipt(store, reading, { unclearReadings, toleranceMs });
  }

  async function findLinkedProfileId(
    deviceId: string,
    userId: string | undefined,
  ): Promise<string | undefined> {
    const user = (await store.find('device', deviceId))?.users.find(
      (candidate) => candidate.userId === userId,
    );
    return user && (await store.find('profile', user.id))?.id;
  }

  /** Returns the id under which the reading is kept. */
  async function fileReading({ id, profileId, ...reading }: DatedReading): Promise<string> {
    if (profileId) return body.saveReading(services, { ...reading, profileId, source: 'scale' });
    const result = await body.receiveStoredReading(services, { ...reading, id });
    return result.status === 'known' ? id : result.recordId;
  }

  async function fileStoredReading(
    stored: StoredReading,
    device: FoundDevice,
    undatedId: string,
  ): Promise<string> {
    const deviceId = await pairDevice(services, device);
    const profileId = await findLinkedProfileId(deviceId, stored.userId);
    const reading = { ...toAttributedMeasurement(stored, profileId), deviceId, profileId };
    const nowMs = clock.now();
    if (!isBelievableTime(stored.deviceTimeMs, nowMs)) {
      await addUndatedReading(services, { ...reading, id: undatedId });
      return undatedId;
    }
    return fileReading({
      ...reading,
      // Derived, so that two phones that both fetch the reading create one record.
      id: deriveId('bodyRecord', getWeightFingerprint(stored.weightKg), stored.deviceTimeMs),
      measuredAt: createTimestamp(Math.min(stored.deviceTimeMs, nowMs)),
    });
  }

  return {
    markReceived,
    wasReceived,

    async receiveLive(reading, device, selectedProfileId) {
      // Scales' clocks are often unset, so a live reading takes the phone's time.
      const measuredAt = createTimestamp(clock.now());
      const deviceId = await pairDevice(services, device);
      const metricsProfileId =
        reading.sentProfileId ?? (await findLinkedProfileId(deviceId, reading.userId));
      const { recordId } = await body.receiveLiveReading(services, {
        ...toAttributedMeasurement(reading, metricsProfileId),
        measuredAt,
        deviceId,
        selectedProfileId,
      });
      const { transport, capabilities } = device.driver;
      if (transport === 'broadcast' || capabilities.includes('history'))
        await markReceived(reading, recordId);
      return recordId;
    },

    async receiveStored(stored, device) {
      if (!isInRange(stored.weightKg, WEIGHT_RANGE_KG) || (await wasReceived(stored))) return false;
      const id = generateId();
      const readingId = await fileStoredReading(stored, device, id);
      await store.write((writer) => writeReceipt(writer, stored, { id, readingId }));
      return true;
    },

    async receiveDated(reading) {
      const readingId = await fileReading(reading);
      // An undated reading has the id of its receipt.
      await store.write((writer) => writer.update('readingReceipt', reading.id, { readingId }));
      await removeUndatedReading(services, reading);
    },
  };
}
