import { JSON_CHARACTERISTIC, JSON_SERVICE_UUIDS, type DeviceKind } from '@bht/domain/devices';
import type { PeripheralLink, PeripheralSession, SimulatedPeripheral } from './simulated-radio';

// The payload of one notification at the default MTU.
const PACKET_LENGTH = 20;

export function sendJsonMessage(link: PeripheralLink, message: object): void {
  const bytes = new TextEncoder().encode(`${JSON.stringify(message)}\n`);
  for (let offset = 0; offset < bytes.length; offset += PACKET_LENGTH)
    link.notify(JSON_CHARACTERISTIC, bytes.slice(offset, offset + PACKET_LENGTH));
}

interface JsonPeripheralOptions {
  kind: DeviceKind;
  name: string;
  isOn: () => boolean;
  onConnect: (link: PeripheralLink) => PeripheralSession;
}

export function createJsonPeripheral({
  kind,
  name,
  isOn,
  onConnect,
}: JsonPeripheralOptions): SimulatedPeripheral {
  return {
    bleId: `simulated-${kind}`,
    characteristics: [JSON_CHARACTERISTIC],
    getAdvertisement: () =>
      isOn() ? { name, serviceUuids: [JSON_SERVICE_UUIDS[kind]], serviceData: {} } : undefined,
    onConnect,
  };
}
