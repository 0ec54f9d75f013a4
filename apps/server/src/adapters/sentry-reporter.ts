import { sanitizeEvent } from '@bht/domain/monitoring';
import {
  createStackParser,
  createTransport,
  nodeStackLineParser,
  ServerRuntimeClient,
} from '@sentry/core';
import type { ErrorReporter } from '../ports/error-reporter';

/** Uses the core client, because @sentry/node instruments requests and queries, which hold health values. */
export function createSentryReporter(dsn: string): ErrorReporter {
  const client = new ServerRuntimeClient({
    dsn,
    platform: 'node',
    integrations: [],
    stackParser: createStackParser(nodeStackLineParser()),
    beforeSend: sanitizeEvent,
    transport: (options) =>
      createTransport(options, async ({ body }) => {
        const response = await fetch(options.url, { method: 'POST', body });
        return { statusCode: response.status };
      }),
  });
  return { reportError: (error) => void client.captureException(error) };
}
