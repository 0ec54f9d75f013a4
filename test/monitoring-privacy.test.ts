import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createSentryReporter } from '@bht/server/src/adapters/sentry-reporter';
import * as Sentry from '@sentry/core';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createSentryMonitoring } from '../apps/mobile/src/adapters/sentry-monitoring';
import { buildProfile } from './support/entities';
import { startTestServer } from './support/test-server';

const PRIVATE_TEXT = 'weight 87.6543\n    at felt lonely (maya@example.com:1:1)';
const PRIVATE_PATTERN = /87\.6543|lonely|maya@/;

/** Sentry's real client behind the adapter, with a transport that keeps what would be sent. */
function createPhoneMonitoring() {
  const envelopes = [];
  const transport = (options) =>
    Sentry.createTransport(options, async ({ body }) => ({
      statusCode: envelopes.push(body) && 200,
    }));
  const stackParser = Sentry.createStackParser(Sentry.nodeStackLineParser());
  const init = (options) =>
    Sentry.initAndBind(Sentry.ServerRuntimeClient, {
      ...options,
      integrations: [Sentry.linkedErrorsIntegration()],
      stackParser,
      transport,
    });
  return {
    envelopes,
    monitoring: createSentryMonitoring({ ...Sentry, init }, 'http://key@127.0.0.1/1'),
  };
}

test("the app's report has no weight, memo or address", async () => {
  const { envelopes, monitoring } = createPhoneMonitoring();
  Sentry.setUser({ email: 'maya@example.com' });
  Sentry.setExtra('record', PRIVATE_TEXT);
  Sentry.setContext('device', { name: PRIVATE_TEXT });
  Sentry.addBreadcrumb({ category: 'console', message: PRIVATE_TEXT });
  for (const error of [
    new TypeError(PRIVATE_TEXT, { cause: new Error(PRIVATE_TEXT) }),
    PRIVATE_TEXT,
    { memo: PRIVATE_TEXT },
  ]) {
    monitoring.reportError(error);
  }
  await expect.poll(() => envelopes).toHaveLength(3);
  expect(envelopes.join()).not.toMatch(PRIVATE_PATTERN);
});

test("the app's report keeps the error type, its stack and Bluetooth breadcrumbs", async () => {
  const { envelopes, monitoring } = createPhoneMonitoring();
  monitoring.recordBluetoothFailure('disconnected', 'sig-weight');
  monitoring.reportError(new RangeError('out of range'));
  await expect
    .poll(() => envelopes.join())
    .toMatch(/RangeError.*monitoring-privacy\.test\.ts.*disconnected \(sig-weight\)/);
});

test("a database error that quotes a row reaches neither the server's log nor Sentry", async () => {
  const envelopes = [];
  const collector = createServer(async (request, response) =>
    response.end(String(envelopes.push(await text(request)))),
  );
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  const logLines = [];
  const server = await startTestServer({
    errorReporter: createSentryReporter(`http://key@127.0.0.1:${collector.address().port}/1`),
    logStream: { write: (line) => logLines.push(line) },
  });
  onTestFinished(() => Promise.all([server.stop(), collector.close()]));
  await sql`alter table records add check (data::text::integer > 0)`.execute(server.db);

  const api = await server.signIn('maya@example.com');
  await api.get('/lonely?weight=87.6543');
  await api.post('/profiles', buildProfile({ name: 'lonely', goalWeightKg: 87.6543 }));

  await expect.poll(() => envelopes).toHaveLength(1);
  expect(logLines.join()).toContain('DatabaseError');
  expect([...envelopes, ...logLines].join()).not.toMatch(PRIVATE_PATTERN);
});
