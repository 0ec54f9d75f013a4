import { createHash } from 'node:crypto';
import type { Catalog, CatalogItem } from '@bht/domain/catalog';
import { describeIssues } from '@bht/domain/validation';
import type { Database, Tables } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { encodePhoto } from '../media/encode-photo';
import { getImageUrl, selectCatalogItems, upsertCatalogItem } from './catalog-table';
import type { ServedCatalog } from './catalogs';

/** The item's fields, and optionally its image as base64. */
type Submission = Record<string, unknown> & { id: string; image?: string };

interface Publication {
  item: CatalogItem;
  image: Tables['catalog_images'] | undefined;
}

function rejectSubmission({ id }: Submission, reason: string): never {
  throw new ApiError(400, 'invalid_request', `${id}: ${reason}`);
}

async function encodeImage(submission: Submission): Promise<Publication['image']> {
  if (submission.image === undefined) return undefined;
  const bytes = await encodePhoto(Buffer.from(submission.image, 'base64')).catch(() =>
    rejectSubmission(submission, 'image: Expected an intact JPEG, PNG or WebP file'),
  );
  // Named by content, so that clients can cache it indefinitely.
  return {
    file_name: `${createHash('sha256').update(bytes).digest('hex').slice(0, 32)}.jpg`,
    bytes,
  };
}

async function preparePublication(
  catalog: Catalog,
  submission: Submission,
  current: object = {},
): Promise<Publication> {
  const { publishedAt = new Date().toISOString(), imageUrl } = current as Record<string, unknown>;
  const image = await encodeImage(submission);
  const parsed = catalog.schema.safeParse({
    publishedAt,
    imageUrl: image ? getImageUrl(image.file_name) : imageUrl,
    ...submission,
  });
  if (!parsed.success) rejectSubmission(submission, describeIssues(parsed.error));

  const unknownField = Object.keys(submission).find(
    (name) => !((name === 'image' ? 'imageUrl' : name) in parsed.data),
  );
  if (unknownField) rejectSubmission(submission, `${unknownField}: Not a field of ${catalog.path}`);
  return { item: parsed.data, image };
}

/** Publishes or updates all of `submissions`, or none if one is invalid. An update keeps the date and image. */
export async function publishItems(
  db: Database,
  catalog: ServedCatalog,
  submissions: Submission[],
): Promise<CatalogItem[]> {
  const currentItems = await selectCatalogItems(db, catalog);
  const publications: Publication[] = [];
  for (const submission of submissions) {
    if (publications.some(({ item }) => item.id === submission.id))
      rejectSubmission(submission, 'id: Used by two of the items');
    const current = currentItems.find(({ id }) => id === submission.id);
    const publication = await preparePublication(catalog, submission, current);
    const reason = await catalog.findError?.(publication.item, db);
    if (reason) rejectSubmission(submission, reason);
    publications.push(publication);
  }

  await db.transaction().execute(async (transaction) => {
    for (const { item, image } of publications) {
      if (image)
        await transaction
          .insertInto('catalog_images')
          .values(image)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      await upsertCatalogItem(transaction, catalog, item.id, item);
    }
  });
  return publications.map(({ item }) => item);
}
