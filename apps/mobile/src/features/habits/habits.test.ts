import { describe, expect, test, vi } from 'vitest';
import { buildProfile } from '../../../../../test/support/entities';
import { buildHabit } from '../../../../../test/support/habit-entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { moveRecords } from '../records/commands';
import { checkHabits, undoChecks } from './checks/commands';
import { deleteHabit, moveHabitChecks, restoreHabit } from './commands';
import { loadHabitProgress, loadHabitsDone } from './load-habits';
import { saveReminderSettings } from './reminders/reminder-settings';
import { HAS_SCHEDULING_FAILED, scheduleReminders } from './reminders/schedule-reminders';

const TODAY = '2026-05-15';

/** A phone at 08:00 on `TODAY` with one habit. */
async function createHabitPhone(overrides) {
  let localTime = `${TODAY}T08:00`;
  const phone = await createTestPhone({
    clock: { now: () => Date.parse(localTime) },
  });
  const profileId = await phone.store.write((writer) => writer.create('profile', buildProfile()));
  const habitId = await phone.store.write((writer) =>
    writer.create('habit', buildHabit(profileId, overrides)),
  );
  return {
    ...phone,
    profileId,
    habitId,
    setLocalTime(time) {
      localTime = time;
    },
    checkHabit: (day) => checkHabits(phone, { habitIds: [habitId], day }),
    undoCheck: () => undoChecks(phone, { habitIds: [habitId], day: TODAY, checkedOn: TODAY }),
    loadCount: async () =>
      (await loadHabitProgress(phone.store, { ids: [habitId] }, { from: TODAY, to: TODAY }))[0]
        .count,
  };
}

describe('checks', () => {
  test('of two simultaneous checks, the second is refused', async () => {
    const phone = await createHabitPhone({ initialCount: 3 });
    const results = await Promise.all([phone.checkHabit(), phone.checkHabit()]);
    expect(results.map(({ status }) => status)).toEqual(['checked', 'alreadyDone']);
    expect(await phone.loadCount()).toBe(4);
  });

  test('a repeated undo leaves the count at 0', async () => {
    const phone = await createHabitPhone();
    await phone.checkHabit();
    await phone.undoCheck();
    await phone.undoCheck();
    expect(await phone.loadCount()).toBe(0);
  });

  test('an undone day can be checked again', async () => {
    const phone = await createHabitPhone();
    await phone.checkHabit();
    await phone.undoCheck();
    await phone.checkHabit();
    expect(await phone.loadCount()).toBe(1);
  });

  test('undo is refused after midnight', async () => {
    const phone = await createHabitPhone();
    await phone.checkHabit();
    phone.setLocalTime('2026-05-16T00:00');
    expect(await phone.undoCheck()).toBe('expired');
    expect(await phone.loadCount()).toBe(1);
  });

  test.each([
    ['2026-05-08', 'checked'],
    ['2026-05-07', 'outOfRange'],
    ['2026-05-16', 'outOfRange'],
  ])('on 15 May, a check for %s is %s', async (day, status) => {
    const phone = await createHabitPhone();
    expect(await phone.checkHabit(day)).toMatchObject({ status });
  });

  test('only the 66th check forms the habit', async () => {
    const phone = await createHabitPhone({ initialCount: 65 });
    expect((await phone.checkHabit('2026-05-14')).newlyFormedHabits).toHaveLength(1);
    expect((await phone.checkHabit()).newlyFormedHabits).toHaveLength(0);
  });

  test('deleting a habit deletes its checks', async () => {
    const phone = await createHabitPhone();
    await phone.checkHabit();
    await deleteHabit(phone, phone.habitId);
    expect(await phone.store.list('habitCheck')).toEqual([]);
  });

  test('restoring a deleted habit restores its count', async () => {
    const phone = await createHabitPhone({ initialCount: 3 });
    await phone.checkHabit();
    await restoreHabit(phone, await deleteHabit(phone, phone.habitId));
    expect(await phone.loadCount()).toBe(4);
  });

  test('the checks of a moved habit survive the deletion of its former profile', async () => {
    const phone = await createHabitPhone();
    await phone.checkHabit();
    const samId = await phone.store.write((writer) =>
      writer.create('profile', buildProfile({ name: 'Sam' })),
    );
    await moveRecords(phone, {
      kind: 'habit',
      recordIds: [phone.habitId],
      profileId: samId,
      onMoved: moveHabitChecks,
    });
    await phone.store.write((writer) => writer.delete('profile', [phone.profileId]));
    expect(await loadHabitsDone(phone.store, samId, { from: TODAY, to: TODAY })).toMatchObject([
      { day: TODAY, habits: [{ id: phone.habitId }] },
    ]);
  });
});

describe('reminders', () => {
  test('a reminder names the person and the habit', async () => {
    const phone = await createHabitPhone();
    await scheduleReminders(phone);
    expect(phone.reminders.scheduled).toMatchObject([
      { title: 'Reminder for Maya', body: 'Morning water', doneLabel: 'Done' },
    ]);
  });

  test.each([
    ['denying the permission', (phone) => Object.assign(phone.reminders, { permission: 'denied' })],
    ['switching reminders off', (phone) => saveReminderSettings(phone, { isEnabled: false })],
    [
      'muting the profile',
      (phone) => saveReminderSettings(phone, { mutedProfileIds: [phone.profileId] }),
    ],
  ])('%s cancels the reminder', async (_description, changePhone) => {
    const phone = await createHabitPhone();
    await scheduleReminders(phone);
    await changePhone(phone);
    await scheduleReminders(phone);
    expect(phone.reminders.scheduled).toEqual([]);
  });

  test('clearing local data, as sign-out and account deletion do, cancels the reminder', async () => {
    const phone = await createHabitPhone();
    await scheduleReminders(phone);
    await phone.session.clearLocalData();
    expect(phone.reminders.scheduled).toEqual([]);
  });

  test('a scheduling failure is flagged until a retry succeeds', async () => {
    const phone = await createHabitPhone();
    vi.spyOn(phone.reminders, 'replaceAll').mockRejectedValueOnce(new Error('Request refused'));
    await expect(scheduleReminders(phone)).rejects.toThrow('Request refused');
    expect(await phone.store.getPreference(HAS_SCHEDULING_FAILED)).toBe(true);
    await scheduleReminders(phone);
    expect(await phone.store.getPreference(HAS_SCHEDULING_FAILED)).toBe(false);
  });
});
