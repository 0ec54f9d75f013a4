import { expect, test } from './support/fixtures';

async function openRope(phone, mode) {
  await phone.tap('Record now: Exercise');
  await phone.tap('Smart jump rope');
  await phone.tap(mode, 'radio');
}

function setUpRope(phone, ...choices) {
  return phone.usePanel(async (panel) => {
    await panel.getByRole('switch', { name: 'Fast rope' }).check();
    for (const [group, name] of choices)
      await panel.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
  });
}

async function expectSavedEntry(phone, account, expected) {
  await phone.tap('Save');
  await expect.poll(() => account.listRecords('exerciseEntry')).toMatchObject([expected]);
}

test('a countdown ends at its target with a haptic', async ({ account, openHome }) => {
  const phone = await openHome();
  await setUpRope(phone);
  await openRope(phone, 'Countdown');
  await phone.type('Target jumps', '40');
  await phone.tap('Start');

  await expect(phone.findText('Target reached')).toBeVisible();
  await phone.usePanel((panel) => expect(panel).toContainText('Played a haptic'));
  await expectSavedEntry(phone, account, {
    mode: 'countdown',
    jumps: 40,
    durationSec: 20,
    met: 11.8,
  });
});

test('a timer ends when its time is up', async ({ account, openHome }) => {
  const phone = await openHome();
  await setUpRope(phone);
  await openRope(phone, 'Timer');
  await phone.type('Target time (min)', '1');
  await phone.tap('Start');

  await expectSavedEntry(phone, account, { mode: 'timer', jumps: 120, durationSec: 60 });
});

test('a free workout on a Renpho rope is timed by the phone and can be corrected', async ({
  account,
  openHome,
}) => {
  const phone = await openHome();
  await setUpRope(phone, ['Rope model', 'Renpho']);
  await openRope(phone, 'Free');
  await phone.tap('Start');
  await expect(phone.findByRole('img', /^\d{2,} jumps$/)).toBeVisible();
  await expect(phone.findText(/^0:0[1-9]$/)).toBeVisible();
  await phone.tap('Finish');
  await phone.type('Jumps', '90');
  await phone.type('Duration (s)', '60');

  await expectSavedEntry(phone, account, { mode: 'free', jumps: 90, met: 8.3 });
});

test('a dropped link offers to keep the count', async ({ account, openHome }) => {
  const phone = await openHome();
  await setUpRope(phone, ['Rope behavior', 'Drops']);
  await openRope(phone, 'Free');
  await phone.tap('Start');

  await expect(phone.findText('You can keep the count so far')).toBeVisible();
  expect(await account.listRecords('exerciseEntry')).toEqual([]);
  await expectSavedEntry(phone, account, { jumps: 12, durationSec: 6 });
});

test('an unsaved count survives a restart, and is offered until it is saved', async ({
  account,
  openHome,
}) => {
  const phone = await openHome();
  await setUpRope(phone, ['Rope behavior', 'Drops']);
  await openRope(phone, 'Free');
  await phone.tap('Start');
  await expect(phone.findText('You can keep the count so far')).toBeVisible();

  const jumps = Number(await phone.findByRole('textbox', 'Jumps').inputValue());

  await phone.page.reload();
  await expect(phone.findText(`${jumps} jumps are not saved yet`)).toBeVisible();
  await phone.tap('Review');

  await expectSavedEntry(phone, account, { mode: 'free', jumps });
  await expect(phone.findText('not saved yet')).toBeHidden();
});

test('denied Bluetooth offers Settings and a typed count', async ({ account, openHome }) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Allow Bluetooth', false);
  await openRope(phone, 'Free');
  await phone.tap('Start');
  await expect(phone.findByRole('button', 'Open Settings')).toBeVisible();
  await phone.tap('Enter jumps by hand');
  await phone.type('Jumps', '650');
  await phone.type('Duration (min)', '5');

  await expectSavedEntry(phone, account, { jumps: 650, durationSec: 300, met: 12.3 });
});
