import { planReminders, type PlannedReminder, type ReminderPlan } from '@bht/domain/habits';
import { createTimestamp, getDay } from '@bht/domain/time';
import { uniqBy } from 'es-toolkit/array';
import type { Services, StoreReader, Topic } from '../../../data';
import { definePreference } from '../../../data/store/preferences';
import type { ReminderRequest } from '../../../ports/reminders';
import { formatTitles, formatTitlesByPerson } from '../format-habits';
import { loadHabitDays } from '../load-habits';
import { t } from '../strings';
import { isProfileAudible, REMINDER_SETTINGS } from './reminder-settings';

/** Everything that `loadReminderPlan` reads. */
export const REMINDER_TOPICS: Topic[] = ['profile', 'habit', 'habitCheck', REMINDER_SETTINGS.key];

export const HAS_SCHEDULING_FAILED = definePreference('hasReminderSchedulingFailed', false);

export async function loadReminderPlan(store: StoreReader, nowMs: number): Promise<ReminderPlan> {
  const now = createTimestamp(nowMs);
  const today = getDay(now);
  const settings = await store.getPreference(REMINDER_SETTINGS);
  const habitDays = await loadHabitDays(store, {}, { from: today, to: today });
  // Read last, so that a sign-out during the earlier reads yields an empty plan.
  const profiles = await store.list('profile');
  return planReminders({
    now,
    habits: habitDays.map(({ habit }) => habit),
    profiles: profiles.filter(({ id }) => isProfileAudible(settings, id)),
    doneHabitIds: habitDays.flatMap(({ habit, doneDays }) => (doneDays.length > 0 ? habit.id : [])),
  });
}

function createRequest({ id, schedule, habits }: PlannedReminder): ReminderRequest {
  const names = uniqBy(habits, ({ profileId }) => profileId).map(({ profileName }) => profileName);
  return {
    id,
    schedule,
    habitIds: habits.map((habit) => habit.id),
    title: t('notificationTitle', { names: names.join(', ') }),
    body: names.length > 1 ? formatTitlesByPerson(habits).join('\n') : formatTitles(habits),
    doneLabel: t('doneAction', { count: habits.length }),
  };
}

async function saveFailureFlag({ store }: Services, hasFailed: boolean): Promise<void> {
  if ((await store.getPreference(HAS_SCHEDULING_FAILED)) === hasFailed) return;
  await store.write((writer) => writer.setPreference(HAS_SCHEDULING_FAILED, hasFailed));
}

/** Makes the phone's pending notifications match the plan. It rethrows, so that its loop retries. */
export async function scheduleReminders(services: Services): Promise<void> {
  const { store, clock, reminders } = services;
  try {
    const isGranted = (await reminders.getPermission()) === 'granted';
    const planned = isGranted ? (await loadReminderPlan(store, clock.now())).reminders : [];
    await reminders.replaceAll(planned.map(createRequest));
  } catch (error) {
    await saveFailureFlag(services, true);
    throw error;
  }
  await saveFailureFlag(services, false);
}
