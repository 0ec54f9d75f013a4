import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { publishSampleShop } from '../../dev/server/sample-shop/publish-sample-shop';
import { startTestServer } from './test-server';

/** A test server that also serves the preview's production export. */
export async function startPreviewServer() {
  const server = await startTestServer({
    configureApp: (app) => app.register(fastifyStatic, { root: resolve('dev/preview/dist') }),
  });
  await publishSampleShop(server.db);
  return server;
}
