import { expect, test, vi } from 'vitest';
import {
  advanceTime,
  createBluetoothPhone,
  playDevice,
} from '../../../../../../test/support/bluetooth-phone';
import { openDeviceSession } from './device-session';

const ROPE = {
  advertisement: { name: 'R-Q008' },
  characteristics: ['00005303-0000-0041-4c50-574953450000', '00005302-0000-0041-4c50-574953450000'],
};

const encodeCounter = (hex) => `ad ${'00'.repeat(13)} ${hex} ${'00'.repeat(5)}`;

async function startWorkout(ropeGoal) {
  const phone = await createBluetoothPhone();
  const rope = phone.addPeripheral(ROPE);
  const events = [];
  const closeSession = openDeviceSession(
    phone,
    { kind: 'rope', ropeGoal },
    {
      onConnect: vi.fn(),
      onReading: ({ jumps }) => void events.push(jumps),
      onFailure: (failure) => events.push(failure),
    },
  );
  await playDevice(rope, [encodeCounter('00')]);
  return { rope, events, closeSession };
}

test('a rope receives its goal, and the stop command when the session closes', async () => {
  const { rope, closeSession } = await startWorkout({ mode: 'timer', target: 60 });
  closeSession();
  await advanceTime();
  expect(rope.writes.slice(1)).toEqual(['020005820000003c88b9', '020005010000000047fc']);
});

test('a count sent just before a disconnect is delivered before the failure', async () => {
  const { rope, events } = await startWorkout({ mode: 'free' });
  rope.notify(encodeCounter('09'));
  rope.disconnect();
  await advanceTime();
  expect(events).toEqual([0, 9, 'disconnected']);
});
