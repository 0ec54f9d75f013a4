import type { DriverEffect, DriverFailure } from '../driver';
import type { ScaleReading, StoredReading } from '../reading';
import type { ListedUser } from '../scale-user';

export function subscribeTo(characteristic: string): DriverEffect {
  return { type: 'subscribe', characteristic };
}

export function writeTo(characteristic: string, bytes: number[]): DriverEffect {
  return { type: 'write', characteristic, bytes: Uint8Array.from(bytes) };
}

export function startTimer(delayMs: number): DriverEffect {
  return { type: 'timer', delayMs };
}

export function reportFailure(failure: DriverFailure, listedUsers?: ListedUser[]): DriverEffect {
  return { type: 'failure', failure, listedUsers };
}

export type LiveValues = Omit<ScaleReading, 'kind'>;

/** A weight of zero is no reading. */
export function createScaleReading(values: LiveValues | undefined): ScaleReading | undefined {
  return values && values.weightKg > 0 ? { ...values, kind: 'scale' } : undefined;
}

export function reportLive(values: LiveValues | undefined): DriverEffect[] {
  const reading = createScaleReading(values);
  return reading ? [{ type: 'reading', reading }] : [];
}

export function reportStored(reading: StoredReading | undefined): DriverEffect[] {
  return reading && reading.weightKg > 0 ? [{ type: 'stored', reading }] : [];
}
