import type { FastifyError, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): unknown;
}

/** Omits the message, because PostgreSQL and SMTP errors quote values and addresses. */
function serializeError(error: FastifyError): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: error.code,
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

/** An allow-list: a log line has the route pattern and status, and no URL, header or body. */
export function createLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: serializeError,
    },
  };
}
