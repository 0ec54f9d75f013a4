import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const messages = error.validation.map(({ instancePath, message = 'Invalid value' }) => {
      const field = instancePath.slice(1).replaceAll('/', '.');
      return `${field || (error.validationContext ?? 'request')}: ${message}`;
    });
    return new ApiError(400, 'invalid_request', messages.join('; '));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      413,
      'body_too_large',
      `body: Expected at most ${request.routeOptions.bodyLimit} bytes after decompression`,
    );
  }
  const { statusCode = 500 } = error;
  return statusCode < 500 ? new ApiError(statusCode, 'invalid_request', error.message) : undefined;
}

export function registerErrorHandlers(
  app: FastifyInstance,
  reportError: (error: unknown) => void,
): void {
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No route matches this method and path');
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = toApiError(error, request);
    if (!refusal) reportError(error);
    const { statusCode, headers, code, message } =
      refusal ?? new ApiError(500, 'internal_error', 'The server failed to process the request');
    return reply.code(statusCode).headers(headers).send({ code, message });
  });
}
