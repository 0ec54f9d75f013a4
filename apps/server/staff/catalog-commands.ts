import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { CatalogItem } from '@bht/domain/catalog';
import { Argument, Command } from 'commander';
import { readItemFile } from '../src/features/catalog/item-file';
import { requestJson, sendRequest } from './staff-client';

const catalogArgument = new Argument('<catalog>').choices([
  'contents',
  'habit-templates',
  'rec-cards',
  'shop-items',
]);

/** `image` in the file is a path relative to that file. */
async function readSubmission(path: string): Promise<object> {
  const item = await readItemFile(path).catch((error: unknown) => {
    throw new Error(`${path}: ${(error as Error).message}`);
  });
  if (typeof item.image !== 'string') return item;
  const imagePath = resolve(dirname(path), item.image);
  const image = await readFile(imagePath, 'base64').catch(() => {
    throw new Error(`${path}: image: Cannot read ${imagePath}`);
  });
  return { ...item, image };
}

export const publishCommand = new Command('publish')
  .description(
    'Publish or update items, one per Markdown, YAML or JSON file; one bad file publishes none',
  )
  .addArgument(catalogArgument)
  .argument('<files...>')
  .action(async (catalog: string, paths: string[]) => {
    const submissions = await Promise.all(paths.map(readSubmission));
    const { items } = await requestJson<{ items: CatalogItem[] }>('PUT', `/staff/${catalog}`, {
      items: submissions,
    });
    for (const { id } of items) console.log(`Published ${id}`);
  });

export const withdrawCommand = new Command('withdraw')
  .description('Withdraw an item')
  .addArgument(catalogArgument)
  .argument('<id>')
  .action(async (catalog: string, id: string) => {
    await sendRequest('DELETE', `/staff/${catalog}/${encodeURIComponent(id)}`);
    console.log(`Withdrew ${id}`);
  });

export const listCommand = new Command('list')
  .description('List the published items')
  .addArgument(catalogArgument)
  .action(async (catalog: string) => {
    const { items } = await requestJson<{ items: { id: string; title?: string; name?: string }[] }>(
      'GET',
      `/${catalog}?limit=1000`,
    );
    for (const { id, title, name = '' } of items) console.log(`${id}\t${title ?? name}`);
  });
