import type { Driver, DriverContext, DriverEffect, DriverSession } from '../driver';
import { findDriverByCharacteristics, findDriverByFrame } from './registry';

/**
 * Runs `presumedDriver` over a connection. Names and services are shared between protocols, so the
 * characteristics, and then the first frame whose checksum holds, can select another driver.
 */
export function createConversation(
  presumedDriver: Driver,
  context: DriverContext,
): Required<DriverSession> {
  const subscriptions = new Set<string>();
  let driver = presumedDriver;
  let session: DriverSession | undefined;
  let isConfirmed = false;

  function startDriver(nextDriver: Driver): DriverEffect[] {
    const learned: DriverEffect[] =
      nextDriver === driver
        ? []
        : [{ type: 'learned', settings: { protocol: nextDriver.protocol } }];
    driver = nextDriver;
    session = driver.createSession?.(context);
    return [...learned, ...(session?.onConnect() ?? [])];
  }

  function confirmDriver(bytes: Uint8Array, characteristic: string): DriverEffect[] {
    if (isConfirmed || !driver.matchesFrame) return [];
    const frameDriver = driver.matchesFrame(bytes, characteristic)
      ? driver
      : findDriverByFrame(bytes, characteristic);
    isConfirmed = frameDriver !== undefined;
    return frameDriver && frameDriver !== driver ? startDriver(frameDriver) : [];
  }

  /** Names the profile that a reading's metrics are for, and drops those of a placeholder. */
  function attributeMetrics(effect: DriverEffect): DriverEffect {
    if (!driver.sendsPerson || effect.type !== 'reading' || effect.reading.kind !== 'scale')
      return effect;
    const patch = context.person ? { sentProfileId: context.person.profileId } : { metrics: {} };
    return { ...effect, reading: { ...effect.reading, ...patch } };
  }

  /** Drops effects on characteristics that the device lacks, and repeated subscriptions. */
  function selectExecutable(effects: DriverEffect[] = []): DriverEffect[] {
    const executable: DriverEffect[] = [];
    for (const effect of effects) {
      if ('characteristic' in effect && !context.characteristics.includes(effect.characteristic))
        continue;
      if (effect.type === 'subscribe') {
        if (subscriptions.has(effect.characteristic)) continue;
        subscriptions.add(effect.characteristic);
      }
      executable.push(attributeMetrics(effect));
    }
    return executable;
  }

  return {
    onConnect() {
      const replacement = driver.matchesCharacteristics && findDriverByCharacteristics(context);
      return selectExecutable(startDriver(replacement ?? driver));
    },
    onNotification(bytes, characteristic) {
      const handshake = confirmDriver(bytes, characteristic);
      const replies = session?.onNotification(bytes, characteristic) ?? [];
      return selectExecutable([...handshake, ...replies]);
    },
    onTimer: () => selectExecutable(session?.onTimer?.()),
    onClose: () => selectExecutable(session?.onClose?.()),
  };
}
