import { expect, test } from './support/fixtures';

/** Returns a function that sets the phone's time zone and clock while the app stays open. */
async function createTravelControl({ page }) {
  const session = await page.context().newCDPSession(page);
  return async (timezoneId, instant) => {
    await session.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setSystemTime(instant);
  };
}

async function addWeight(phone, text) {
  await phone.tap(/^(Add weight|Record now: Weight)$/);
  await phone.type('Weight', text);
  await phone.tap('Save');
  await expect(phone.findByRole('group', 'Weight')).toContainText(text);
}

test.describe('on a new account', () => {
  test.use({ seedsProfile: false });

  test('a week offline across time zones, with every permission denied, reaches a second phone', async ({
    openPhone,
    openHome,
    account,
  }) => {
    test.slow();
    const phone = await openPhone();
    const travelTo = await createTravelControl(phone);
    async function restartIn(timezoneId, instant) {
      await travelTo(timezoneId, instant);
      await phone.page.reload();
      await phone.waitForHome();
    }

    await travelTo('America/New_York', '2026-05-11T07:00:00-04:00');
    await phone.usePanel(async (panel) => {
      for (const permission of await panel.getByRole('switch', { name: /^Allow / }).all())
        await permission.uncheck();
    });
    await phone.signIn(account.email);
    await phone.type('Name', 'Maya');
    await phone.tap('lb', 'radio');
    await phone.tap('ft + in', 'radio');
    await phone.tap('Create profile');
    await phone.setPanelSwitch('Airplane mode', true);
    await addWeight(phone, '151.0');

    await restartIn('America/New_York', '2026-05-12T20:00:00-04:00');
    await phone.tap('Record now: Diet');
    await phone.type('Quick kcal', '650');
    await phone.tap('Add to dinner');
    await expect(phone.findByRole('group', 'Diet')).toContainText('650 kcal');

    await restartIn('Asia/Tokyo', '2026-05-14T06:00:00+09:00');
    await phone.tap('Record now: Mood');
    await phone.tap('Tired', 'checkbox');
    await phone.tap('Save mood');
    await expect(phone.findByRole('group', 'Mood')).toContainText('−3 score');

    await restartIn('Europe/London', '2026-05-17T23:00:00+01:00');
    await phone.tap('Record now: Measurements');
    await phone.type('Waist', '31,5');
    await phone.tap('Save');
    await expect(phone.findByRole('group', 'Measurements')).toContainText('31.5 in');
    await phone.setPanelSwitch('Airplane mode', false);
    await expect(phone.findText(/pending$/)).toBeHidden();

    const secondPhone = await openHome({ timezoneId: 'Pacific/Auckland' });
    await secondPhone.tap('Records', 'tab');
    const timeline = secondPhone.page
      .getByRole('heading', { name: /May/ })
      .or(secondPhone.page.getByRole('button', { name: /^\d+:\d\d/ }));
    await expect(timeline).toHaveText([
      'Sun 17 May 2026',
      /^11:0\dpm.*31.5 in$/,
      'Thu 14 May 2026',
      /^6:0\damTired/,
      'Tue 12 May 2026',
      /^8:0\dpmDinner.*650 kcal$/,
      'Mon 11 May 2026',
      /^7:0\dam.*151.0 lb$/,
    ]);
  });
});

test('after a flight west, Home leads to the reading that is dated tomorrow', async ({
  openHome,
}) => {
  const phone = await openHome();
  const travelTo = await createTravelControl(phone);
  await travelTo('Asia/Tokyo', '2026-05-18T07:00:00+09:00');
  await expect(phone.findText('Today, Mon 18 May')).toBeVisible();
  await addWeight(phone, '64.2');

  await travelTo('Pacific/Honolulu', '2026-05-17T21:00:00-10:00');
  await expect(phone.findText(/^Some records are dated Mon 18 May/)).toBeVisible();
  await phone.tap('See them');
  await expect(phone.findByRole('button', /^7:0\d am Weight .*64.2 kg$/)).toBeVisible();
});

test('a weight that is typed across midnight keeps its day', async ({ openHome, account }) => {
  const phone = await openHome();
  const travelTo = await createTravelControl(phone);
  await travelTo('Europe/Paris', '2026-05-15T23:50:00+02:00');
  await expect(phone.findText('Today, Fri 15 May')).toBeVisible();
  await phone.tap('Record now: Weight');
  await phone.type('Weight', '64.2');

  await phone.page.clock.setSystemTime('2026-05-16T00:01:00+02:00');
  await expect(phone.findByRole('button', 'Date: Yesterday')).toBeVisible();
  await phone.tap('Save');
  await expect
    .poll(() => account.listRecords('bodyRecord'))
    .toMatchObject([{ day: '2026-05-15', weightKg: 64.2 }]);
});
