import { ApiError, isApiError, TransportError } from '../../data';
import { t } from './strings';

export function describeError(error: Error | null): string | undefined {
  if (!error) return undefined;
  if (error instanceof TransportError) return t('unreachable');
  if (error instanceof ApiError && error.code === 'wrong_code') return t('wrongCode');
  if (error instanceof ApiError && error.code === 'expired_code') return t('expiredCode');
  return t(isApiError(error, 429) ? 'rateLimited' : 'serverError');
}
