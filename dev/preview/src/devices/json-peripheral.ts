import { type DeviceKind, JSON_CHARACTERISTIC, JSON_SERVICE_UUIDS } from '@bht/domain/devices';
import type { PeripheralLink, SimulatedPeripheral } from './simulated-radio';

// The payload of one notification at the default MTU.
const PACKET_LENGTH = 20;

export function sendJsonMessage(link: PeripheralLink, message: object): void {
  const bytes = new TextEncoder().encode(`${JSON.stringify(message)}\n`);
  for (let offset = 0; offset < bytes.length; offset += PACKET_LENGTH)
    link.notify(bytes.slice(offset, offset + PACKET_LENGTH));
}

interface JsonPeripheralOptions {
  kind: DeviceKind;
  name: string;
  isOn: () => boolean;
  onSubscribe: SimulatedPeripheral['onSubscribe'];
}

export function createJsonPeripheral({
  kind,
  name,
  isOn,
  onSubscribe,
}: JsonPeripheralOptions): SimulatedPeripheral {
  return {
    bleId: `simulated-${kind}`,
    characteristics: [JSON_CHARACTERISTIC],
    getAdvertisement: () =>
      isOn() ? { name, serviceUuids: [JSON_SERVICE_UUIDS[kind]], serviceData: {} } : undefined,
    onSubscribe,
  };
}
