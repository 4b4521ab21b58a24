import { getEntitlement } from '../../domain/account/entitlement';
import { formatFullDate } from '../../lib/format';
import { useServices } from '../core/servicesContext';
import { useSettings } from '../data/useSettings';

/** Returns a line such as "Active until Jan 9, 2028". */
export function useSubscriptionDescription(): string {
  const now = useServices().clock.now();
  const { isActive, expiresAt } = getEntitlement(useSettings(), now);
  if (expiresAt === null) return 'Not subscribed';

  const expiryDate = formatFullDate(expiresAt);
  if (expiresAt > now) return isActive ? `Active until ${expiryDate}` : 'Not active';
  return isActive ? 'Active while your payment is retried' : `Ended on ${expiryDate}`;
}
