import type { Driver, DriverSession } from '../../driver';
import { hasName } from '../../wire/advertised-data';
import { decodeAscii } from '../../wire/bytes';
import { subscribeTo } from '../../wire/effects';
import { isRenphoProduct, readRenphoAddress } from './renpho-advertisement';

const NOTIFY = '0783b03e-8535-b5a0-7140-a304d2495cb8';
// Hundredths of a centimetre whatever the display shows, then P for moving or S for confirmed.
const FRAME_PATTERN = /^\*(\d{5});\d{5};\d{4}([PS])[MI]\n?$/;

function createSession(): DriverSession {
  let isButtonHeld = false;
  return {
    onConnect: () => [subscribeTo(NOTIFY)],
    onNotification(bytes) {
      const [, digits, state] = FRAME_PATTERN.exec(decodeAscii(bytes)) ?? [];
      if (!digits) return [];
      const stable = state === 'S';
      // One press gives several confirmed frames.
      const isRepeat = stable && isButtonHeld;
      isButtonHeld = stable;
      const lengthCm = Number(digits) / 100;
      if (isRepeat || lengthCm === 0) return [];
      return [{ type: 'reading', reading: { kind: 'tape', stable, lengthCm } }];
    },
  };
}

export const renphoTapeDriver: Driver = {
  protocol: 'renpho-tape',
  kind: 'tape',
  brand: 'Renpho',
  models: 'RF-BMF01, R-Y001',
  capabilities: ['length'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    hasName(advertisement, /^ES[-_]Tape/i) || isRenphoProduct(advertisement, 'tape'),
  readAddress: readRenphoAddress,
  createSession,
};
