import { readFile, writeFile } from 'node:fs/promises';
import { DEVICES_PAGE_URL, updateDevicesPage } from './devices-page';

await writeFile(
  DEVICES_PAGE_URL,
  await updateDevicesPage(await readFile(DEVICES_PAGE_URL, 'utf8')),
);
