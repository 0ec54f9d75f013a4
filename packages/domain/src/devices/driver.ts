import type { Settings } from '../profiles';
import type { Advertisement } from './advertisement';
import type { DeviceKind, WeightDivisor } from './device';
import type { DeviceReading, RopeGoal, ScaleReading, StoredReading } from './reading';
import type { ListedUser, ScalePerson, ScaleUser } from './scale-user';

export type DriverFailure =
  | 'handshakeRefused'
  | 'personNeeded'
  | 'userNeeded'
  | 'codeNeeded'
  | 'wrongCode'
  | 'scaleFull'
  | 'userErased';

/**
 * What a driver asks its caller to do. Effects are executed one at a time, in order, so a `stored`
 * reading is saved before the `write` that acknowledges it. A `subscribe` or `write` for a
 * characteristic that the device lacks is skipped.
 */
export type DriverEffect =
  | { type: 'subscribe'; characteristic: string }
  | { type: 'write'; characteristic: string; bytes: Uint8Array }
  | { type: 'pause'; durationMs: number }
  /** Schedules `onTimer`, and cancels the timer that is pending. */
  | { type: 'timer'; delayMs: number }
  | { type: 'reading'; reading: DeviceReading }
  | { type: 'stored'; reading: StoredReading }
  | { type: 'userCreated'; user: ScaleUser }
  | { type: 'learned'; settings: { protocol?: string; weightDivisor?: WeightDivisor } }
  | { type: 'failure'; failure: DriverFailure; listedUsers?: ListedUser[] };

export interface DriverContext {
  /** The phone's time when the connection opened. */
  nowMs: number;
  advertisement: Advertisement;
  characteristics: string[];
  weightUnit: Settings['weightUnit'];
  /** A UUID that stays the same for this device across connections. */
  deviceId: string;
  /** At least 15 hex digits that differ on each connection. */
  nonce: string;
  person?: ScalePerson;
  lastWeightKg?: number;
  scaleUser?: ScaleUser;
  /** The owner asked for a new user on the scale. */
  shouldCreateUser?: boolean;
  weightDivisor?: WeightDivisor;
  ropeGoal?: RopeGoal;
}

/** The protocol state of one connection. */
export interface DriverSession {
  onConnect(): DriverEffect[];
  onNotification(bytes: Uint8Array, characteristic: string): DriverEffect[];
  onTimer?(): DriverEffect[];
  /** Called once, whichever side ends the connection. */
  onClose?(): DriverEffect[];
}

export type BroadcastDecoder = (
  advertisement: Advertisement,
  nowMs: number,
) => ScaleReading | undefined;

export type Capability =
  | 'weight'
  | 'impedance'
  | 'bodyFat'
  | 'composition'
  | 'history'
  | 'userSlots'
  | 'consentCodes'
  | 'length'
  | 'jumps';

export interface Driver {
  protocol: string;
  kind: DeviceKind;
  brand: string;
  models: string;
  capabilities: Capability[];
  evidence: 'recordedFrames' | 'layoutOnly';
  isExperimental?: boolean;
  /** The scale computes its metrics from the `person` in the handshake, or from a placeholder. */
  sendsPerson?: boolean;
  /** How live readings arrive. A driver that supports both uses the other for history or fallback. */
  transport: 'broadcast' | 'connection';
  matchesAdvertisement(advertisement: Advertisement): boolean;
  /** Recognises a device after connecting. */
  matchesCharacteristics?(
    device: Pick<DriverContext, 'advertisement' | 'characteristics'>,
  ): boolean;
  /** Recognises a device by a notification whose checksum holds. */
  matchesFrame?(bytes: Uint8Array, characteristic: string): boolean;
  /** The MAC address in the advertised data, as 12 lower-case hex digits. */
  readAddress?(advertisement: Advertisement): string | undefined;
  createBroadcastDecoder?(): BroadcastDecoder;
  createSession?(context: DriverContext): DriverSession;
}
