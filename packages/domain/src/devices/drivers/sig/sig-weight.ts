import type { Advertisement } from '../../advertisement';
import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { hasName, hasService } from '../../wire/advertised-data';
import { encodeCurrentTime, encodeDateTime } from '../../wire/clock';
import { subscribeTo, writeTo } from '../../wire/effects';
import { createResultCollector } from '../../wire/result-collector';
import { BEURER_MODELS } from './beurer-extensions';
import { SIG } from './sig-characteristics';
import { decodeCompositionMeasurement, decodeWeightMeasurement } from './sig-measurements';
import { createUserSession } from './sig-user-session';

// A composition frame belongs to the weight frame before it, so one result is open at a time.
const RESULT_KEY = 'current';

function createSession(context: DriverContext): DriverSession {
  const users = createUserSession(context);
  const results = createResultCollector(context.nowMs);
  let awaitsSecondPart = false;

  function handleWeight(bytes: Uint8Array): DriverEffect[] {
    const previous = results.flushResults();
    awaitsSecondPart = false;
    const values = decodeWeightMeasurement(bytes);
    const isComplete = !context.characteristics.includes(SIG.composition);
    return values ? [...previous, ...results.addPart(RESULT_KEY, values, isComplete)] : previous;
  }

  function handleComposition(bytes: Uint8Array): DriverEffect[] {
    const composition = decodeCompositionMeasurement(bytes);
    if (!composition) return [];
    awaitsSecondPart = composition.isSplit && !awaitsSecondPart;
    return results.addPart(RESULT_KEY, composition.values, !awaitsSecondPart);
  }

  return {
    // Stored readings come once, straight after consent, so the subscriptions precede it.
    onConnect: () => [
      writeTo(SIG.dateTime, encodeDateTime(context.nowMs)),
      ...[SIG.userControl, SIG.weight, SIG.composition].map(subscribeTo),
      writeTo(SIG.currentTime, encodeCurrentTime(context.nowMs)),
      ...users.onConnect(),
    ],
    onNotification(bytes, characteristic) {
      if (characteristic === SIG.weight) return handleWeight(bytes);
      if (characteristic === SIG.composition) return handleComposition(bytes);
      return users.onNotification(bytes, characteristic);
    },
    onTimer: () => users.onTimer(),
    onClose: () => results.flushResults(),
  };
}

function matchesAdvertisement(advertisement: Advertisement): boolean {
  return (
    hasService(advertisement, '181D', '181B') ||
    hasName(advertisement, /^A&D_UC-352BLE/i) ||
    BEURER_MODELS.some(({ namePattern }) => hasName(advertisement, namePattern))
  );
}

export const sigWeightDriver: Driver = {
  protocol: 'sig-weight',
  kind: 'scale',
  brand: 'Beurer, Sanitas, SilverCrest, A&D',
  models:
    'Beurer BF105, BF500, BF600, BF720, BF788, BF850, BF915, BF950; SBF72, SBF73, SBF76, SBF77; A&D UC-352BLE; any scale with the standard Weight Scale service',
  capabilities: ['weight', 'impedance', 'composition', 'history', 'userSlots', 'consentCodes'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement,
  matchesCharacteristics: ({ characteristics }) => characteristics.includes(SIG.weight),
  createSession,
};
