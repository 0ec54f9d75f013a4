import { expect, test } from 'vitest';
import { connectDriver, effect, NOW_MS } from '../../../../../../test/support/driver-conversation';

const NOW_SINCE_2010 = 'f59b0320';
const YESTERDAY_SINCE_2010 = '754a0220';

const connectScale = (name) =>
  connectDriver('medisana-bs44x', {
    characteristics: ['8a21', '8a22', '8a81', '8a82'],
    advertisement: { name },
  });
const encodeWeight = (time, weight) => `1d ${weight} 00fe ${time} 00000000 01 0000000000`;
const encodeComposition = (time, fat) => `6f ${time} 01 9808 ${fat} 08f2 90f1 1cf0 000000`;

test('clock, then history and a live result paired by time and slot', () => {
  const scale = connectScale('013198');
  expect(scale.handshake).toEqual([
    effect.subscribe('8a22'),
    effect.subscribe('8a21'),
    effect.subscribe('8a82'),
    effect.write('8a81', `02 ${NOW_SINCE_2010}`),
  ]);
  expect(scale.notify(encodeComposition(YESTERDAY_SINCE_2010, 'f0f0'), '8a22')).toEqual([]);
  expect(scale.notify(encodeWeight(NOW_SINCE_2010, '581b'))).toMatchObject([
    effect.reading({ weightKg: 70, awaitsComposition: true }),
  ]);
  expect(scale.notify(encodeWeight(YESTERDAY_SINCE_2010, '8a1b'))).toMatchObject([
    effect.stored({
      weightKg: 70.5,
      userId: '1',
      deviceTimeMs: NOW_MS - 86_400_000,
      metrics: { bodyFatPct: 24 },
    }),
  ]);
  expect(scale.notify(encodeComposition(NOW_SINCE_2010, 'faf0'), '8a22')).toMatchObject([
    effect.reading({
      weightKg: 70,
      awaitsComposition: false,
      metrics: { bodyFatPct: 25, waterPct: 52, skeletalMusclePct: 40, boneKg: 2.8 },
    }),
  ]);
});

test('a BS430 gets plain Unix time', () => {
  expect(connectScale('0203B1').handshake.at(-1)).toEqual(effect.write('8a81', '02 f5d6406b'));
});
