import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import type { ScaleValues } from '../../reading';
import { hasName } from '../../wire/advertised-data';
import { divideOptional, readU16be } from '../../wire/bytes';
import { decodeDateTime, encodeCurrentTime } from '../../wire/clock';
import { subscribeTo, writeTo } from '../../wire/effects';
import { createResultCollector } from '../../wire/result-collector';
import { SIG } from './sig-characteristics';
import { decodeCompositionMeasurement } from './sig-measurements';
import { createUserControl, writeUserFields } from './sig-user-data';

const toVendorUuid = (index: number): string => `352e300${index}-28e9-40b8-a361-6db4cca4147c`;
const RESULTS = toVendorUuid(1);
// Writing 0B FF here is a factory reset.
const COMMAND = toVendorUuid(2);
const STATUS = toVendorUuid(4);
const RESULT_OPCODE = 0x09;
const RESULT_LENGTH = 15;
const CONSENT_CODE = 0;
// A Shape 50 was seen reporting on the standard characteristic instead. This step is inferred.
const SHAPE_50_STEP_KG = 0.1;

function decodeResult(bytes: Uint8Array, characteristic: string): Partial<ScaleValues> | undefined {
  if (characteristic === SIG.composition)
    return decodeCompositionMeasurement(bytes, SHAPE_50_STEP_KG)?.values;
  if (characteristic !== RESULTS || bytes.length !== RESULT_LENGTH || bytes[0] !== RESULT_OPCODE)
    return undefined;
  return {
    userId: String(bytes[1]),
    deviceTimeMs: decodeDateTime(bytes, 2, 'be'),
    weightKg: readU16be(bytes, 9) / 10,
    impedanceOhm: divideOptional(readU16be(bytes, 13)),
  };
}

function createSession({
  advertisement,
  nowMs,
  person,
  scaleUser,
  shouldCreateUser,
}: DriverContext): DriverSession {
  const results = createResultCollector(nowMs);
  const subscriptions = [subscribeTo(RESULTS), subscribeTo(STATUS)];
  if (hasName(advertisement, /^Shape50/i)) subscriptions.push(subscribeTo(SIG.composition));
  const userControl = createUserControl((user) => [
    ...(person && user.isCreatedByApp ? writeUserFields(person, ['age', 'sex', 'height']) : []),
    ...subscriptions,
    writeTo(COMMAND, [RESULT_OPCODE, Number(user.userId)]),
  ]);

  function selectUser(): DriverEffect[] {
    if (scaleUser && !shouldCreateUser) return userControl.requestConsent(scaleUser);
    return person ? userControl.createUser(CONSENT_CODE) : subscriptions;
  }

  return {
    onConnect: () => [
      writeTo(SIG.currentTime, encodeCurrentTime(nowMs)),
      subscribeTo(SIG.userControl),
      ...selectUser(),
    ],
    onNotification(bytes, characteristic) {
      if (characteristic === SIG.userControl) return userControl.handleReply(bytes);
      const values = decodeResult(bytes, characteristic);
      return values ? results.addPart('result', values, true) : [];
    },
  };
}

export const soehnleDriver: Driver = {
  protocol: 'soehnle',
  kind: 'scale',
  brand: 'Soehnle',
  models: 'Shape 50, Shape 100, Shape 200, Style 100',
  capabilities: ['weight', 'impedance', 'history', 'userSlots'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) => hasName(advertisement, /^(Shape(50|100|200)|Style100)/i),
  matchesCharacteristics: ({ characteristics }) => characteristics.includes(RESULTS),
  createSession,
};
