import { readFile } from 'node:fs/promises';

/** Taps the button and returns the file that reaches the share sheet. */
export async function readSharedFile(phone, buttonName) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function pickFile(phone, buttonName, { name, bytes }) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(buttonName),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: bytes });
}
