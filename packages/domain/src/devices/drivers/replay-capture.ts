import { hexToBytes } from '@noble/hashes/utils.js';
import { NIL } from 'uuid';
import type { Advertisement } from '../advertisement';
import { expandUuid } from '../bluetooth-uuid';
import type { DriverContext, DriverEffect } from '../driver';
import type { DeviceReading, StoredReading } from '../reading';
import { EARLIEST_VALID_CLOCK_MS } from '../stored-reading';
import { encodeU16le } from '../wire/bytes';
import { reportLive } from '../wire/effects';
import type { Capture } from './capture';
import {
  findDriverByAdvertisement,
  findDriverByCharacteristics,
  findDriverByFrame,
  findDriverByProtocol,
} from './registry';

// With this clock no frame is old enough to be taken for history by its timestamp alone.
const REPLAY_TIME_MS = EARLIEST_VALID_CLOCK_MS;

interface Frame {
  uuid: string;
  bytes: Uint8Array;
}

function toAdvertisement(
  { deviceName, serviceUuids = [], manufacturerId }: Capture,
  frame?: Frame,
): Advertisement {
  const advertisement = {
    name: deviceName ?? undefined,
    serviceUuids: serviceUuids.map(expandUuid),
    serviceData: {},
  };
  if (!frame) return advertisement;
  if (typeof manufacturerId !== 'number')
    return { ...advertisement, serviceData: { [frame.uuid]: frame.bytes } };
  return {
    ...advertisement,
    manufacturerData: Uint8Array.of(...encodeU16le(manufacturerId), ...frame.bytes),
  };
}

function replayAdvertisements(capture: Capture, frames: Frame[]): DriverEffect[] {
  const reports = frames.map((frame) => toAdvertisement(capture, frame));
  const driver =
    findDriverByProtocol(capture.protocol) ?? reports.map(findDriverByAdvertisement).find(Boolean);
  const decodeReport = driver?.createBroadcastDecoder?.();
  return reports.flatMap((report) => reportLive(decodeReport?.(report, REPLAY_TIME_MS)));
}

function replayNotifications(capture: Capture, frames: Frame[]): DriverEffect[] {
  const context: DriverContext = {
    ...capture.context,
    nowMs: REPLAY_TIME_MS,
    advertisement: toAdvertisement(capture),
    characteristics: capture.characteristics?.map(expandUuid) ?? frames.map(({ uuid }) => uuid),
    weightUnit: 'kg',
    deviceId: NIL,
    nonce: '0'.repeat(32),
  };
  const driver =
    findDriverByProtocol(capture.protocol) ??
    frames.map(({ bytes, uuid }) => findDriverByFrame(bytes, uuid)).find(Boolean) ??
    findDriverByAdvertisement(context.advertisement) ??
    findDriverByCharacteristics(context);
  const session = driver?.createSession?.(context);
  if (!session) return [];
  return [
    ...session.onConnect(),
    ...frames.flatMap(({ bytes, uuid }) => session.onNotification(bytes, uuid)),
    ...(session.onClose?.() ?? []),
  ];
}

/** Decodes `capture` with the driver that it names or, failing that, the one that recognises it. */
export function replayCapture(capture: Capture): {
  reading: DeviceReading | null;
  stored: StoredReading[];
} {
  const { uuid, hex, via } = capture;
  const frames = hex.map((text, index) => ({
    uuid: expandUuid((Array.isArray(uuid) ? uuid[index] : uuid) ?? ''),
    bytes: hexToBytes(text),
  }));
  const effects =
    via === 'advertisement'
      ? replayAdvertisements(capture, frames)
      : replayNotifications(capture, frames);
  return {
    reading: effects.findLast((effect) => effect.type === 'reading')?.reading ?? null,
    stored: effects.filter((effect) => effect.type === 'stored').map(({ reading }) => reading),
  };
}
