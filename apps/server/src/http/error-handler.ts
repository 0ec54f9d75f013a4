import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

function toApiError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const messages = error.validation.map(({ instancePath, message = 'Invalid value' }) => {
      const field = instancePath.slice(1).replaceAll('/', '.');
      return `${field || (error.validationContext ?? 'request')}: ${message}`;
    });
    return new ApiError(400, 'invalid_request', messages.join('; '));
  }
  const { statusCode = 500 } = error;
  return statusCode < 500 ? new ApiError(statusCode, 'invalid_request', error.message) : undefined;
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = toApiError(error);
  if (apiError)
    return reply.code(apiError.statusCode).send({ code: apiError.code, message: apiError.message });
  request.log.error({ err: error }, 'request failed');
  return reply
    .code(500)
    .send({ code: 'internal_error', message: 'The server failed to process the request' });
}
