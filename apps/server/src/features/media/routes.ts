import { idSchema } from '@bht/domain/validation';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { v7 } from 'uuid';
import { z } from 'zod';
import { withAccount, type AccountScope } from '../../database/account-scope';
import { ApiError } from '../../http/api-error';
import type { RoutePlugin } from '../../server-context';
import { encodePhoto, MAX_UPLOAD_BYTES } from './encode-photo';
import { getMediaUrl, hasMedia, insertMedia } from './media-table';

function rejectMalformedUpload(): never {
  throw new ApiError(
    400,
    'invalid_request',
    'file: Expected one file part in a multipart/form-data body',
  );
}

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ throwFileSizeLimit: false }).catch(rejectMalformedUpload);
  if (!part) rejectMalformedUpload();
  const bytes = await part.toBuffer().catch(rejectMalformedUpload);
  if (part.file.truncated)
    throw new ApiError(413, 'image_too_large', `file: Expected at most ${MAX_UPLOAD_BYTES} bytes`);
  return bytes;
}

export const mediaRoutes: RoutePlugin = async (app, { db, mediaStore, rateLimiter }) => {
  await app.register(multipart, { limits: { files: 1, fields: 10, fileSize: MAX_UPLOAD_BYTES } });

  async function storePhoto(scope: AccountScope, mediaId: string, bytes: Buffer): Promise<void> {
    const key = { accountId: scope.accountId, mediaId };
    const isNew = await insertMedia(scope, mediaId);
    // A restored database can list a photo that the restored files lack.
    if (isNew || !(await mediaStore.read(key))) await mediaStore.write(key, bytes);
  }

  app.post('/media', {
    schema: {
      summary: 'Upload one photo as a multipart file; repeating an id changes nothing',
      consumes: ['multipart/form-data'],
      querystring: z.object({ id: idSchema.optional() }),
      response: { 201: z.object({ id: idSchema, url: z.string() }) },
    },
    handler: async (request, reply) => {
      const {
        accountId,
        query: { id = v7() },
      } = request;
      await rateLimiter.consume('uploadsPerAccount', accountId);
      const bytes = await encodePhoto(await readUploadedFile(request));
      // The lock keeps a file from appearing after the account has been wiped.
      await withAccount(db, accountId, (scope) => storePhoto(scope, id, bytes), 'deletion');
      return reply.code(201).send({ id, url: getMediaUrl(id) });
    },
  });

  app.get('/media/:id', {
    schema: {
      summary: 'Download a photo',
      produces: ['image/jpeg'],
      params: z.object({ id: idSchema }),
    },
    handler: async ({ accountId, params: { id } }, reply) => {
      const exists = await withAccount(db, accountId, (scope) => hasMedia(scope, id));
      const bytes = exists ? await mediaStore.read({ accountId, mediaId: id }) : null;
      if (!bytes) throw new ApiError(404, 'not_found', 'id: No such photo in this account');
      return reply.type('image/jpeg').send(bytes);
    },
  });
};
