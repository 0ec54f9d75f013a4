import type { Device, ScaleUser } from '@bht/domain/devices';
import { createTimestamp } from '@bht/domain/time';
import type { Services } from '../../../data';
import { BLE_IDS_BY_DEVICE_ID, type FoundDevice } from './identify-device';

type DeviceSettings = Partial<Pick<Device, 'name' | 'protocol' | 'weightDivisor'>>;

/** Stores the device if it is new, applies `settings`, and returns the device's id. */
export function pairDevice(
  { store, clock }: Services,
  { record, bleId }: FoundDevice,
  settings: DeviceSettings = {},
): Promise<string> {
  return store.write(async (writer) => {
    if (await writer.find('device', record.id)) await writer.update('device', record.id, settings);
    else
      await writer.upsert('device', [
        { ...record, ...settings, pairedAt: createTimestamp(clock.now()) },
      ]);

    const bleIds = await writer.getPreference(BLE_IDS_BY_DEVICE_ID);
    if (bleIds[record.id] !== bleId)
      await writer.setPreference(BLE_IDS_BY_DEVICE_ID, { ...bleIds, [record.id]: bleId });
    return record.id;
  });
}

export function updateDevice(
  { store }: Services,
  { id, ...settings }: DeviceSettings & { id: string },
): Promise<void> {
  return store.write((writer) => writer.update('device', id, settings));
}

export function forgetDevice({ store }: Services, { id }: Device): Promise<void> {
  return store.write((writer) => writer.delete('device', [id]));
}

export function restoreDevice({ store }: Services, device: Device): Promise<void> {
  return store.write((writer) => writer.upsert('device', [device]));
}

interface ScaleUserInput {
  deviceId: string;
  profileId: string;
  /** Undefined unlinks the profile. The scale's own user is left as it is. */
  user: ScaleUser | undefined;
}

/** A scale's user belongs to one profile, so linking it unlinks any other. */
export function saveScaleUser(
  { store }: Services,
  { deviceId, profileId, user }: ScaleUserInput,
): Promise<void> {
  return store.write(async (writer) => {
    const device = await writer.find('device', deviceId);
    const others =
      device?.users.filter(({ id, userId }) => id !== profileId && userId !== user?.userId) ?? [];
    await writer.update('device', deviceId, {
      users: user ? [...others, { ...user, id: profileId }] : others,
    });
  });
}
