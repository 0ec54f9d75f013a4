import {
  type Advertisement,
  type DeviceKind,
  type DeviceReading,
  type Driver,
  type DriverEffect,
  type DriverSession,
  findDriver,
} from '@bht/domain/devices';
import { noop, once } from 'es-toolkit/function';
import type { Ports } from '../../ports';
import type { RadioConnection, RadioFailure } from '../../ports/radio';

const SCAN_TIMEOUT_MS = 20_000;

export type DeviceFailure = RadioFailure | 'notFound' | 'silent' | 'disconnected';

export interface FoundDevice {
  bleId: string;
  name: string | undefined;
  driver: Driver;
}

export interface DeviceSessionListener {
  onConnect(device: FoundDevice): void;
  onReading(reading: DeviceReading): void;
  /** The session has closed itself. */
  onFailure(failure: DeviceFailure): void;
}

/** Finds a device of `kind` and runs its driver. Returns the function that closes the session. */
export function openDeviceSession(
  { radio, clock }: Pick<Ports, 'radio' | 'clock'>,
  kind: DeviceKind,
  listener: DeviceSessionListener,
): () => void {
  let isClosed = false;
  let stopScan = noop;
  let scanTimer: ReturnType<typeof setTimeout> | undefined;
  let device: FoundDevice | undefined;
  let connection: RadioConnection | undefined;
  let driverSession: DriverSession | undefined;
  let effectQueue = Promise.resolve();

  function closeSession(): void {
    isClosed = true;
    clearTimeout(scanTimer);
    stopScan();
    connection?.disconnect();
  }

  function reportFailure(failure: DeviceFailure): void {
    if (isClosed) return;
    closeSession();
    listener.onFailure(failure);
  }

  // Queued behind pending effects, so that a reading received just before the drop is delivered.
  function reportDisconnect(): void {
    void effectQueue.then(() => reportFailure('disconnected'));
  }

  async function runEffect(effect: DriverEffect): Promise<void> {
    if (isClosed) return;
    if (effect.type === 'reading') listener.onReading(effect.reading);
    else if (effect.type === 'write') await connection?.write(effect.characteristic, effect.bytes);
    else
      connection?.subscribe(effect.characteristic, (bytes) =>
        enqueueEffects(driverSession?.onNotification?.(effect.characteristic, bytes)),
      );
  }

  function enqueueEffects(effects: DriverEffect[] = []): void {
    for (const effect of effects)
      effectQueue = effectQueue.then(() => runEffect(effect)).catch(reportDisconnect);
  }

  async function attachDevice(found: FoundDevice): Promise<void> {
    device = found;
    clearTimeout(scanTimer);
    if (found.driver.transport === 'connection') {
      stopScan();
      connection = await radio.connect(found.bleId, reportDisconnect);
      if (isClosed) return connection.disconnect();
    }
    driverSession = found.driver.createSession({
      nowMs: clock.now(),
      characteristics: connection?.characteristics ?? [],
    });
    listener.onConnect(found);
    enqueueEffects(driverSession.onConnect?.());
  }

  function handleAdvertisement(bleId: string, advertisement: Advertisement): void {
    const driver = device || isClosed ? undefined : findDriver(advertisement);
    if (driver?.kind === kind)
      attachDevice({ bleId, name: advertisement.name, driver }).catch(reportDisconnect);
    if (device?.bleId === bleId) enqueueEffects(driverSession?.onAdvertisement?.(advertisement));
  }

  async function startScan(): Promise<void> {
    const access = await radio.requestAccess();
    if (isClosed) return;
    if (access !== 'ready') return reportFailure(access);
    scanTimer = setTimeout(() => reportFailure('notFound'), SCAN_TIMEOUT_MS);
    stopScan = once(
      radio.startScan({ onAdvertisement: handleAdvertisement, onFailure: reportFailure }),
    );
  }

  startScan().catch(() => reportFailure('scanFailed'));
  return closeSession;
}
