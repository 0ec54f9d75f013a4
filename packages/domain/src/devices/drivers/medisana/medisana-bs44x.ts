import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import type { ScaleValues } from '../../reading';
import { hasName } from '../../wire/advertised-data';
import { divideOptional, encodeU32le, readU8, readU16le, readU32le } from '../../wire/bytes';
import { toUnixSeconds } from '../../wire/clock';
import { subscribeTo, writeTo } from '../../wire/effects';
import { createResultCollector } from '../../wire/result-collector';

const WEIGHT = expandUuid('8A21');
const COMPOSITION = expandUuid('8A22');
const COMMAND = expandUuid('8A81');
const PERSON = expandUuid('8A82');
const EPOCH_2010_SECONDS = 1_262_304_000;
const GUEST_SLOT = 0xff;

/** The energy at offset 6 includes activity, so it is not reported as the basal rate. */
function decodeComposition(bytes: Uint8Array): Partial<ScaleValues> {
  const readTenths = (offset: number): number | undefined =>
    divideOptional(readU16le(bytes, offset) & 0x0fff, 10);
  return {
    metrics: {
      bodyFatPct: readTenths(8),
      waterPct: readTenths(10),
      skeletalMusclePct: readTenths(12),
      boneKg: readTenths(14),
    },
  };
}

function createSession({ nowMs, advertisement }: DriverContext): DriverSession {
  const epochSeconds = hasName(advertisement, /^0203B/i) ? 0 : EPOCH_2010_SECONDS;
  const results = createResultCollector(nowMs);
  const firstPartSources = new Map<string, string>();

  /** Another app may have set the clock with the other epoch, so the one nearest today is used. */
  function toDeviceTimeMs(seconds: number): number {
    const unixMs = seconds * 1000;
    const since2010Ms = unixMs + EPOCH_2010_SECONDS * 1000;
    return Math.abs(unixMs - nowMs) < Math.abs(since2010Ms - nowMs) ? unixMs : since2010Ms;
  }

  // Weight and composition arrive in either order, and pair up by time and slot.
  function addPart(
    characteristic: string,
    seconds: number,
    slot: number,
    part: Partial<ScaleValues>,
  ): DriverEffect[] {
    const key = `${seconds}:${slot}`;
    const isGuest = slot === GUEST_SLOT;
    if (!firstPartSources.has(key)) firstPartSources.set(key, characteristic);
    const origin = {
      deviceTimeMs: toDeviceTimeMs(seconds),
      userId: isGuest ? undefined : String(slot),
    };
    return results.addPart(
      key,
      { ...part, ...origin },
      isGuest || firstPartSources.get(key) !== characteristic,
    );
  }

  return {
    onConnect: () => [
      ...[COMPOSITION, WEIGHT, PERSON].map(subscribeTo),
      writeTo(COMMAND, [0x02, ...encodeU32le(toUnixSeconds(nowMs) - epochSeconds)]),
    ],
    onNotification(bytes, characteristic) {
      if (characteristic === WEIGHT && bytes.length >= 14)
        return addPart(WEIGHT, readU32le(bytes, 5), readU8(bytes, 13), {
          weightKg: readU16le(bytes, 1) / 100,
        });
      if (characteristic === COMPOSITION && bytes.length >= 16)
        return addPart(
          COMPOSITION,
          readU32le(bytes, 1),
          readU8(bytes, 5),
          decodeComposition(bytes),
        );
      return [];
    },
    onClose: () => results.flushResults(),
  };
}

export const medisanaBs44xDriver: Driver = {
  protocol: 'medisana-bs44x',
  kind: 'scale',
  brand: 'Medisana',
  models: 'BS410, BS430, BS440, BS444, BS A45',
  capabilities: ['weight', 'composition', 'history', 'userSlots'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) => hasName(advertisement, /^(01319[78]|0202B6|0203B)/i),
  matchesCharacteristics: ({ characteristics }) =>
    [WEIGHT, COMPOSITION, COMMAND].every((uuid) => characteristics.includes(uuid)),
  createSession,
};
