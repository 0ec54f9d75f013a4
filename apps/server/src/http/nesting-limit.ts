import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

const MAX_NESTING_DEPTH = 16;

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return (
    remainingDepth === 0 ||
    Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1))
  );
}

export async function rejectDeepNesting({ body }: FastifyRequest): Promise<void> {
  if (exceedsDepth(body, MAX_NESTING_DEPTH)) {
    throw new ApiError(
      400,
      'invalid_request',
      `body: Expected at most ${MAX_NESTING_DEPTH} levels of nesting`,
    );
  }
}
