import type { DriverEffect, DriverFailure } from '../../driver';
import type { ListedUser, ScalePerson, ScaleUser } from '../../scale-user';
import { encodeU16le } from '../../wire/bytes';
import { reportFailure, writeTo } from '../../wire/effects';
import { SIG } from './sig-characteristics';

const OPCODES = { create: 0x01, consent: 0x02, reply: 0x20 };
const RESULTS = { success: 1, invalidParameter: 3, failed: 4, notAuthorized: 5 };
const CONSENT_FAILURES: Partial<Record<number, DriverFailure>> = {
  [RESULTS.invalidParameter]: 'userErased',
  [RESULTS.failed]: 'userErased',
  [RESULTS.notAuthorized]: 'wrongCode',
};

type UserField = 'birthDate' | 'age' | 'sex' | 'height';

export function writeUserFields(
  { birth, ageYears, sex, heightCm }: ScalePerson,
  fields: UserField[],
): DriverEffect[] {
  const values = {
    birthDate: [...encodeU16le(birth.year), birth.month, birth.day],
    age: [ageYears],
    sex: [sex === 'male' ? 0 : 1],
    height: encodeU16le(heightCm),
  };
  return fields.map((field) => writeTo(SIG[field], values[field]));
}

interface UserControl {
  createUser(consentCode: number): DriverEffect[];
  requestConsent(user: ScaleUser): DriverEffect[];
  handleReply(bytes: Uint8Array, listedUsers?: ListedUser[]): DriverEffect[];
}

/** Drives the User Control Point. A refusal is reported, and never answered with a new user. */
export function createUserControl(onConsent: (user: ScaleUser) => DriverEffect[]): UserControl {
  let newConsentCode: number | undefined;
  let currentUser: ScaleUser | undefined;

  function requestConsent(user: ScaleUser): DriverEffect[] {
    currentUser = user;
    return [
      writeTo(SIG.userControl, [
        OPCODES.consent,
        Number(user.userId),
        ...encodeU16le(user.consentCode ?? 0),
      ]),
    ];
  }

  return {
    requestConsent,
    createUser(consentCode) {
      newConsentCode = consentCode;
      return [writeTo(SIG.userControl, [OPCODES.create, ...encodeU16le(consentCode)])];
    },
    handleReply([opcode, request, result = 0, slot], listedUsers) {
      if (opcode !== OPCODES.reply) return [];
      if (request === OPCODES.consent && currentUser) {
        if (result === RESULTS.success) return onConsent(currentUser);
        return [reportFailure(CONSENT_FAILURES[result] ?? 'handshakeRefused', listedUsers)];
      }
      if (request !== OPCODES.create || newConsentCode === undefined) return [];
      if (result !== RESULTS.success || slot === undefined)
        return [
          reportFailure(result === RESULTS.failed ? 'scaleFull' : 'handshakeRefused', listedUsers),
        ];
      const user = { userId: String(slot), consentCode: newConsentCode, isCreatedByApp: true };
      return [{ type: 'userCreated', user }, ...requestConsent(user)];
    },
  };
}
