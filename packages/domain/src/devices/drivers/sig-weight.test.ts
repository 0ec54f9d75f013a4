import { expect, test } from 'vitest';
import { expandUuid } from '../bluetooth-uuid';
import { sigWeightDriver } from './sig-weight';

const [WEIGHT, COMPOSITION, CURRENT_TIME] = ['2A9D', '2A9C', '2A2B'].map(expandUuid);

const createSession = () =>
  sigWeightDriver.createSession({
    nowMs: new Date(2027, 0, 8, 7, 0, 0).getTime(),
    characteristics: [WEIGHT, COMPOSITION, CURRENT_TIME],
  });
const sendFrame = (session, uuid, hex) =>
  session.onNotification(uuid, Buffer.from(hex, 'hex'))[0]?.reading;

test('the handshake subscribes and then sets the clock', () => {
  expect(createSession().onConnect()).toEqual([
    { type: 'subscribe', characteristic: WEIGHT },
    { type: 'subscribe', characteristic: COMPOSITION },
    {
      type: 'write',
      characteristic: CURRENT_TIME,
      bytes: Uint8Array.of(0xeb, 7, 1, 8, 7, 0, 0, 5, 0, 0),
    },
  ]);
});

test('a composition frame joins the preceding weight', () => {
  const session = createSession();
  sendFrame(session, WEIGHT, '00b036');
  expect(sendFrame(session, COMPOSITION, '0002fa008813')).toMatchObject({
    weightKg: 70,
    impedanceOhm: 500,
    metrics: { bodyFatPct: 25 },
  });
});

test('a reading stored yesterday is not live', () => {
  expect(sendFrame(createSession(), WEIGHT, '02b036eb070107070000')).toBeUndefined();
});

test.each([
  { year: 1970, hex: '02b036b2070101000000' },
  { year: 2094, hex: '02b0362e080101000000' },
])('a reading stamped $year is live', ({ hex }) => {
  expect(sendFrame(createSession(), WEIGHT, hex).weightKg).toBe(70);
});
