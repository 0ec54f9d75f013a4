import type { BodyMeasurement } from '@bht/domain/body';
import { deviceSchema } from '@bht/domain/devices';
import { createTimestamp } from '@bht/domain/time';
import { definePreference, type Services } from '../../data';
import { saveReading } from '../body';
import type { FoundDevice } from './device-session';
import { t } from './strings';

const DEVICE_IDS_BY_BLE_ID = definePreference<Record<string, string>>('deviceIdsByBleId', {});

/** Returns the id of the device's record, which is created on first use. */
function pairDevice(
  { store, clock }: Services,
  { bleId, name, driver }: FoundDevice,
): Promise<string> {
  return store.write(async (writer) => {
    const deviceIds = await writer.getPreference(DEVICE_IDS_BY_BLE_ID);
    const knownId = deviceIds[bleId];
    if (knownId && (await writer.find('device', knownId))) return knownId;

    const deviceId = await writer.create('device', {
      kind: driver.kind,
      protocol: driver.protocol,
      name: deviceSchema.shape.name.safeParse(name).data ?? t(`defaultName.${driver.kind}`),
      pairedAt: createTimestamp(clock.now()),
    });
    await writer.setPreference(DEVICE_IDS_BY_BLE_ID, { ...deviceIds, [bleId]: deviceId });
    return deviceId;
  });
}

interface LiveReading {
  profileId: string;
  device: FoundDevice;
  measurement: BodyMeasurement;
}

/** A live reading takes the phone's time, because scales' clocks are often unset. */
export async function saveLiveReading(
  services: Services,
  { profileId, device, measurement }: LiveReading,
): Promise<string> {
  const measuredAt = createTimestamp(services.clock.now());
  const deviceId = await pairDevice(services, device);
  return saveReading(services, {
    ...measurement,
    profileId,
    deviceId,
    measuredAt,
    source: 'scale',
  });
}
