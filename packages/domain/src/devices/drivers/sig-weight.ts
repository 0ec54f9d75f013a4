import { getIsoWeekday, getLocalDay } from '../../time';
import { expandUuid } from '../bluetooth-uuid';
import { encodeDateTime } from '../bytes';
import type { Driver, DriverContext, DriverEffect, DriverSession, ScaleReading } from '../driver';
import {
  decodeCompositionMeasurement,
  decodeWeightMeasurement,
  type WeightMeasurement,
} from './sig-measurements';

const SERVICES = [expandUuid('181D'), expandUuid('181B')];
const WEIGHT = expandUuid('2A9D');
const COMPOSITION = expandUuid('2A9C');
const CURRENT_TIME = expandUuid('2A2B');
const DATE_TIME = expandUuid('2A08');

const MAX_LIVE_AGE_MS = 5 * 60_000;
// After a battery change a scale's clock restarts in 1970, 2000 or 2010.
const EARLIEST_VALID_CLOCK_MS = Date.UTC(2015, 0);

/** Stored and live readings use the same frames; only the timestamp distinguishes them. */
function isStoredReading({ deviceTimeMs }: WeightMeasurement, nowMs: number): boolean {
  return (
    deviceTimeMs !== undefined &&
    deviceTimeMs >= EARLIEST_VALID_CLOCK_MS &&
    deviceTimeMs < nowMs - MAX_LIVE_AGE_MS
  );
}

function createHandshake({ nowMs, characteristics }: DriverContext): DriverEffect[] {
  const dateTime = encodeDateTime(nowMs);
  const weekday = getIsoWeekday(getLocalDay(nowMs));
  const steps = [
    { type: 'write', characteristic: DATE_TIME, bytes: Uint8Array.from(dateTime) },
    { type: 'subscribe', characteristic: WEIGHT },
    { type: 'subscribe', characteristic: COMPOSITION },
    {
      type: 'write',
      characteristic: CURRENT_TIME,
      bytes: Uint8Array.of(...dateTime, weekday, 0, 0),
    },
  ] satisfies DriverEffect[];
  return steps.filter((step) => characteristics.includes(step.characteristic));
}

function createSession(context: DriverContext): DriverSession {
  let liveReading: ScaleReading | undefined;

  function handleWeight(bytes: Uint8Array): DriverEffect[] {
    const measurement = decodeWeightMeasurement(bytes);
    liveReading = undefined;
    if (!measurement || isStoredReading(measurement, context.nowMs)) return [];
    liveReading = { kind: 'scale', stable: true, weightKg: measurement.weightKg };
    const awaitsComposition = context.characteristics.includes(COMPOSITION);
    return [{ type: 'reading', reading: { ...liveReading, awaitsComposition } }];
  }

  // A composition frame belongs to the weight frame before it.
  function handleComposition(bytes: Uint8Array): DriverEffect[] {
    const composition = decodeCompositionMeasurement(bytes);
    if (!liveReading || !composition) return [];
    return [{ type: 'reading', reading: { ...liveReading, ...composition } }];
  }

  return {
    onConnect: () => createHandshake(context),
    onNotification: (characteristic, bytes) =>
      characteristic === WEIGHT ? handleWeight(bytes) : handleComposition(bytes),
  };
}

export const sigWeightDriver: Driver = {
  protocol: 'sig-weight',
  kind: 'scale',
  transport: 'connection',
  // Xiaomi advertises the same services, with service data and an incompatible frame layout.
  matches: ({ serviceUuids, serviceData }) =>
    SERVICES.some((uuid) => serviceUuids.includes(uuid)) &&
    !SERVICES.some((uuid) => uuid in serviceData),
  createSession,
};
