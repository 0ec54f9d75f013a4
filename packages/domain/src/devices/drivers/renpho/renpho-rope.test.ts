import { expect, test } from 'vitest';
import { toHex } from '../../../../../../test/support/device-frames';
import { connectDriver, effect } from '../../../../../../test/support/driver-conversation';

const COMMAND = '00005302-0000-0041-4c50-574953450000';
const NOTIFY = '00005303-0000-0041-4c50-574953450000';

const connectRope = (options) =>
  connectDriver('renpho-rope', { characteristics: [NOTIFY, COMMAND], ...options });

test.each([
  { ropeGoal: { mode: 'free' }, command: '02 0005 80 00000000 59c0' },
  { ropeGoal: { mode: 'countdown', target: 1337 }, command: '02 0005 81 00000539 db3e' },
  { ropeGoal: { mode: 'timer', target: 60 }, command: '02 0005 82 0000003c 88b9' },
])('a $ropeGoal.mode workout sets the clock, starts and stops', ({ ropeGoal, command }) => {
  const rope = connectRope({ ropeGoal, nowMs: new Date(2022, 11, 10, 0, 18, 48).getTime() });
  expect(rope.handshake).toEqual([
    effect.write(COMMAND, '01 0006 30 12 00 0a 0c 16 5f78'),
    effect.write(COMMAND, command),
    effect.subscribe(NOTIFY),
  ]);
  expect(rope.close()).toEqual([effect.write(COMMAND, '02 0005 01 00000000 47fc')]);
});

test.each([
  { motion: 'climbs', counters: [10, 12, 17], jumps: 7 },
  { motion: 'falls', counters: [50, 47, 41], jumps: 9 },
  { motion: 'wraps at 250', counters: [246, 249, 2], jumps: 6 },
  { motion: 'wraps at 256', counters: [249, 254, 2], jumps: 9 },
  { motion: 'wraps downwards', counters: [2, 254], jumps: 4 },
])('a counter that $motion gives $jumps jumps', ({ counters, jumps }) => {
  const rope = connectRope();
  const effects = counters.flatMap((counter) =>
    rope.notify(`ad ${'00'.repeat(13)} ${toHex([counter])} ${'00'.repeat(5)}`),
  );
  expect(effects.at(-1)).toMatchObject(effect.reading({ jumps }));
});
