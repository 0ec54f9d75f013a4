import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import type { MediaKey, MediaStore } from '../ports/media-store';

// The SDK has no timeout by default, and an upload holds a database connection while it waits.
const REQUEST_OPTIONS = { requestTimeout: 15_000, throwOnRequestTimeout: true };

interface S3Settings {
  bucket: string;
  /** For a server other than AWS. */
  endpoint?: string;
}

/** The SDK reads the region and credentials from its usual sources, such as `AWS_REGION`. */
export function createS3MediaStore({ bucket, endpoint }: S3Settings): MediaStore {
  const client = new S3({
    endpoint,
    forcePathStyle: endpoint !== undefined,
    requestHandler: REQUEST_OPTIONS,
  });
  const locateObject = ({ accountId, mediaId }: MediaKey): { Bucket: string; Key: string } => ({
    Bucket: bucket,
    Key: `${accountId}/${mediaId}.jpg`,
  });

  return {
    async write(key, bytes) {
      await client.putObject({ ...locateObject(key), Body: bytes, ContentType: 'image/jpeg' });
    },
    async read(key) {
      try {
        const { Body } = await client.getObject(locateObject(key));
        return (await Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async delete(key) {
      await client.deleteObject(locateObject(key));
    },
    async deleteAccount(accountId) {
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket: bucket, Prefix: `${accountId}/` },
      )) {
        // Not `deleteObjects`, which reports a partial failure as success.
        await Promise.all(Contents.map(({ Key }) => client.deleteObject({ Bucket: bucket, Key })));
      }
    },
  };
}
