import { expect, test } from 'vitest';
import { toHex } from '../../../../../../test/support/device-frames';
import {
  connectDriver,
  effect,
  NOW_HEX,
  NOW_MS,
} from '../../../../../../test/support/driver-conversation';

const BEURER_CHARACTERISTICS = [
  '2a9f',
  '2a9d',
  '2a9c',
  '2a2b',
  '2a85',
  '2a8c',
  '2a8e',
  '2a99',
  '0001',
  '0002',
  '0004',
  '0006',
];
const LISTED_USER = '00 02 414e4e c607 01 01 aa 01 03';
const LINKED_USER = { userId: '2', consentCode: 1234, isCreatedByApp: false };

const connectBeurer = (options) =>
  connectDriver('sig-weight', {
    characteristics: BEURER_CHARACTERISTICS,
    advertisement: { name: 'BF720' },
    nonce: '0000000000010e1',
    ...options,
  });

function sendUserList(scale) {
  scale.notify(LISTED_USER, '0001');
  return scale.notify('01', '0001');
}

test('an empty Beurer: clock, new user, consent, profile and weigh-in', () => {
  const scale = connectBeurer();
  expect(scale.handshake).toMatchObject([
    effect.subscribe('2a9f'),
    effect.subscribe('2a9d'),
    effect.subscribe('2a9c'),
    effect.write('2a2b', `${NOW_HEX.dateTime} 05 00 00`),
    effect.subscribe('0001'),
    effect.write('0001', '00'),
    effect.timer(),
  ]);
  expect(scale.notify('02', '0001')).toEqual([effect.write('2a9f', '01 e110')]);
  expect(scale.notify('20 01 01 03')).toEqual([
    { type: 'userCreated', user: { userId: '3', consentCode: 4321, isCreatedByApp: true } },
    effect.write('2a9f', '02 03 e110'),
  ]);
  expect(scale.notify('20 02 01')).toEqual([
    effect.write('2a85', 'cc07 03 0e'),
    effect.write('2a8c', '01'),
    effect.write('2a8e', 'a500'),
    effect.write('0004', '03'),
    effect.write('0002', toHex('MAY')),
    effect.write('2a99', '01000000'),
    effect.write('0006', '00'),
  ]);
  expect(scale.notify(`06 b036 ${NOW_HEX.dateTime} 03`, '2a9d')).toMatchObject([
    effect.reading({ weightKg: 70, awaitsComposition: true }),
  ]);
  expect(scale.notify('0002 fa00 9411', '2a9c')).toMatchObject([
    effect.reading({
      weightKg: 70,
      impedanceOhm: 450,
      metrics: { bodyFatPct: 25 },
      awaitsComposition: false,
    }),
  ]);
});

test("a user of the maker's app consents, and its details are not overwritten", () => {
  const scale = connectBeurer({ scaleUser: LINKED_USER });
  expect(sendUserList(scale)).toEqual([effect.write('2a9f', '02 02 d204')]);
  expect(scale.notify('20 02 01')).toEqual([effect.write('0006', '00')]);
});

test('a scale that has users gets no new one unasked', () => {
  expect(sendUserList(connectBeurer())).toEqual([
    { ...effect.failure('userNeeded'), listedUsers: [{ userId: '2', initials: 'ANN' }] },
  ]);
});

test('a slot that is missing from the list was erased', () => {
  expect(connectBeurer({ scaleUser: LINKED_USER }).notify('02', '0001')).toMatchObject([
    effect.failure('userErased'),
  ]);
});

test('consent is given even if the user list never comes', () => {
  expect(connectBeurer({ scaleUser: LINKED_USER }).fireTimer()).toEqual([
    effect.write('2a9f', '02 02 d204'),
  ]);
});

test('an SBF72 is asked to display a code that the app lacks', () => {
  const scale = connectBeurer({
    advertisement: { name: 'SBF72' },
    scaleUser: { userId: '2', isCreatedByApp: false },
  });
  expect(sendUserList(scale)).toMatchObject([
    effect.write('0001', '12'),
    effect.failure('codeNeeded'),
  ]);
});

test('a pet takes no slot', () => {
  expect(connectBeurer({ person: undefined }).notify('02', '0001')).toMatchObject([
    effect.failure('personNeeded'),
  ]);
});

test('an A&D gets its clock before the subscription, and its weight is complete', () => {
  const scale = connectDriver('sig-weight', { characteristics: ['2a9d', '2a08'] });
  expect(scale.handshake).toEqual([
    effect.write('2a08', NOW_HEX.dateTime),
    effect.subscribe('2a9d'),
  ]);
  expect(scale.notify('00 b036')).toMatchObject([
    effect.reading({ weightKg: 70, awaitsComposition: false }),
  ]);
});

test("yesterday's weight is stored with the composition that follows it", () => {
  const scale = connectBeurer();
  expect(scale.notify('06 b036 eb070107071e2d 02', '2a9d')).toEqual([]);
  expect(scale.notify('0002 fa00 9411', '2a9c')).toMatchObject([
    effect.stored({
      weightKg: 70,
      userId: '2',
      impedanceOhm: 450,
      deviceTimeMs: NOW_MS - 86_400_000,
    }),
  ]);
});

test('a stored weight whose composition never comes is reported on close', () => {
  const scale = connectBeurer();
  scale.notify('06 b036 eb070107071e2d 02', '2a9d');
  expect(scale.close()).toMatchObject([effect.stored({ weightKg: 70 })]);
});

test('a placeholder composition keeps only the weight', () => {
  const scale = connectBeurer();
  scale.notify('00 b036', '2a9d');
  expect(scale.notify('0002 0000 9411', '2a9c')).toEqual([
    effect.reading({
      kind: 'scale',
      stable: true,
      weightKg: 70,
      metrics: {},
      awaitsComposition: false,
    }),
  ]);
});

test('a composition that is split over two indications is joined', () => {
  const scale = connectBeurer();
  scale.notify('00 b036', '2a9d');
  expect(scale.notify('1010 fa00 9001', '2a9c')).toMatchObject([
    effect.reading({ awaitsComposition: true }),
  ]);
  expect(scale.notify('0012 fa00 9411', '2a9c')).toMatchObject([
    effect.reading({
      impedanceOhm: 450,
      metrics: { skeletalMusclePct: 40 },
      awaitsComposition: false,
    }),
  ]);
});

test.each([
  { year: 1970, hex: '02 b036 b2070101000000' },
  { year: 2094, hex: '02 b036 2e080101000000' },
])('a reading stamped $year is live', ({ hex }) => {
  expect(connectBeurer().notify(hex, '2a9d')).toMatchObject([effect.reading({ weightKg: 70 })]);
});
