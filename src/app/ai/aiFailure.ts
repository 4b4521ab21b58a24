import { ApiError } from '../../api/ApiError';

export type AiFailure = 'offline' | 'dailyLimit' | 'timeout' | 'unreachable' | 'failed';

export class OfflineError extends Error {
  override name = 'OfflineError';

  constructor() {
    super('The device has no network connection');
  }
}

/** Returns null for a 401 or a 402, which open sign-in or the Paywall instead of a message. */
export function toAiFailure(error: unknown): AiFailure | null {
  if (error instanceof OfflineError) return 'offline';
  if (!(error instanceof ApiError)) return 'failed';

  switch (error.code) {
    case 'unauthorized':
    case 'entitlement_required':
      return null;
    case 'daily_limit_reached':
      return 'dailyLimit';
    case 'timeout':
    case 'model_timeout':
      return 'timeout';
    case 'network_error':
      return 'unreachable';
    default:
      return 'failed';
  }
}
