import { expect, test } from 'vitest';
import { toHex } from '../../../../../../test/support/device-frames';
import { connectDriver, effect, NOW_HEX } from '../../../../../../test/support/driver-conversation';

const USER_ID = '0000000000000065';
const USER_FRAME = `e734 0101 ${USER_ID} 414e4e 5a`;
const RECORD_PARTS = [`${NOW_HEX.unixBe} 0578 01c2 00fa 02`, '08 0190 00e9 05dc 0898 0101'];
const RECORD = {
  weightKg: 70,
  impedanceOhm: 450,
  userId: '101',
  metrics: { bodyFatPct: 25, waterPct: 52, skeletalMusclePct: 40, bmrKcal: 1500 },
};

const buildWrite = (hex) => effect.write('ffe1', hex);
const connectScale = (options) =>
  connectDriver('beurer-bf700', {
    characteristics: ['ffe1'],
    advertisement: { name: 'SANITAS SBF70' },
    ...options,
  });

test('hello, clock, unit, users, history, weigh-in and hang-up', () => {
  const scale = connectScale({
    weightUnit: 'lb',
    scaleUser: { userId: '101', isCreatedByApp: false },
  });
  expect(scale.handshake).toEqual([effect.subscribe('ffe1'), buildWrite('e601')]);
  expect(scale.notify('e6 00 20')).toEqual([
    buildWrite(`e9 ${NOW_HEX.unixBe}`),
    buildWrite('e74f 0000000000000000'),
  ]);
  expect(scale.notify('e7f04f 00 64 14 14 01 00000000')).toEqual([
    buildWrite('e74d 02'),
    buildWrite('e733'),
  ]);
  expect(scale.notify('e7f033 00 01 08')).toEqual([]);
  expect(scale.notify(USER_FRAME)).toEqual([
    buildWrite('e7f1 340101'),
    buildWrite(`e741 ${USER_ID}`),
  ]);
  expect(scale.notify('e7f041 02 00')).toEqual([]);
  expect(scale.notify(`e742 0201 ${RECORD_PARTS[0]}`)).toEqual([buildWrite('e7f1 420201')]);
  expect(scale.notify(`e742 0202 ${RECORD_PARTS[1]}`)).toMatchObject([
    effect.stored(RECORD),
    buildWrite('e7f1 420202'),
    buildWrite('e746'),
    effect.timer(),
  ]);
  expect(scale.notify(`e747 0101 00 ${NOW_HEX.unixBe} 01f4 0258`)).toMatchObject([
    effect.stored({ weightKg: 25, impedanceOhm: 600 }),
    buildWrite('e7f1 470101'),
    buildWrite(`e740 ${USER_ID}`),
  ]);
  expect(scale.notify('e758 01 0578')).toMatchObject([
    effect.reading({ stable: false, weightKg: 70 }),
    buildWrite('e7f1 580105'),
  ]);
  expect(scale.notify(`e759 0301 01 ${USER_ID}`)).toEqual([buildWrite('e7f1 590301')]);
  expect(scale.notify(`e759 0302 ${RECORD_PARTS[0]}`)).toEqual([buildWrite('e7f1 590302')]);
  expect(scale.notify(`e759 0303 ${RECORD_PARTS[1]}`)).toMatchObject([
    effect.reading(RECORD),
    buildWrite('e7f1 590303'),
  ]);
  expect(scale.close()).toEqual([buildWrite('ea02')]);
});

test.each([
  { name: 'Beurer BF700', hello: 'f601' },
  { name: 'Libra-W', hello: 'f601' },
  { name: 'BF700', hello: 'e601' },
])('$name is greeted with $hello', ({ name, hello }) => {
  expect(connectScale({ advertisement: { name } }).handshake[1]).toEqual(buildWrite(hello));
});

test('an empty scale gets a new user, who is then weighed', () => {
  const scale = connectScale({ nonce: '000000000000065' });
  scale.notify('e7f033 00 00 08');
  expect(scale.fireTimer()).toEqual([buildWrite(`e731 ${USER_ID} ${toHex('MAY')} 60 02 0e a5 03`)]);
  expect(scale.notify('e7f031 00')).toEqual([
    { type: 'userCreated', user: { userId: '101', isCreatedByApp: true } },
    buildWrite(`e740 ${USER_ID}`),
  ]);
});

test.each([
  { failure: 'userNeeded', scaleUser: undefined },
  { failure: 'userErased', scaleUser: { userId: '7', isCreatedByApp: true } },
])('$failure is reported with the listed users', ({ failure, scaleUser }) => {
  const scale = connectScale({ scaleUser });
  scale.notify(USER_FRAME);
  expect(scale.fireTimer()).toEqual([
    { ...effect.failure(failure), listedUsers: [{ userId: '101', initials: 'ANN' }] },
  ]);
});

test('a full scale is reported', () => {
  expect(connectScale().notify('e7f031 01')).toMatchObject([effect.failure('scaleFull')]);
});

test('composition without an impedance is dropped', () => {
  const scale = connectScale();
  scale.notify(`e759 0302 ${NOW_HEX.unixBe} 0578 0000 00fa 02`);
  expect(scale.notify(`e759 0303 ${RECORD_PARTS[1]}`)[0].reading.metrics).toEqual({});
});
