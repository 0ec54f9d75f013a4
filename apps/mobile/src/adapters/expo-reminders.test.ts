import { afterEach, expect, test, vi } from 'vitest';
import { createFakeExpoNotifications } from '../../../../test/support/fake-expo-notifications';
import { createReminders } from './expo-reminders';

const DAILY = { repeat: 'daily', time: '15:00' };
const ONCE = { repeat: 'once', time: '15:00', day: '2026-05-22' };

afterEach(() => vi.unstubAllEnvs());

const buildRequest = (id, schedule = DAILY) => ({
  id,
  schedule,
  title: 'Reminder for Maya',
  body: 'Walk',
  doneLabel: 'Done',
  habitIds: ['walk'],
});

function createAdapter(platform, options) {
  const { library, pending } = createFakeExpoNotifications(options);
  const reminders = createReminders(library, { platform, channelName: 'Habit reminders' });
  async function scheduleTrigger(schedule) {
    await reminders.replaceAll([buildRequest('first', schedule)]);
    return pending.get('first').trigger;
  }
  return { reminders, pending, scheduleTrigger };
}

test('a daily 15:00 reminder is scheduled by wall time, without an instant or zone', async () => {
  expect(await createAdapter('android').scheduleTrigger(DAILY)).toEqual({
    type: 'daily',
    channelId: 'habit-reminders',
    hour: 15,
    minute: 0,
  });
});

test('a single 15:00 reminder on iOS is scheduled by wall time', async () => {
  expect(await createAdapter('ios').scheduleTrigger(ONCE)).toEqual({
    type: 'calendar',
    repeats: false,
    year: 2026,
    month: 5,
    day: 22,
    hour: 15,
    minute: 0,
  });
});

test('a single 15:00 reminder on Android moves to 15:00 in a new time zone', async () => {
  const { scheduleTrigger } = createAdapter('android');
  vi.stubEnv('TZ', 'America/New_York');
  await scheduleTrigger(ONCE);
  vi.stubEnv('TZ', 'Europe/London');
  expect(await scheduleTrigger(ONCE)).toMatchObject({
    date: Date.parse('2026-05-22T15:00:00+01:00'),
  });
});

test.each([
  [1, 2],
  [6, 7],
  [7, 1],
])('ISO weekday %i is the library weekday %i', async (isoWeekday, weekday) => {
  const schedule = { repeat: 'weekly', time: '15:00', isoWeekday };
  expect(await createAdapter('ios').scheduleTrigger(schedule)).toMatchObject({
    type: 'weekly',
    weekday,
  });
});

test('a request that leaves the plan is cancelled', async () => {
  const { reminders, pending } = createAdapter('ios');
  await reminders.replaceAll([buildRequest('first'), buildRequest('second')]);
  await reminders.replaceAll([buildRequest('second')]);
  expect([...pending.keys()]).toEqual(['second']);
});

test('clear also cancels the requests of a replaceAll in progress', async () => {
  const { reminders, pending } = createAdapter('ios');
  await Promise.all([reminders.replaceAll([buildRequest('first')]), reminders.clear()]);
  expect(pending.size).toBe(0);
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (permission, expected) => {
  expect(await createAdapter('android', { permission }).reminders.getPermission()).toBe(expected);
});

test('a blocked Android channel is a denied permission', async () => {
  const { reminders } = createAdapter('android', {
    permission: { status: 'granted', canAskAgain: true },
    isChannelBlocked: true,
  });
  expect(await reminders.getPermission()).toBe('denied');
});

test.each([
  ['ios', 1_778_871_600],
  ['android', 1_778_871_600_000],
])('the response that launched the app on %s is reported once', (platform, date) => {
  const data = { schedule: DAILY, habitIds: ['walk'] };
  const notification = { date, request: { identifier: 'first', content: { data } } };
  const { reminders } = createAdapter(platform, {
    launchResponse: { actionIdentifier: 'done', notification },
  });
  const listener = vi.fn();
  reminders.subscribe(listener);
  reminders.subscribe(listener);
  expect(listener).toHaveBeenCalledExactlyOnceWith({
    ...data,
    action: 'done',
    deliveredAtMs: 1_778_871_600_000,
  });
});
