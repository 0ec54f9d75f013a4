import { expect, test } from 'vitest';
import { connectDriver, effect, NOW_HEX } from '../../../../../../test/support/driver-conversation';

const [RESULTS, COMMAND, STATUS] = [1, 2, 4].map(
  (index) => `352e300${index}-28e9-40b8-a361-6db4cca4147c`,
);

const connectScale = (options) =>
  connectDriver('soehnle', {
    characteristics: ['2a9f', '2a2b', '2a80', '2a8c', '2a8e', RESULTS, COMMAND, STATUS],
    ...options,
  });

test('first contact: clock, new user, profile, history and weigh-in, with no factory reset', () => {
  const scale = connectScale();
  expect(scale.handshake).toEqual([
    effect.write('2a2b', `${NOW_HEX.dateTime} 05 00 00`),
    effect.subscribe('2a9f'),
    effect.write('2a9f', '01 0000'),
  ]);
  expect(scale.notify('20 01 01 02')).toMatchObject([
    { type: 'userCreated', user: { userId: '2' } },
    effect.write('2a9f', '02 02 0000'),
  ]);
  expect(scale.notify('20 02 01')).toEqual([
    effect.write('2a80', '1e'),
    effect.write('2a8c', '01'),
    effect.write('2a8e', 'a500'),
    effect.subscribe(RESULTS),
    effect.subscribe(STATUS),
    effect.write(COMMAND, '09 02'),
  ]);
  expect(scale.notify('09 02 07eb 01 07 07 1e 2d 02c1 0200 0000', RESULTS)).toMatchObject([
    effect.stored({ weightKg: 70.5, userId: '2', impedanceOhm: undefined }),
  ]);
  expect(scale.notify('09 02 07eb 01 08 07 1e 32 02bc 0200 01c2', RESULTS)).toMatchObject([
    effect.reading({ weightKg: 70, impedanceOhm: 450 }),
  ]);
});

test('a known user is selected, not created', () => {
  const { handshake } = connectScale({ scaleUser: { userId: '4', isCreatedByApp: false } });
  expect(handshake.at(-1)).toEqual(effect.write('2a9f', '02 04 0000'));
});

test('a Shape 50 is also heard on the standard characteristic', () => {
  const scale = connectScale({
    advertisement: { name: 'Shape50' },
    characteristics: ['2a9c'],
    person: undefined,
  });
  expect(scale.handshake).toEqual([effect.subscribe('2a9c')]);
  expect(scale.notify('0004 0000 bc02')).toMatchObject([effect.reading({ weightKg: 70 })]);
});
