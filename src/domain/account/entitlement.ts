/** `expiresAt` is in epoch milliseconds, and null when there has never been a subscription. */
export type Entitlement = { isActive: boolean; expiresAt: number | null };

/** `free` has never subscribed. `lapsed` can read AI results, but not create them. */
export type SubscriptionState = 'free' | 'active' | 'lapsed';

/** The settings that cache the entitlements of this device's store and of the account. */
type EntitlementSources = {
  entitlementActive: boolean;
  entitlementExpiresAt: number | null;
  account: { entitlement: Entitlement } | null;
};

/** Returns the entitlement that applies: active when either source is, until the later expiry. */
export function getEntitlement(sources: EntitlementSources, now: number): Entitlement {
  const accountEntitlement = sources.account?.entitlement;
  const accountExpiresAt = accountEntitlement?.expiresAt ?? 0;
  // The store answers offline too, so only the flag of the account can outlive its expiry.
  const isAccountActive = accountEntitlement?.isActive === true && accountExpiresAt > now;

  return {
    isActive: sources.entitlementActive || isAccountActive,
    expiresAt: Math.max(sources.entitlementExpiresAt ?? 0, accountExpiresAt) || null,
  };
}

export function getSubscriptionState(sources: EntitlementSources, now: number): SubscriptionState {
  const { isActive, expiresAt } = getEntitlement(sources, now);
  if (isActive) return 'active';
  return expiresAt === null ? 'free' : 'lapsed';
}
