import type { DriverContext, DriverEffect, DriverSession } from '../../driver';
import type { ListedUser, ScaleUser } from '../../scale-user';
import { decodeAscii, encodeAscii, encodeU32le } from '../../wire/bytes';
import { reportFailure, startTimer, subscribeTo, writeTo } from '../../wire/effects';
import { getInitials } from '../../wire/person';
import { canDisplayConsentCode, getBeurerCharacteristics } from './beurer-extensions';
import { SIG } from './sig-characteristics';
import { createUserControl, writeUserFields } from './sig-user-data';

const USER_LIST_TIMEOUT_MS = 3000;
const LIST_MARKERS = { entry: 0x00, end: 0x01, empty: 0x02 };
const DISPLAY_CODE_BASE = 0x10;
const MODERATE_ACTIVITY = 3;

/** Selects or creates the person's user on a scale with the User Data service, and consents. */
export function createUserSession(
  context: DriverContext,
): Required<Omit<DriverSession, 'onClose'>> {
  const { person, scaleUser, shouldCreateUser, nonce } = context;
  const beurer = getBeurerCharacteristics(context);
  const userControl = createUserControl(startWeighIn);
  const listedUsers: ListedUser[] = [];
  let hasSelectedUser = false;

  function writeToBeurer(name: keyof typeof beurer, bytes: number[]): DriverEffect[] {
    return beurer[name] ? [writeTo(beurer[name], bytes)] : [];
  }

  function startWeighIn(user: ScaleUser): DriverEffect[] {
    if (!person || !user.isCreatedByApp) return writeToBeurer('measure', [0]);
    return [
      ...writeUserFields(person, ['birthDate', 'sex', 'height']),
      ...writeToBeurer('activity', [MODERATE_ACTIVITY]),
      ...writeToBeurer('initials', encodeAscii(getInitials(person))),
      writeTo(SIG.changeCounter, encodeU32le(1)),
      ...writeToBeurer('measure', [0]),
    ];
  }

  function selectKnownUser(user: ScaleUser, isListComplete: boolean): DriverEffect[] {
    if (isListComplete && !listedUsers.some(({ userId }) => userId === user.userId))
      return [reportFailure('userErased', listedUsers)];
    if (user.consentCode !== undefined) return userControl.requestConsent(user);
    const displayCode = canDisplayConsentCode(context)
      ? writeToBeurer('userList', [DISPLAY_CODE_BASE + Number(user.userId)])
      : [];
    return [...displayCode, reportFailure('codeNeeded')];
  }

  function selectUser(isListComplete: boolean): DriverEffect[] {
    if (hasSelectedUser) return [];
    hasSelectedUser = true;
    if (scaleUser && !shouldCreateUser) return selectKnownUser(scaleUser, isListComplete);
    // Other scales may weigh a guest, but a Beurer says nothing without consent.
    if (!person) return beurer.userList ? [reportFailure('personNeeded')] : [];
    // The person may be one of the listed users, and each new user takes one of eight slots.
    if (listedUsers.length > 0 && !shouldCreateUser)
      return [reportFailure('userNeeded', listedUsers)];
    return userControl.createUser(Number.parseInt(nonce.slice(-8), 16) % 10_000);
  }

  function handleUserList(bytes: Uint8Array): DriverEffect[] {
    if (bytes[0] === LIST_MARKERS.end || bytes[0] === LIST_MARKERS.empty) return selectUser(true);
    if (bytes[0] === LIST_MARKERS.entry && bytes.length >= 5)
      listedUsers.push({
        userId: String(bytes[1]),
        initials: decodeAscii(bytes.subarray(2, 5)).replace(/\W/g, ''),
      });
    return [];
  }

  return {
    onConnect() {
      if (!context.characteristics.includes(SIG.userControl)) return [];
      if (!beurer.userList) return selectUser(false);
      return [
        subscribeTo(beurer.userList),
        writeTo(beurer.userList, [0]),
        startTimer(USER_LIST_TIMEOUT_MS),
      ];
    },
    onNotification: (bytes, characteristic) =>
      characteristic === SIG.userControl
        ? userControl.handleReply(bytes, listedUsers)
        : handleUserList(bytes),
    onTimer: () => selectUser(false),
  };
}
