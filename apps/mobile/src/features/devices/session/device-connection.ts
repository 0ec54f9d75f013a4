import type { Services } from '../../../data';
import type { FoundDevice } from '../pairing/identify-device';
import { loadDriverContext, type ConnectionOptions } from './driver-context';
import { runEffects, type DriverEvent, type EffectRunner } from './effect-runner';
import { loadDrivers } from './load-drivers';

// A scale erases some history as it sends it, so a closed connection stays up until this is idle.
const HISTORY_IDLE_MS = 1500;

interface ConnectionListener {
  onEvent(event: DriverEvent): Promise<void>;
  onFailure(failure: 'disconnected' | 'saveFailed'): void;
}

/** Connects and runs the device's driver. Resolves to the function that closes the connection. */
export async function openDeviceConnection(
  services: Services,
  device: FoundDevice,
  options: ConnectionOptions,
  listener: ConnectionListener,
): Promise<() => void> {
  const { createConversation } = await loadDrivers();
  const context = await loadDriverContext(services, device, options);
  let runner: EffectRunner | undefined = undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function finishWhenIdle(): void {
    clearTimeout(idleTimer);
    const idleMs = device.driver.capabilities.includes('history') ? HISTORY_IDLE_MS : 0;
    idleTimer = setTimeout(() => void runner?.finish(), idleMs);
  }

  const connection = await services.radio.connect(device.bleId, () => {
    void runner?.abort().then(() => listener.onFailure('disconnected'));
  });
  const conversation = createConversation(device.driver, {
    ...context,
    nowMs: services.clock.now(),
    characteristics: connection.characteristics,
  });
  runner = runEffects(connection, conversation, {
    onEvent(event) {
      if (event.type === 'stored' && idleTimer !== undefined) finishWhenIdle();
      return listener.onEvent(event);
    },
    onError: () => listener.onFailure('saveFailed'),
  });
  return finishWhenIdle;
}
