import {
  advanceWeighIn,
  COMPOSITION_TIMEOUT_MS,
  endWeighIn,
  INITIAL_WEIGH_IN,
  isBelievableTime,
  type ListedUser,
  type ScaleReading,
  type WeighIn,
} from '@bht/domain/devices';
import type { Services } from '../../../data';
import type { ReadingInbox } from '../history/reading-inbox';
import type { FoundDevice } from '../pairing/identify-device';
import { openDeviceSession, type DeviceFailure } from '../session/device-session';

// A broadcast scale has no connection to lose, so every unfinished phase has a timeout.
const PHASE_TIMEOUTS_MS = { waiting: 60_000, settling: 30_000, analyzing: COMPOSITION_TIMEOUT_MS };

export interface WeighInOptions {
  profileId?: string;
  shouldCreateUser?: boolean;
  /** Lighter readings are ignored. */
  minWeightKg?: number;
}

export interface WeighInState {
  weighIn: WeighIn;
  /** Undefined while scanning. */
  device?: FoundDevice;
  /** Set only if the weigh-in produced no weight. */
  failure?: DeviceFailure;
  listedUsers?: ListedUser[];
}

export interface WeighInSession {
  /** Stops waiting for composition and keeps the weight. */
  skipComposition: () => void;
  close: () => void;
}

/** Runs one weigh-in, and files the stored readings that the scale sends along the way. */
export function openWeighInSession(
  services: Services,
  inbox: ReadingInbox,
  { minWeightKg = 0, ...options }: WeighInOptions,
  onChange: (state: WeighInState) => void,
): WeighInSession {
  let state: WeighInState = { weighIn: INITIAL_WEIGH_IN };
  let phaseTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function close(): void {
    isClosed = true;
    clearTimeout(phaseTimer);
    closeSession();
  }

  function updateState(patch: Partial<WeighInState>): void {
    const previous = state;
    state = { ...state, ...patch };
    const { phase } = state.weighIn;
    if (phase === 'complete' || phase === 'dropped') close();
    else if (phase !== previous.weighIn.phase || !previous.device) {
      clearTimeout(phaseTimer);
      const failure = phase === 'waiting' ? 'silent' : 'disconnected';
      phaseTimer = setTimeout(() => handleTimeout(failure), PHASE_TIMEOUTS_MS[phase]);
    }
    onChange(state);
  }

  function interruptWeighIn(failure: DeviceFailure, listedUsers?: ListedUser[]): void {
    const weighIn = endWeighIn(state.weighIn);
    updateState(weighIn.phase === 'dropped' ? { weighIn, failure, listedUsers } : { weighIn });
  }

  function handleTimeout(failure: DeviceFailure): void {
    services.monitoring.recordBluetoothFailure(failure, state.device?.driver.protocol);
    interruptWeighIn(failure);
  }

  // A scale that sends only finished results repeats one from minutes ago as if it were live.
  async function isRepeat({ weightKg, deviceTimeMs = 0 }: ScaleReading): Promise<boolean> {
    return (
      isBelievableTime(deviceTimeMs, services.clock.now()) &&
      inbox.wasReceived({ weightKg, deviceTimeMs }, 0)
    );
  }

  // Such a scale can also send several at once. Those after the first are history.
  async function keepFurtherResult(reading: ScaleReading, device: FoundDevice): Promise<void> {
    const { stable, awaitsComposition, deviceTimeMs } = reading;
    const shownTimeMs = 'reading' in state.weighIn ? state.weighIn.reading.deviceTimeMs : undefined;
    if (stable && !awaitsComposition && deviceTimeMs !== undefined && deviceTimeMs !== shownTimeMs)
      await inbox.receiveStored({ ...reading, deviceTimeMs }, device);
  }

  // A broadcast scale keeps advertising its last result, and most have no flag that says so.
  // `minWeightKg` already excludes that result, whose fingerprint the next one may share.
  async function isRebroadcast({
    stable,
    weightKg,
    deviceTimeMs = services.clock.now(),
  }: ScaleReading): Promise<boolean> {
    return (
      stable &&
      minWeightKg === 0 &&
      state.weighIn.phase === 'waiting' &&
      inbox.wasReceived({ weightKg, deviceTimeMs })
    );
  }

  const closeSession = openDeviceSession(
    services,
    { ...options, kind: 'scale' },
    {
      onConnect: (device) => updateState({ device }),
      async onReading(reading, device) {
        if (reading.kind !== 'scale' || reading.weightKg < minWeightKg) return;
        const wasReceived = device.driver.transport === 'connection' ? isRepeat : isRebroadcast;
        if (await wasReceived(reading)) return;
        if (isClosed) await keepFurtherResult(reading, device);
        else updateState({ weighIn: advanceWeighIn(state.weighIn, reading) });
      },
      onStored: inbox.receiveStored,
      onFailure: interruptWeighIn,
    },
  );
  return { close, skipComposition: () => interruptWeighIn('disconnected') };
}
