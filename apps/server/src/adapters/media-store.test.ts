import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { TEST_S3_SETTINGS } from '../../../../test/support/s3';
import { createDirectoryMediaStore } from './directory-media-store';
import { createS3MediaStore } from './s3-media-store';

const directory = await mkdtemp(join(tmpdir(), 'media-store-'));
afterAll(() => rm(directory, { recursive: true }));

const stores = [
  { name: 'directory', store: createDirectoryMediaStore(directory) },
  ...(TEST_S3_SETTINGS ? [{ name: 'S3', store: createS3MediaStore(TEST_S3_SETTINGS) }] : []),
];

describe.each(stores)('the $name media store', ({ store }) => {
  const createKey = (accountId = randomUUID()) => ({ accountId, mediaId: randomUUID() });

  async function writeFile(accountId) {
    const key = createKey(accountId);
    await store.write(key, Uint8Array.of(0, 128, 255));
    return key;
  }

  test('returns the bytes that were written', async () => {
    expect([...(await store.read(await writeFile()))]).toEqual([0, 128, 255]);
  });

  test('returns null for the same media id in another account', async () => {
    expect(await store.read({ ...(await writeFile()), accountId: randomUUID() })).toBeNull();
  });

  test('deletes one file', async () => {
    const key = await writeFile();
    await store.delete(key);
    expect(await store.read(key)).toBeNull();
  });

  test("deletes every file of one account and no other account's", async () => {
    const accountId = randomUUID();
    const keys = [await writeFile(accountId), await writeFile(accountId), await writeFile()];
    await store.deleteAccount(accountId);
    expect(await Promise.all(keys.map(store.read))).toEqual([null, null, expect.anything()]);
  });

  test('accepts the deletion of what does not exist', async () => {
    await expect(
      Promise.all([store.delete(createKey()), store.deleteAccount(randomUUID())]),
    ).resolves.toHaveLength(2);
  });
});
