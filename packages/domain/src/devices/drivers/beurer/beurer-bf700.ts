import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { hasName } from '../../wire/advertised-data';
import { createZeros, encodeU32be, readU16be } from '../../wire/bytes';
import { toUnixSeconds } from '../../wire/clock';
import { reportLive, subscribeTo, writeTo } from '../../wire/effects';
import { createRecordJoiner, OPCODES, readUserId, WEIGHT_DIVISOR } from './beurer-bf700-frames';
import { createSetup } from './beurer-bf700-setup';

const CHANNEL = expandUuid('FFE1');
const F7_MODELS = {
  namePattern: /BEURER BF[78]00|BF-[78]00|Libra-[BW]/i,
  hello: 0xf6,
  start: 0xf7,
  clock: 0xf9,
  hangUp: 0xfa,
};
const E7_MODELS = {
  namePattern: /BEURER BF710|\bBF700\b|SANITAS SBF70|SBF75|AICDSCALE1/i,
  hello: 0xe6,
  start: 0xe7,
  clock: 0xe9,
  hangUp: 0xea,
};
// In this order, because "BEURER BF700" contains the other family's "BF700".
const MODEL_FAMILIES = [F7_MODELS, E7_MODELS];

function createSession(context: DriverContext): DriverSession {
  const family = hasName(context.advertisement, F7_MODELS.namePattern) ? F7_MODELS : E7_MODELS;
  const writeCommand = (...body: number[]): DriverEffect =>
    writeTo(CHANNEL, [family.start, ...body]);
  const setup = createSetup(context, writeCommand);
  const joinRecord = createRecordJoiner();
  let resultUserId: string | undefined;

  function handleResultPart(bytes: Uint8Array): DriverEffect[] {
    if (bytes[3] === 1) resultUserId = readUserId(bytes, 5);
    const record = joinRecord(bytes, bytes[3] === 2);
    return reportLive(record && { ...record, userId: resultUserId, stable: true });
  }

  return {
    onConnect: () => [subscribeTo(CHANNEL), writeTo(CHANNEL, [family.hello, 0x01])],
    onNotification(bytes) {
      if (bytes[0] === family.hello)
        return [
          writeTo(CHANNEL, [family.clock, ...encodeU32be(toUnixSeconds(context.nowMs))]),
          writeCommand(OPCODES.status, ...createZeros(8)),
        ];
      if (bytes.length < 4 || !MODEL_FAMILIES.some(({ start }) => bytes[0] === start)) return [];

      // The scale stops sending unless each data frame is acknowledged.
      const acknowledgement = writeCommand(OPCODES.acknowledgement, ...bytes.subarray(1, 4));
      switch (bytes[1]) {
        case OPCODES.reply:
          return setup.handleReply(bytes);
        case OPCODES.live:
          if (bytes.length < 5) return [];
          return [
            ...reportLive({
              stable: bytes[2] === 0,
              weightKg: readU16be(bytes, 3) / WEIGHT_DIVISOR,
              awaitsComposition: true,
            }),
            acknowledgement,
          ];
        case OPCODES.resultPart:
          return [...handleResultPart(bytes), acknowledgement];
        default:
          return setup.handleData(bytes, acknowledgement);
      }
    },
    onTimer: () => setup.selectUser(),
    onClose: () => [writeTo(CHANNEL, [family.hangUp, 0x02])],
  };
}

export const beurerBf700Driver: Driver = {
  protocol: 'beurer-bf700',
  kind: 'scale',
  brand: 'Beurer, Sanitas, SilverCrest, Runtastic',
  models: 'Beurer BF700, BF710, BF800; SBF70, SBF75; Runtastic Libra',
  capabilities: ['weight', 'impedance', 'composition', 'history', 'userSlots'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    MODEL_FAMILIES.some(({ namePattern }) => hasName(advertisement, namePattern)),
  createSession,
};
