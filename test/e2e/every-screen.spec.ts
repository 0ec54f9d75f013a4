import { getLocalDay } from '@bht/domain/time';
import { omit } from 'es-toolkit';
import { loadSampleFamily } from '../../dev/sample-family';
import { addTourRecords, loadScreenParams } from '../support/screen-tour';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';

const TAB_NAMES = ['Records', 'Habits', 'Discover', 'My', 'Home'];
const DISPLAYS = [
  { width: 320, height: 640, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 1180, height: 820, colorScheme: 'light' },
];

test.use({ seedsProfile: false });

for (const { colorScheme, ...viewport } of DISPLAYS) {
  test(`every screen is accessible at ${viewport.width} px, ${colorScheme}`, async ({
    openHome,
    account,
  }) => {
    test.setTimeout(480_000);
    const [profile] = await loadSampleFamily(account.store, {
      seed: 1,
      profileCount: 4,
      yearCount: 0.3,
      nowMs: Date.now(),
    });
    await account.seedRecords(addTourRecords);
    const paramsByRoute = await loadScreenParams(account.store.list, {
      profileId: profile.id,
      day: getLocalDay(Date.now()),
    });
    const phone = await openHome({ colorScheme });
    if (viewport.width > 1000) await phone.switchToTablet();
    await phone.page.setViewportSize(viewport);
    const faults = [];

    async function auditCurrentScreen(name) {
      await expect(phone.findByRole('progressbar', 'Loading')).toHaveCount(0);
      const { SCREENSHOT_DIRECTORY } = process.env;
      if (SCREENSHOT_DIRECTORY)
        await phone.page.screenshot({
          path: `${SCREENSHOT_DIRECTORY}/${viewport.width}/${name}.png`,
        });
      faults.push(...(await auditScreen(phone.page)).map((fault) => `${name}: ${fault}`));
    }

    for (const name of TAB_NAMES) {
      await phone.tap(name, 'tab');
      await auditCurrentScreen(name);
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
