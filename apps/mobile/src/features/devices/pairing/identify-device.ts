import {
  deviceSchema,
  isSameDevice,
  type Device,
  type DeviceIdentity,
  type Driver,
} from '@bht/domain/devices';
import { deriveId } from '@bht/domain/validation';
import type { StoreReader } from '../../../data';
import { definePreference } from '../../../data/store/preferences';
import type { Drivers } from '../session/load-drivers';
import type { NearbyDevice } from '../session/scan';
import { t } from '../strings';

export const BLE_IDS_BY_DEVICE_ID = definePreference<Record<string, string>>(
  'bleIdsByDeviceId',
  {},
);

export interface Pairings {
  devices: Device[];
  /** Only for the devices that this phone has met. */
  bleIds: Record<string, string>;
}

export interface FoundDevice extends NearbyDevice {
  driver: Driver;
  isPaired: boolean;
  /** The stored record, or the one that pairing would store. */
  record: Omit<Device, 'pairedAt'>;
}

export async function loadPairings(store: StoreReader): Promise<Pairings> {
  return {
    devices: await store.list('device'),
    bleIds: await store.getPreference(BLE_IDS_BY_DEVICE_ID),
  };
}

function readIdentity({ advertisement }: NearbyDevice, driver: Driver | undefined): DeviceIdentity {
  return {
    protocol: driver?.protocol,
    advertisedAddress: driver?.readAddress?.(advertisement),
    advertisedName: deviceSchema.shape.advertisedName.safeParse(advertisement.name).data,
  };
}

export function describeUnpairedDevice(nearby: NearbyDevice, driver: Driver): FoundDevice {
  const identity = readIdentity(nearby, driver);
  // Derived, so that a device paired again, or on two phones at once, keeps one id for its readings.
  const id = deriveId('device', identity.advertisedAddress ?? nearby.bleId);
  const name = identity.advertisedName ?? t(`defaultName.${driver.kind}`);
  return {
    ...nearby,
    driver,
    isPaired: false,
    record: { ...identity, id, name, kind: driver.kind, users: [] },
  };
}

function findPairedRecord(
  drivers: Drivers,
  { devices, bleIds }: Pairings,
  nearby: NearbyDevice,
): Device | undefined {
  const advertisedDriver = drivers.findDriverByAdvertisement(nearby.advertisement);

  function matchesIdentity(device: Device): boolean {
    // Names are not unique, so one counts only until this phone has met the device.
    if (!device.advertisedAddress && bleIds[device.id]) return false;
    const identity = readIdentity(
      nearby,
      advertisedDriver ?? drivers.findDriverByProtocol(device.protocol),
    );
    return isSameDevice(device, { ...identity, protocol: advertisedDriver?.protocol });
  }
  return devices.find(({ id }) => bleIds[id] === nearby.bleId) ?? devices.find(matchesIdentity);
}

/** Undefined if the device is neither paired nor recognised by a driver. */
export function identifyDevice(
  drivers: Drivers,
  pairings: Pairings,
  nearby: NearbyDevice,
): FoundDevice | undefined {
  const record = findPairedRecord(drivers, pairings, nearby);
  const driver =
    drivers.findDriverByProtocol(record?.protocol) ??
    drivers.findDriverByAdvertisement(nearby.advertisement);
  if (!driver) return undefined;
  return record
    ? { ...nearby, driver, record, isPaired: true }
    : describeUnpairedDevice(nearby, driver);
}
