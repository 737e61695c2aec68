import { getApiFailure } from '@/lib/api/apiError';
import { describeError } from '@/lib/i18n/describeError';
import type { MessageFormatter } from '@/lib/i18n/messageFormatter';

import { LOCKOUT_DURATION_MINUTES } from '../../../contract/account';

const SECONDS_PER_MINUTE = 60;

/** Returns the cause of a failed request and the next step, in the user's words. */
export function formatRequestError(error: unknown, formatMessage: MessageFormatter): string {
  const { kind, titleKey, nextStepKey } = describeError(error);
  if (kind === 'storageFull') return `${formatMessage(titleKey)}. ${formatMessage(nextStepKey)}`;
  const { code, retryAfterSeconds = 1, remainingAttemptCount } = getApiFailure(error) ?? {};
  switch (code) {
    case 'offline':
      return `${formatMessage('common.offline')}. ${formatMessage('account.errors.offline')}`;
    case 'invalidCode':
      return remainingAttemptCount
        ? formatMessage('account.errors.invalidCode', { count: remainingAttemptCount })
        : formatMessage('account.errors.addressLocked', { count: LOCKOUT_DURATION_MINUTES });
    case 'addressLocked':
    case 'rateLimited':
      return formatMessage(`account.errors.${code}`, {
        count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE),
      });
    case 'requestTimeout':
    case 'vehicleNotFound':
      return formatMessage(`account.errors.${code}`);
    case 'invalidSession':
      return formatMessage('account.expired.title');
    case 'serviceUnavailable':
    case 'invalidResponse':
      return formatMessage('account.errors.unavailable');
    default:
      return formatMessage('account.errors.unexpected');
  }
}
