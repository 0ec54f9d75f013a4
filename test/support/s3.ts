import { S3 } from '@aws-sdk/client-s3';

const endpoint = process.env.TEST_S3_ENDPOINT;
const bucket = 'body-health-test';

async function createBucketIfMissing() {
  await new S3({ endpoint, forcePathStyle: true })
    .createBucket({ Bucket: bucket })
    .catch((error) => {
      if (!error.name.startsWith('BucketAlready')) throw error;
    });
  return { endpoint, bucket };
}

/** Undefined unless TEST_S3_ENDPOINT names an S3-compatible server. */
export const TEST_S3_SETTINGS = endpoint ? await createBucketIfMissing() : undefined;
