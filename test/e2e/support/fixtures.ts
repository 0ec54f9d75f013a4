import { test as base, expect } from '@playwright/test';
import { createEmailAddress, signInByEmail } from '../../support/api-client';
import { buildProfile } from '../../support/entities';
import { createTestPhone } from '../../support/test-phone';
import { removeFeaturesMissingFromHermes } from './hermes-limits';
import { createPhone } from './phone';

export { expect };

export const test = base.extend({
  /** HTTP statuses that the test provokes. Chromium logs each as a console error. */
  expectedHttpErrors: [[], { option: true }],

  /** False gives `account` no profile, for tests in which the phone must create the first one. */
  seedsProfile: [true, { option: true }],

  serverUrl: process.env.E2E_SERVER_URL,

  /** Opens the app on a new phone, signed out. Any console error on it fails the test. */
  async openPhone({ browser, serverUrl, expectedHttpErrors }, provide) {
    const errors = [];
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript(removeFeaturesMissingFromHermes);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      // Interception starts asynchronously with the first listener, and a click could precede it.
      page.on('filechooser', () => undefined);
      await page.goto(serverUrl);
      return createPhone(page, serverUrl);
    });
    await Promise.all(contexts.map((context) => context.close()));
    const isExpected = (text) =>
      expectedHttpErrors.some((status) => text.includes(`status of ${status}`));
    expect(errors.filter((text) => !isExpected(text))).toEqual([]);
  },

  /** A new account with one profile, Maya. It has a headless phone for seeding and reading records. */
  async account({ serverUrl, seedsProfile }, provide) {
    const api = await signInByEmail(serverUrl, createEmailAddress());
    const headlessPhone = await createTestPhone({ apiUrl: serverUrl, network: { fetch } });
    await headlessPhone.session.signIn(api.login);

    async function seedRecords(callback) {
      await headlessPhone.sync();
      const result = await headlessPhone.store.write(callback);
      await headlessPhone.sync();
      return result;
    }

    async function listRecords(kind, query) {
      await headlessPhone.sync();
      return headlessPhone.store.list(kind, query);
    }

    const profileId = seedsProfile
      ? await seedRecords((writer) => writer.create('profile', buildProfile()))
      : undefined;
    await provide({
      api,
      email: api.email,
      profileId,
      store: headlessPhone.store,
      sync: headlessPhone.sync,
      seedRecords,
      listRecords,
    });
  },

  /** Opens a new phone, signed in to `account` and showing Home. Seed records before calling it. */
  async openHome({ openPhone, account }, provide) {
    await provide(async (contextOptions) => {
      const phone = await openPhone(contextOptions);
      await phone.signIn(account.email);
      await phone.waitForHome();
      return phone;
    });
  },
});
