import { daySchema } from '@bht/domain/time';
import { ApiError } from '../../http/api-error';
import type { Fields } from './representation';

const CLOCK_TOLERANCE_MS = 5 * 60_000;
// A calendar date begins first at UTC+14.
const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

export function assertNotInFuture(fields: Fields, name: string): void {
  const value = fields[name];
  if (typeof value !== 'string') return;
  const toleranceMs = daySchema.safeParse(value).success ? MAX_UTC_OFFSET_MS : CLOCK_TOLERANCE_MS;
  if (Date.parse(value) > Date.now() + toleranceMs) {
    throw new ApiError(
      400,
      'invalid_request',
      `${name}: Expected a value that is not in the future`,
    );
  }
}
