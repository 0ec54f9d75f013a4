import { getLocalDay } from '@bht/domain/time';
import { omit } from 'es-toolkit';
import { loadSampleFamily } from '../../dev/sample-family';
import { addTourRecords, loadScreenParams } from '../support/screen-tour';
import { findAxeViolations } from './support/axe-violations';
import { expect, test } from './support/fixtures';
import { findLayoutFaults } from './support/layout-faults';

// A fixed wall time, because the sample family's records depend on the day and the hour.
const NOW_MS = new Date('2026-05-15T21:30').getTime();
const TAB_NAMES = ['Records', 'Habits', 'Discover', 'My', 'Home'];
const HOME_SHEET_BUTTONS = ['Maya: switch profile', 'Pick a day', 'Add weight'];
const DISPLAYS = [
  { width: 320, height: 640, colorScheme: 'dark', textPercent: 100 },
  { width: 390, height: 844, colorScheme: 'light', textPercent: 100 },
  { width: 1180, height: 820, colorScheme: 'light', textPercent: 100 },
  { width: 320, height: 640, colorScheme: 'light', textPercent: 200 },
  { width: 1180, height: 820, colorScheme: 'dark', textPercent: 200 },
];

test.use({ seedsProfile: false });

for (const { colorScheme, textPercent, ...viewport } of DISPLAYS) {
  test(`every screen is accessible at ${viewport.width} px, ${colorScheme}, with ${textPercent} % text`, async ({
    openHome,
    account,
  }) => {
    test.setTimeout(480_000);
    const [profile] = await loadSampleFamily(account.store, {
      seed: 1,
      profileCount: 4,
      yearCount: 0.3,
      nowMs: NOW_MS,
    });
    await account.seedRecords(addTourRecords);
    const paramsByRoute = await loadScreenParams(account.store.list, {
      profileId: profile.id,
      day: getLocalDay(NOW_MS),
    });
    const phone = await openHome({ colorScheme });
    await phone.page.clock.setSystemTime(NOW_MS);
    await expect(phone.findText('Today, Fri 15 May')).toBeVisible();
    if (textPercent === 200) await phone.setPanelSwitch('Text at 200 %', true);
    if (viewport.width > 1000) await phone.switchToTablet();
    await phone.page.setViewportSize(viewport);
    const faults = [];

    async function auditCurrentScreen(name) {
      await expect(phone.findByRole('progressbar', 'Loading')).toHaveCount(0);
      const { SCREENSHOT_DIRECTORY } = process.env;
      if (SCREENSHOT_DIRECTORY)
        await phone.page.screenshot({
          path: `${SCREENSHOT_DIRECTORY}/${viewport.width}-${textPercent}/${name}.png`,
        });
      const screenFaults = [
        ...(await phone.page.evaluate(findLayoutFaults)),
        // axe is slow, and none of its rules gets stricter with larger text.
        ...(textPercent === 100 ? await findAxeViolations(phone.page) : []),
      ];
      faults.push(...screenFaults.map((fault) => `${name}: ${fault}`));
    }

    for (const name of TAB_NAMES) {
      await phone.tap(name, 'tab');
      await auditCurrentScreen(name);
    }
    for (const name of HOME_SHEET_BUTTONS) {
      await phone.tap(name);
      await expect(phone.page.getByRole('dialog')).toBeVisible();
      await auditCurrentScreen(name);
      await phone.closeRoute();
    }
    // SignInAgain closes itself while the session is valid.
    for (const [name, params] of Object.entries(omit(paramsByRoute, ['SignInAgain']))) {
      await phone.openRoute(name, params);
      await auditCurrentScreen(name);
      await phone.closeRoute();
    }
    expect(faults).toEqual([]);
  });
}
