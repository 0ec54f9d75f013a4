import {
  isBelievableTime,
  toMeasurement,
  type ScaleValues,
  type StoredReading,
} from '@bht/domain/devices';
import { createTimestamp, type Timestamp } from '@bht/domain/time';
import { deriveId, isInRange, WEIGHT_RANGE_KG } from '@bht/domain/validation';
import type { Services } from '../../../data';
import type * as Body from '../../body';
import { pairDevice } from '../pairing/commands';
import type { FoundDevice } from '../pairing/identify-device';
import { getReceiptId, hasReceipt, writeReceipt } from './receipts';
import { addUndatedReading, removeUndatedReading, type UndatedReading } from './undated-readings';

type BodyCommands = Pick<
  typeof Body,
  'receiveLiveReading' | 'receiveStoredReading' | 'saveReading'
>;
type DatedReading = UndatedReading & { measuredAt: Timestamp };

export interface ReadingInbox {
  /** Returns the id for the `Reading` route. */
  receiveLive: (reading: ScaleValues, device: FoundDevice, profileId: string) => Promise<string>;
  /** Returns false if `reading` was received before, or is no valid weight. */
  receiveStored: (reading: StoredReading, device: FoundDevice) => Promise<boolean>;
  /** Files an undated reading under the time that the user gave it. */
  receiveDated: (reading: DatedReading) => Promise<void>;
  /** Keeps a live weigh-in from returning later, as history or as a repeated advertisement. */
  markReceived: (reading: ScaleValues) => Promise<void>;
}

/** Passes a scale's readings to the body feature, each weigh-in at most once. */
export function createReadingInbox(services: Services, body: BodyCommands): ReadingInbox {
  const { store, clock } = services;

  function markReceived({ weightKg, deviceTimeMs = clock.now() }: ScaleValues): Promise<void> {
    return store.write((writer) => writeReceipt(writer, { weightKg, deviceTimeMs }));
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

  async function fileReading({ id, profileId, ...reading }: DatedReading): Promise<void> {
    if (profileId) await body.saveReading(services, { ...reading, profileId, source: 'scale' });
    else await body.receiveStoredReading(services, { ...reading, id });
  }

  return {
    markReceived,

    async receiveLive(reading, device, selectedProfileId) {
      // Scales' clocks are often unset, so a live reading takes the phone's time.
      const measuredAt = createTimestamp(clock.now());
      const deviceId = await pairDevice(services, device);
      const { recordId } = await body.receiveLiveReading(services, {
        ...toMeasurement(reading),
        measuredAt,
        deviceId,
        selectedProfileId,
      });
      const { transport, capabilities } = device.driver;
      if (transport === 'broadcast' || capabilities.includes('history'))
        await markReceived(reading);
      return recordId;
    },

    async receiveStored(stored, device) {
      if (!isInRange(stored.weightKg, WEIGHT_RANGE_KG) || (await hasReceipt(store, stored)))
        return false;
      const deviceId = await pairDevice(services, device);
      const profileId = await findLinkedProfileId(deviceId, stored.userId);
      const id = deriveId('bodyRecord', getReceiptId(stored));
      const reading = { ...toMeasurement(stored), id, deviceId, profileId };
      const nowMs = clock.now();
      if (isBelievableTime(stored.deviceTimeMs, nowMs))
        await fileReading({
          ...reading,
          measuredAt: createTimestamp(Math.min(stored.deviceTimeMs, nowMs)),
        });
      else await addUndatedReading(services, reading);
      await markReceived(stored);
      return true;
    },

    async receiveDated(reading) {
      await fileReading(reading);
      await removeUndatedReading(services, reading);
    },
  };
}
