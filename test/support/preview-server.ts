import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { startTestServer } from './test-server';

/** A test server that also serves the preview's production export. */
export function startPreviewServer() {
  return startTestServer({
    configureApp: (app) => app.register(fastifyStatic, { root: resolve('dev/preview/dist') }),
  });
}
