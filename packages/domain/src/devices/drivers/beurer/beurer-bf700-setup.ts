import { range } from 'es-toolkit/math';
import type { DriverContext, DriverEffect } from '../../driver';
import type { ListedUser, ScalePerson } from '../../scale-user';
import { decodeAscii, encodeAscii } from '../../wire/bytes';
import { reportFailure, reportStored, startTimer } from '../../wire/effects';
import { addMaleBit, getInitials } from '../../wire/person';
import {
  createRecordJoiner,
  decodeRecord,
  encodeUserId,
  isLastOfList,
  OPCODES,
  readUserId,
} from './beurer-bf700-frames';

const UNIT_CODES = { kg: 1, lb: 2, st: 4 };
const CREATE_RESULTS = { done: 0, full: 1 };
const MODERATE_ACTIVITY = 3;
// The scale does not say when it has no unmatched weigh-ins.
const UNKNOWN_LIST_TIMEOUT_MS = 1000;

interface Setup {
  handleReply(bytes: Uint8Array): DriverEffect[];
  /** `acknowledgement` is sent after a stored reading is saved, and before the next command. */
  handleData(bytes: Uint8Array, acknowledgement: DriverEffect): DriverEffect[];
  selectUser(): DriverEffect[];
}

function encodeNewUser(userId: string, person: ScalePerson, listedUsers: ListedUser[]): number[] {
  // The scale refuses initials that another user has.
  const preferred = getInitials(person);
  const candidates = [
    preferred,
    ...range(2, 10).map((digit) => `${preferred.slice(0, 2)}${digit}`),
  ];
  const initials =
    candidates.find((candidate) => listedUsers.every((user) => user.initials !== candidate)) ??
    preferred;
  const { year, month, day } = person.birth;
  return [
    ...encodeUserId(userId),
    ...encodeAscii(initials),
    year - 1900,
    month - 1,
    day,
    Math.round(person.heightCm),
    addMaleBit(MODERATE_ACTIVITY, person),
  ];
}

/** The steps before a weigh-in: unit, users, each user's history, unmatched weigh-ins, selection. */
export function createSetup(
  context: DriverContext,
  writeCommand: (...body: number[]) => DriverEffect,
): Setup {
  const { person, scaleUser, shouldCreateUser } = context;
  const newUserId = String(Number.parseInt(context.nonce.slice(-8), 16));
  const unitCode = UNIT_CODES[context.weightUnit];
  const joinRecord = createRecordJoiner();
  const listedUsers: ListedUser[] = [];
  let historyUserIndex = -1;
  let hasSelectedUser = false;

  const startWeighIn = (userId: string): DriverEffect =>
    writeCommand(OPCODES.weigh, ...encodeUserId(userId));

  function requestNextHistory(): DriverEffect[] {
    historyUserIndex += 1;
    const user = listedUsers[historyUserIndex];
    if (user) return [writeCommand(OPCODES.listHistory, ...encodeUserId(user.userId))];
    return [writeCommand(OPCODES.listUnknown), startTimer(UNKNOWN_LIST_TIMEOUT_MS)];
  }

  function selectUser(): DriverEffect[] {
    if (hasSelectedUser) return [];
    hasSelectedUser = true;
    if (scaleUser && !shouldCreateUser) {
      const isListed = listedUsers.some(({ userId }) => userId === scaleUser.userId);
      return [isListed ? startWeighIn(scaleUser.userId) : reportFailure('userErased', listedUsers)];
    }
    // Without a user the scale still sends a live weight.
    if (!person) return [];
    if (listedUsers.length > 0 && !shouldCreateUser)
      return [reportFailure('userNeeded', listedUsers)];
    return [writeCommand(OPCODES.createUser, ...encodeNewUser(newUserId, person, listedUsers))];
  }

  return {
    selectUser,
    handleReply(bytes) {
      switch (bytes[2]) {
        case OPCODES.status: {
          const unitChange = bytes[7] === unitCode ? [] : [writeCommand(OPCODES.setUnit, unitCode)];
          return [...unitChange, writeCommand(OPCODES.listUsers)];
        }
        case OPCODES.listUsers:
          return bytes[4] ? [] : requestNextHistory();
        case OPCODES.listHistory:
          return bytes[3] ? [] : requestNextHistory();
        case OPCODES.createUser:
          if (bytes[3] === CREATE_RESULTS.done)
            return [
              { type: 'userCreated', user: { userId: newUserId, isCreatedByApp: true } },
              startWeighIn(newUserId),
            ];
          return [
            reportFailure(
              bytes[3] === CREATE_RESULTS.full ? 'scaleFull' : 'handshakeRefused',
              listedUsers,
            ),
          ];
        default:
          return [];
      }
    },
    handleData(bytes, acknowledgement) {
      const [, opcode, , index = 0] = bytes;
      if (opcode === OPCODES.unknownRecord && bytes.length >= 13) {
        const next = isLastOfList(bytes) ? selectUser() : [startTimer(UNKNOWN_LIST_TIMEOUT_MS)];
        return [...reportStored(decodeRecord(bytes.subarray(5, 13))), acknowledgement, ...next];
      }
      if (opcode !== OPCODES.user && opcode !== OPCODES.historyPart) return [acknowledgement];

      if (opcode === OPCODES.user)
        listedUsers.push({
          userId: readUserId(bytes, 4),
          initials: decodeAscii(bytes.subarray(12, 15)).replace(/\W/g, ''),
        });
      const record =
        opcode === OPCODES.historyPart ? joinRecord(bytes, index % 2 === 1) : undefined;
      const stored = reportStored(
        record && { ...record, userId: listedUsers[historyUserIndex]?.userId },
      );
      return [...stored, acknowledgement, ...(isLastOfList(bytes) ? requestNextHistory() : [])];
    },
  };
}
