import type { Advertisement } from '../../advertisement';
import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { getManufacturerPayload, hasName } from '../../wire/advertised-data';
import {
  decodeAscii,
  divideOptional,
  hasBytesAt,
  readMacAddress,
  readU16le,
} from '../../wire/bytes';
import { endsWithXor } from '../../wire/checksums';
import {
  createScaleReading,
  reportFailure,
  reportLive,
  subscribeTo,
  writeTo,
  type LiveValues,
} from '../../wire/effects';
import { decryptMessage, encodeMessage } from './eufy-p2-cipher';

const COMPANY_ID = 0xff48;
const COMMAND = expandUuid('FFF1');
const READINGS = expandUuid('FFF2');
const HANDSHAKE = expandUuid('FFF4');
const TAGS = { challenge: 0xc0, scaleChallenge: 0xc1, response: 0xc2, verdict: 0xc3 };
const READING_HEADER = [0xcf, 0x0e, 0x00, 0xcf];
const CHALLENGE_LENGTH = 15;
const PIECE_PAUSE: DriverEffect = { type: 'pause', durationMs: 1000 };

function getAdvertisedFrame(
  advertisement: Advertisement,
  companyId?: number,
): Uint8Array | undefined {
  const bytes = getManufacturerPayload(advertisement, companyId);
  return bytes.length === 19 && bytes[6] === 0xcf ? bytes : undefined;
}

function readAddress(advertisement: Advertisement): string | undefined {
  return readMacAddress(getAdvertisedFrame(advertisement), 0, 'forward');
}

function decodeReading(bytes: Uint8Array): LiveValues | undefined {
  if (
    bytes.length !== 16 ||
    !hasBytesAt(bytes, 0, READING_HEADER) ||
    !endsWithXor(bytes.subarray(2))
  )
    return undefined;
  return {
    stable: bytes[12] === 0,
    weightKg: readU16le(bytes, 6) / 100,
    impedanceOhm: divideOptional(readU16le(bytes, 4), 10),
  };
}

function createSession({ advertisement, nonce }: DriverContext): DriverSession {
  const address = readAddress(advertisement) ?? advertisement.address;
  const challenge = nonce.slice(-CHALLENGE_LENGTH);
  let receivedBase64 = '';

  function sendMessage(tag: number, text: string): DriverEffect[] {
    if (!address) return [reportFailure('handshakeRefused')];
    return encodeMessage(address, tag, text).flatMap((frame) => [
      writeTo(COMMAND, frame),
      PIECE_PAUSE,
    ]);
  }

  function handleHandshake(bytes: Uint8Array): DriverEffect[] {
    if (bytes.length < 6 || !endsWithXor(bytes) || !address) return [];
    const [tag, , pieceIndex, totalLength, verdict] = bytes;
    if (tag === TAGS.verdict) return verdict === 0 ? [] : [reportFailure('handshakeRefused')];
    if (tag !== TAGS.scaleChallenge) return [];

    receivedBase64 = (pieceIndex === 0 ? '' : receivedBase64) + decodeAscii(bytes.subarray(4, -1));
    if (receivedBase64.length !== totalLength) return [];
    const scaleChallenge = decryptMessage(address, receivedBase64);
    if (scaleChallenge === null) return [reportFailure('handshakeRefused')];
    return sendMessage(TAGS.response, `${challenge}_${scaleChallenge}`);
  }

  return {
    onConnect: () => [
      subscribeTo(HANDSHAKE),
      subscribeTo(READINGS),
      ...sendMessage(TAGS.challenge, challenge),
    ],
    onNotification: (bytes, characteristic) =>
      characteristic === HANDSHAKE ? handleHandshake(bytes) : reportLive(decodeReading(bytes)),
  };
}

export const eufyP2Driver: Driver = {
  protocol: 'eufy-p2',
  kind: 'scale',
  brand: 'Eufy',
  models: 'P2, P2 Pro',
  capabilities: ['weight', 'impedance'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    hasName(advertisement, /^eufy T914[89]/i) ||
    getAdvertisedFrame(advertisement, COMPANY_ID) !== undefined,
  readAddress,
  createBroadcastDecoder: () => (advertisement) => {
    // The checksum at offset 18 is inferred from a single capture, so it rejects nothing.
    const bytes = getAdvertisedFrame(advertisement);
    return createScaleReading(
      bytes && { stable: bytes[15] === 0, weightKg: readU16le(bytes, 9) / 100 },
    );
  },
  createSession,
};
