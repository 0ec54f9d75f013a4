import { hexToBytes } from '@noble/hashes/utils.js';
import { expandUuid } from '../../bluetooth-uuid';
import type { DriverContext, DriverEffect, DriverSession } from '../../driver';
import { encodeDateTime } from '../../wire/clock';
import { reportStored, subscribeTo, writeTo } from '../../wire/effects';
import type { XiaomiFrame } from './xiaomi-frames';

const CURRENT_TIME = expandUuid('2A2B');
const HISTORY = '00002a2f-0000-3512-2118-0009af100700';
const OPCODES = { count: 0x01, send: 0x02, end: 0x03, markRead: 0x04 };
const ENABLE_HISTORY = [0x01, 0x96, 0x8a, 0xbd, 0x62];

interface HistoryFormat {
  recordLength: number;
  decodeRecord: (bytes: Uint8Array) => XiaomiFrame | undefined;
  setupWrites?: DriverEffect[];
}

/** Live weight is advertised, so a connection only sets the clock and unit, and fetches history. */
export function createHistorySession(
  { nowMs, deviceId }: DriverContext,
  { recordLength, decodeRecord, setupWrites = [] }: HistoryFormat,
): DriverSession {
  // The scale remembers, for each reader id, which records that reader has seen.
  const readerId = [0xff, 0xff, ...hexToBytes(deviceId.slice(-4))];
  let hasRequestedRecords = false;

  return {
    onConnect: () => [
      writeTo(CURRENT_TIME, [...encodeDateTime(nowMs), 0x03, 0, 0]),
      ...setupWrites,
      subscribeTo(HISTORY),
      writeTo(HISTORY, ENABLE_HISTORY),
      writeTo(HISTORY, [OPCODES.count, ...readerId]),
    ],
    onNotification(bytes) {
      if (bytes.length === recordLength || bytes.length === 2 * recordLength) {
        const records = [bytes.subarray(0, recordLength), bytes.subarray(recordLength)];
        return records
          .map(decodeRecord)
          .filter((record) => record?.stable)
          .flatMap(reportStored);
      }
      if (bytes.length === 1 && bytes[0] === OPCODES.end)
        return [writeTo(HISTORY, [OPCODES.end]), writeTo(HISTORY, [OPCODES.markRead, ...readerId])];
      if (bytes[0] !== OPCODES.count || hasRequestedRecords) return [];
      hasRequestedRecords = true;
      return [writeTo(HISTORY, [OPCODES.send])];
    },
  };
}
