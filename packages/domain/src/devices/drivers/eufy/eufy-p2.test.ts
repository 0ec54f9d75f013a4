import { createCipheriv, createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { appendXor, toHex } from '../../../../../../test/support/device-frames';
import { DEVICE_SAMPLES } from '../../../../../../test/support/device-samples';
import { connectDriver, effect } from '../../../../../../test/support/driver-conversation';

const KEY = createHash('md5').update('02A1B2C3D4E5').digest();

function encodePieces(tag, text, key = KEY) {
  const cipher = createCipheriv('aes-128-cbc', key, Buffer.alloc(16, 0x30));
  const base64 = Buffer.concat([cipher.update(text), cipher.final()]).toString('base64');
  const pieces = base64.match(/.{1,15}/g);
  return pieces.map((piece, index) =>
    appendXor(toHex([tag, pieces.length, index, base64.length]) + toHex(piece)),
  );
}

const buildWrites = (tag, text) =>
  encodePieces(tag, text).flatMap((hex) => [
    effect.write('fff1', hex),
    { type: 'pause', durationMs: 1000 },
  ]);
const connectScale = () =>
  connectDriver('eufy-p2', {
    characteristics: ['fff4', 'fff2', 'fff1'],
    advertisement: DEVICE_SAMPLES['eufy-p2'].advertisement,
  });

test('encrypted challenge, response and weigh-in', () => {
  const scale = connectScale();
  expect(scale.handshake).toEqual([
    effect.subscribe('fff4'),
    effect.subscribe('fff2'),
    ...buildWrites(0xc0, '0123456789abcde'),
  ]);
  expect(encodePieces(0xc1, 'fromTheScale123').flatMap((hex) => scale.notify(hex))).toEqual(
    buildWrites(0xc2, '0123456789abcde_fromTheScale123'),
  );
  expect(scale.notify('c3 01 00 01 00 c3')).toEqual([]);
  expect(
    scale.notify(`cf0e ${appendXor('00cf 9411 581b 000000 00 00 0000')}`, 'fff2'),
  ).toMatchObject([effect.reading({ stable: true, weightKg: 70, impedanceOhm: 450 })]);
});

test('a refusal is reported', () => {
  expect(connectScale().notify(appendXor('c3 01 00 01 01'))).toMatchObject([
    effect.failure('handshakeRefused'),
  ]);
});

test('a challenge under another key is reported', () => {
  const scale = connectScale();
  expect(
    encodePieces(0xc1, 'fromTheScale123', Buffer.alloc(16)).flatMap((hex) => scale.notify(hex)),
  ).toMatchObject([effect.failure('handshakeRefused')]);
});
