import type { DriverEffect, DriverSession } from '@bht/domain/devices';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import type { RadioConnection } from '../../../ports/radio';

// Slow firmware drops a write that follows another operation too closely.
const WRITE_INTERVAL_MS = 150;

/** The effects that concern the app and not the radio. */
export type DriverEvent = Exclude<
  DriverEffect,
  { type: 'subscribe' | 'write' | 'pause' | 'timer' }
>;

interface EventHandler {
  /** The next effect waits for the returned promise. */
  onEvent(event: DriverEvent): Promise<void>;
  /** `onEvent` rejected. Nothing more is written, so an unsaved reading is never acknowledged. */
  onError(): void;
}

export interface EffectRunner {
  /** Lets the driver close, executes what is pending and disconnects. */
  finish(): Promise<void>;
  /** As `finish`, after the device disconnected: what it had already sent is still delivered. */
  abort(): Promise<void>;
}

/** Executes a driver's effects over `connection`, one at a time and in order. */
export function runEffects(
  connection: RadioConnection,
  driver: Required<DriverSession>,
  handler: EventHandler,
): EffectRunner {
  let queue = Promise.resolve();
  let isConnected = true;
  let isFinishing = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    if (isConnected) connection.disconnect();
    isConnected = false;
  }

  async function runEffect(effect: DriverEffect, isPaced: boolean): Promise<void> {
    switch (effect.type) {
      case 'subscribe':
        if (!isConnected) return;
        return connection.subscribe(effect.characteristic, (bytes) =>
          enqueueEffects(driver.onNotification(bytes, effect.characteristic)),
        );
      case 'write':
        if (isConnected && isPaced) await delay(WRITE_INTERVAL_MS);
        // A scale that refuses one setting still weighs, and a lost link is reported separately.
        if (isConnected) await connection.write(effect.characteristic, effect.bytes).catch(noop);
        return;
      case 'pause':
        if (!isFinishing) await delay(effect.durationMs);
        return;
      case 'timer':
        clearTimeout(timer);
        if (!isFinishing)
          timer = setTimeout(() => enqueueEffects(driver.onTimer()), effect.delayMs);
        return;
      default:
        return handler.onEvent(effect);
    }
  }

  function handleError(): void {
    disconnect();
    handler.onError();
  }

  function enqueueEffects(effects: DriverEffect[]): void {
    for (const [index, effect] of effects.entries()) {
      const isPaced = 'characteristic' in (effects[index - 1] ?? {});
      queue = queue.then(() => runEffect(effect, isPaced)).catch(handleError);
    }
  }

  function finish(): Promise<void> {
    clearTimeout(timer);
    if (!isFinishing) enqueueEffects(driver.onClose());
    isFinishing = true;
    return queue.then(disconnect);
  }

  enqueueEffects(driver.onConnect());
  return {
    finish,
    abort() {
      disconnect();
      return finish();
    },
  };
}
