import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverSession } from '../../driver';
import { hasName, hasService } from '../../wire/advertised-data';
import { encodeCurrentTime } from '../../wire/clock';
import { subscribeTo, writeTo } from '../../wire/effects';
import { PLACEHOLDER_PERSON } from '../../wire/person';
import { createResultCollector } from '../../wire/result-collector';
import { SIG } from './sig-characteristics';
import { decodeWeightMeasurement } from './sig-measurements';
import { writeUserFields } from './sig-user-data';

const NAME_PATTERN = /^Renpho-Scale/i;
const VENDOR_NOTIFY = expandUuid('FFE1');
const VENDOR_COMMAND = expandUuid('FFE2');
const VENDOR_USER_FIELD = expandUuid('2AFF');
const VENDOR_HANDSHAKE = [
  [0x10, 0x01, 0x00, 0x11],
  [0x03, 0x00, 0x01, 0x04],
  [0x19, 0x00, 0x19],
];
const GUEST_CONSENT = [0x02, 0xaa, 0x0f, 0x27];
// Ten times the standard's step.
const WEIGHT_STEP_KG = 0.05;

function createSession({ nowMs, person = PLACEHOLDER_PERSON }: DriverContext): DriverSession {
  const results = createResultCollector(nowMs);
  return {
    onConnect: () => [
      subscribeTo(VENDOR_NOTIFY),
      subscribeTo(SIG.userControl),
      writeTo(SIG.currentTime, encodeCurrentTime(nowMs)),
      ...VENDOR_HANDSHAKE.map((bytes) => writeTo(VENDOR_COMMAND, bytes)),
      writeTo(SIG.userControl, GUEST_CONSENT),
      ...writeUserFields(person, ['sex', 'height', 'birthDate', 'age']),
      writeTo(VENDOR_USER_FIELD, [0x04, 0x00]),
      subscribeTo(SIG.weight),
      subscribeTo(SIG.composition),
    ],
    onNotification(bytes, characteristic) {
      // Its composition frames do not match their own flags.
      if (characteristic !== SIG.weight) return [];
      const values = decodeWeightMeasurement(bytes, WEIGHT_STEP_KG);
      return values ? results.addPart('weight', values, true) : [];
    },
  };
}

export const sigRenphoWbe28Driver: Driver = {
  protocol: 'sig-renpho-wbe28',
  kind: 'scale',
  brand: 'Renpho',
  models: 'ES-WBE28',
  capabilities: ['weight', 'history'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    hasName(advertisement, NAME_PATTERN) &&
    hasService(advertisement, '181D', '181B') &&
    !hasService(advertisement, 'FFE0', 'FFF0'),
  // The name can arrive after the services, so the vendor's user field identifies it too.
  matchesCharacteristics: ({ advertisement, characteristics }) =>
    characteristics.includes(SIG.weight) &&
    (hasName(advertisement, NAME_PATTERN) ||
      [VENDOR_COMMAND, VENDOR_USER_FIELD].every((uuid) => characteristics.includes(uuid))),
  createSession,
};
