import type {
  DeviceReading,
  DriverFailure,
  ListedUser,
  ScaleReading,
  StoredReading,
} from '@bht/domain/devices';
import { noop } from 'es-toolkit/function';
import type { Services } from '../../../data';
import { pairDevice, saveScaleUser } from '../pairing/commands';
import { loadPairings, type FoundDevice } from '../pairing/identify-device';
import { openDeviceConnection } from './device-connection';
import type { ConnectionOptions } from './driver-context';
import type { DriverEvent } from './effect-runner';
import { scanForCandidates, type DeviceFilter } from './find-device';
import { loadDrivers } from './load-drivers';
import type { Scan, ScanFailure } from './scan';

export type DeviceFailure =
  ScanFailure | DriverFailure | 'unpaired' | 'silent' | 'disconnected' | 'saveFailed';

export interface SessionOptions extends DeviceFilter, ConnectionOptions {
  /** Connects even to a scale whose live weight is advertised. */
  forcesConnection?: boolean;
}

interface SessionListener {
  onConnect(device: FoundDevice): void;
  /** Like `onStored`, this can still be called after closing, while a scale finishes sending. */
  onReading(reading: DeviceReading, device: FoundDevice): void | Promise<void>;
  /** The scale is told to erase `reading` once the promise resolves. */
  onStored?(reading: StoredReading, device: FoundDevice): Promise<unknown>;
  /** The session has closed itself. */
  onFailure(failure: DeviceFailure, listedUsers?: ListedUser[]): void;
}

/** Finds a device and runs its driver. Returns the function that closes the session. */
export function openDeviceSession(
  services: Services,
  options: SessionOptions,
  listener: SessionListener,
): () => void {
  let isClosed = false;
  let hasConnectionFailed = false;
  let device: FoundDevice | undefined;
  let scan: Scan | undefined;
  let closeConnection = noop;

  function closeSession(): void {
    if (isClosed) return;
    isClosed = true;
    scan?.stop();
    closeConnection();
  }

  function reportFailure(failure: DeviceFailure, listedUsers?: ListedUser[]): void {
    if (isClosed) return;
    closeSession();
    services.monitoring.recordBluetoothFailure(failure, device?.driver.protocol);
    listener.onFailure(failure, listedUsers);
  }

  async function handleEvent(found: FoundDevice, event: DriverEvent): Promise<void> {
    if (event.type === 'reading') await listener.onReading(event.reading, found);
    else if (event.type === 'stored') await listener.onStored?.(event.reading, found);
    else if (event.type === 'failure') reportFailure(event.failure, event.listedUsers);
    else if (event.type === 'learned') await pairDevice(services, found, event.settings);
    else if (options.profileId) {
      const deviceId = await pairDevice(services, found);
      await saveScaleUser(services, { deviceId, profileId: options.profileId, user: event.user });
    }
  }

  async function connectTo(found: FoundDevice): Promise<void> {
    device = found;
    scan?.stop();
    closeConnection = await openDeviceConnection(services, found, options, {
      onEvent: (event) => handleEvent(found, event),
      onFailure: reportFailure,
    });
    if (isClosed) closeConnection();
    else listener.onConnect(found);
  }

  // Some scales also advertise their weight, which needs no connection.
  function handleConnectionError(): void {
    if (options.forcesConnection || !device?.driver.createBroadcastDecoder)
      return reportFailure('disconnected');
    hasConnectionFailed = true;
    device = undefined;
    startScan().catch(() => reportFailure('scanFailed'));
  }

  function handleCandidate(candidate: FoundDevice, reading: ScaleReading | undefined): void {
    const needsConnection = options.forcesConnection || candidate.driver.transport === 'connection';
    if (!device && needsConnection && !hasConnectionFailed) {
      connectTo(candidate).catch(handleConnectionError);
      return;
    }
    // An idle scale repeats its last result, and must not shut out the one that someone is on.
    if (!device && reading && !reading.steppedOff) {
      device = candidate;
      scan?.cancelTimeout();
      listener.onConnect(device);
    }
    if (reading && device?.bleId === candidate.bleId) void listener.onReading(reading, device);
  }

  async function startScan(): Promise<void> {
    const [drivers, pairings] = await Promise.all([loadDrivers(), loadPairings(services.store)]);
    if (isClosed) return;
    scan = scanForCandidates(
      services,
      { drivers, pairings, filter: options },
      { onCandidate: handleCandidate, onEnd: reportFailure },
    );
  }

  startScan().catch(() => reportFailure('scanFailed'));
  return closeSession;
}
