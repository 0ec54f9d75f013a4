import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CONTENT_CATALOG, type Content } from '@bht/domain/catalog';
import { getImageUrl } from './catalog-table';
import { readItemFile } from './item-file';

export async function readBundledArticles(directory: string): Promise<Content[]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.md'));
  const items = await Promise.all(fileNames.map((name) => readItemFile(join(directory, name))));
  return items.map((item) =>
    CONTENT_CATALOG.schema.parse({ ...item, imageUrl: getImageUrl(String(item.image)) }),
  );
}

/** `fileName` comes from a request, so it is matched against the listing and never joined unchecked. */
export async function readBundledCover(
  directory: string,
  fileName: string,
): Promise<Buffer | undefined> {
  const isCover = fileName.endsWith('.jpg') && (await readdir(directory)).includes(fileName);
  return isCover ? readFile(join(directory, fileName)) : undefined;
}
