import { ApiError } from '../../api/ApiError';

export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

/** Returns the message for a failed sign-in or account request. */
export function describeAccountError(error: Error): string {
  switch (error instanceof ApiError && error.code) {
    case 'invalid_code':
      return 'That code is wrong or has expired.';
    case 'validation_failed':
      return INVALID_EMAIL_MESSAGE;
    case 'rate_limited':
      return 'Too many codes were requested. Try again in an hour.';
    case 'network_error':
    case 'timeout':
      return 'Couldn’t reach Errata. Check your connection and try again.';
    case 'not_configured':
      return 'Accounts aren’t available in this version of Errata.';
    default:
      return 'Something went wrong. Try again in a moment.';
  }
}
