import { ApiError, PendingChangesError, TransportError } from '../../data';
import { t } from './strings';

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  unknown_recipient: t('unknownRecipient'),
  invalid_token: t('sessionExpired'),
  wrong_code: t('wrongCode'),
  expired_code: t('expiredCode'),
  rate_limited: t('rateLimited'),
  apple_refused: t('appleRefused'),
  apple_unavailable: t('appleUnavailable'),
};

export function describeError(error: Error | null): string | undefined {
  if (!error) return undefined;
  if (error instanceof TransportError) return t('unreachable');
  if (error instanceof PendingChangesError) return t('otherAccountPending');
  return (error instanceof ApiError ? MESSAGES_BY_CODE[error.code] : undefined) ?? t('serverError');
}
