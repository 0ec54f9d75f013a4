import { buildHabit } from '../support/habit-entities';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  /** A phone in New York, on Home, whose account has a habit with count 3 and a 15:00 reminder. */
  async phone({ openHome, account }, provide) {
    await account.api.post('/habits', buildHabit(account.profileId, { count: 3 }));
    await provide(await openHome({ timezoneId: 'America/New_York' }));
  },
});

const setLocalTime = (phone, localTime) => phone.page.clock.setSystemTime(`${localTime}:00-04:00`);

// The app captures `Date` at start, so it sees Playwright's clock only after a restart.
async function restartAt(phone, localTime) {
  await setLocalTime(phone, localTime);
  await phone.page.reload();
  await phone.waitForHome();
}

const pollCheckDates = (account) =>
  expect.poll(async () => (await account.listRecords('habitCheck')).map(({ date }) => date));

test('acceptance 8: a second check on the same day is refused', async ({ phone }) => {
  await phone.tap('Habits', 'tab');
  const card = phone.findByRole('group', 'Morning water');
  await expect(card).toContainText('3 of 66');
  await phone.tap('Check Morning water');
  await phone.tap('Morning water is done');
  await expect(phone.findText('Already done today')).toBeVisible();
  await expect(card).toContainText('4 of 66');
});

test('a habit is checked on Home in one tap, and undone there', async ({ phone }) => {
  const card = phone.findByRole('group', 'Habits');
  await phone.tap('Check Morning water');
  await expect(card).toContainText('4 of 66');
  await phone.tap('Undo Morning water');
  await expect(card).toContainText('3 of 66');
});

test('Habits left open at 23:59 and checked at 07:00 credits the new day', async ({
  phone,
  account,
}) => {
  await restartAt(phone, '2026-05-15T23:59');
  await phone.tap('Habits', 'tab');
  await expect(phone.findByRole('group', 'Morning water')).toBeVisible();
  await setLocalTime(phone, '2026-05-16T07:00');
  await phone.tap('Check Morning water');
  await pollCheckDates(account).toEqual(['2026-05-16']);
});

test("Done on yesterday's notification credits yesterday", async ({ phone, account }) => {
  await restartAt(phone, '2026-05-15T15:00');
  await phone.usePanel(async (panel) => {
    await phone.tap('Fire');
    const notification = panel.getByRole('group', { name: 'Delivered notification' });
    await expect(notification).toContainText('Reminder for Maya');
    await setLocalTime(phone, '2026-05-16T07:00');
    await notification.getByRole('button', { name: 'Done' }).click();
  });
  await expect(phone.findByRole('group', 'Morning water')).toContainText('4 of 66');
  await pollCheckDates(account).toEqual(['2026-05-15']);
});

test('a template is added offline with its own reminder days and time', async ({ phone }) => {
  await phone.setPanelSwitch('Airplane mode', true);
  await phone.tap('Habits', 'tab');
  await phone.tap('Add habit');
  await phone.tap(/^Ride a bike/);
  await phone.tap('Sat', 'checkbox');
  await phone.type('Reminder time', '9:15 am');
  await phone.tap('Save habit');
  await expect(phone.findByRole('group', 'Ride a bike')).toContainText('Sun, 9:15 am');
  await phone.usePanel((panel) => expect(panel).toContainText('Sundays at 9:15 am'));
});

test('with notifications denied, reminders show as off with a link to Settings', async ({
  phone,
}) => {
  await phone.setPanelSwitch('Allow Notifications', false);
  await phone.tap('My', 'tab');
  await phone.tap(/^Notifications/);
  await expect(phone.findByRole('switch', 'Habit reminders')).not.toBeChecked();
  await expect(phone.findByRole('button', /^Morning water/)).toContainText('Reminder off');
  await phone.tap('Open Settings');
  await phone.usePanel((panel) => expect(panel).toContainText('Opened Settings'));
});

test('pausing a habit cancels its reminder', async ({ phone }) => {
  await phone.usePanel((panel) => expect(panel).toContainText('Daily at 3:00 pm'));
  await phone.tap(/^Morning water 3 of 66/);
  await phone.tap('Pause', 'switch');
  await phone.usePanel((panel) => expect(panel).toContainText('Scheduled: 0.'));
});

test('editing a habit can turn its reminder off', async ({ phone }) => {
  await phone.tap(/^Morning water 3 of 66/);
  await phone.tap('Edit habit');
  await phone.tap('Remind me', 'switch');
  await phone.tap('Save habit');
  await expect(phone.findByRole('progressbar', 'Morning water: 3 of 66')).toBeVisible();
  await phone.usePanel((panel) => expect(panel).toContainText('Scheduled: 0.'));
});
