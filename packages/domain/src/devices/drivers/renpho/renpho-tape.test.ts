import { expect, test } from 'vitest';
import { toHex } from '../../../../../../test/support/device-frames';
import { connectDriver, effect } from '../../../../../../test/support/driver-conversation';

const NOTIFY = '0783b03e-8535-b5a0-7140-a304d2495cb8';

test('one press gives one confirmed length, in centimetres whatever the display shows', () => {
  const tape = connectDriver('renpho-tape', { characteristics: [NOTIFY] });
  expect(tape.handshake).toEqual([effect.subscribe(NOTIFY)]);
  expect(tape.notify('00'.repeat(20))).toEqual([]);
  expect(tape.notify(toHex('*07850;00000;0001PI\n'))).toMatchObject([
    effect.reading({ stable: false, lengthCm: 78.5 }),
  ]);
  expect(tape.notify(toHex('*07850;00000;0001SI\n'))).toMatchObject([
    effect.reading({ stable: true, lengthCm: 78.5 }),
  ]);
  expect(tape.notify(toHex('*07850;00000;0001SI\n'))).toEqual([]);
});
