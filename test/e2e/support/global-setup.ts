import { startPreviewServer } from '../../support/preview-server';

export default async function startServer() {
  const server = await startPreviewServer();
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_DATABASE_URL = server.databaseUrl;
  return () => server.stop();
}
