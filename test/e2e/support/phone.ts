import { expect } from '@playwright/test';
import { readEmailedCode } from '../../support/api-client';

/** Drives one browser context as a person would. A tap, or typing one value, counts as one action. */
export function createPhone(page, serverUrl) {
  const findByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const dismissButton = findByRole('button', /^(Back|Close)$/);

  const phone = {
    page,
    actionCount: 0,
    findByRole,
    findText: (text) => page.getByText(text).filter({ visible: true }),

    async tap(name, role = 'button') {
      phone.actionCount += 1;
      await findByRole(role, name).click();
    },

    async type(label, text) {
      phone.actionCount += 1;
      await findByRole('textbox', label).fill(text);
    },

    /** Opens the control panel for the duration of `callback`, which receives its locator. */
    async usePanel(callback) {
      await findByRole('button', 'Open control panel').click();
      await callback(findByRole('complementary', 'Control panel'));
      await findByRole('button', 'Close panel').click();
    },

    setPanelSwitch: (name, isOn) =>
      phone.usePanel((panel) => panel.getByRole('switch', { name }).setChecked(isOn)),

    async switchToTablet() {
      await phone.usePanel((panel) => panel.getByRole('radio', { name: 'Tablet' }).click());
      await page.setViewportSize({ width: 1180, height: 820 });
    },

    async openRoute(...target) {
      await page.evaluate(
        (detail) => dispatchEvent(new CustomEvent('open-route', { detail })),
        target,
      );
      await expect(dismissButton).toBeVisible();
    },

    async closeRoute() {
      await dismissButton.click();
      await expect(dismissButton).toBeHidden();
    },

    async requestCode(email) {
      await phone.type('Email', email);
      await phone.tap('Email me a code');
      await expect(findByRole('textbox', 'Sign-in code')).toBeVisible();
      return readEmailedCode(serverUrl, email);
    },

    async signIn(email) {
      await phone.type('Sign-in code', await phone.requestCode(email));
      await phone.tap('Sign in');
    },

    async createFirstProfile() {
      await phone.type('Name', 'Maya');
      await phone.tap('Female', 'radio');
      await phone.type('Birth date: Day', '14');
      await phone.type('Birth date: Month', '3');
      await phone.type('Birth date: Year', '1996');
      await phone.type('Height', '165');
      await phone.tap('Create profile');
      await phone.waitForHome();
    },

    async waitForHome() {
      await expect(findByRole('group', 'Weight')).toBeVisible();
      phone.actionCount = 0;
    },
  };
  return phone;
}
