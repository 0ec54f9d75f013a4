import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { DEVICES_PAGE_URL, updateDevicesPage } from './devices-page';

test('docs/devices.md matches the registry (run `npm run docs:devices`)', async () => {
  const page = await readFile(DEVICES_PAGE_URL, 'utf8');
  expect(page).toBe(await updateDevicesPage(page));
});
