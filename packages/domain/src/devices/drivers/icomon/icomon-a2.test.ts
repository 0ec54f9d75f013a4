import { expect, test } from 'vitest';
import { appendSum, toHex } from '../../../../../../test/support/device-frames';
import {
  connectDriver,
  effect,
  NOW_HEX,
  NOW_MS,
} from '../../../../../../test/support/driver-conversation';

function encodeFrame(sequenceNumber, message) {
  const hex = message.replaceAll(' ', '');
  return (
    toHex([sequenceNumber, hex.length / 2, 0]) + appendSum(hex.padEnd(32, '0'), { mask: 0x1f })
  );
}

const buildWrite = (message, sequenceNumber) =>
  effect.write('ffb1', encodeFrame(sequenceNumber, message));
const connectScale = (name) =>
  connectDriver('icomon-a2', {
    characteristics: ['ffb3', 'ffb2', 'ffb1'],
    advertisement: { name },
  });

const CLOCK = `${NOW_HEX.unixBe} 812c`;
const BODY = 'a5 1914 1e';

test('a Runstar R6: hello, history, live weight and result', () => {
  const scale = connectScale('Runstar R6');
  expect(scale.handshake).toEqual([effect.subscribe('ffb2'), effect.subscribe('ffb3')]);
  expect(scale.notify(encodeFrame(0, 'a1'))).toEqual([
    effect.write('ffb1', `00 03 00 b0 ${'00'.repeat(15)} 10`),
  ]);
  expect(scale.notify(encodeFrame(5, `a4 ${NOW_HEX.unixBe} 00 011364`))).toMatchObject([
    effect.stored({ weightKg: 70.5, deviceTimeMs: NOW_MS }),
    buildWrite('b0 05 00', 1),
  ]);
  expect(scale.notify(encodeFrame(6, 'a2 03 00 fd1170'), 'ffb2')).toMatchObject([
    effect.reading({ stable: false, weightKg: 70 }),
  ]);
  expect(scale.notify(encodeFrame(7, 'a3 00 011170 48 01c2'))).toMatchObject([
    effect.reading({ stable: true, weightKg: 70, impedanceOhm: 450 }),
    buildWrite('b0 07 00', 2),
  ]);
});

test("a Robi gets its maker's handshake", () => {
  const profile = `b1 ${CLOCK} 01 ${BODY} 0f1b5814`;
  const user = `b2 01 ${BODY}`;
  const messages = [
    'b00000',
    profile,
    profile,
    user,
    'bd09',
    profile,
    profile,
    user,
    profile,
    'b00100',
    'b00200',
  ];
  expect(connectScale('Robi S9').handshake.slice(2)).toEqual(messages.map(buildWrite));
});

test('a Relaxmedic gets one profile frame and gives only a weight', () => {
  const scale = connectScale('Relaxmedic');
  expect(scale.handshake.slice(2)).toEqual([buildWrite(`ba ${CLOCK} 00000000 ${BODY} 2f`, 0)]);
  expect(scale.notify(encodeFrame(1, 'a3 00 011170 48 01c2'))[0]).toMatchObject(
    effect.reading({ weightKg: 70, impedanceOhm: undefined }),
  );
});
