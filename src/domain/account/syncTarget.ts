export type SyncDestination = 'iCloud' | 'server';

/** An iCloud or Errata account that the user has agreed to copy the notebook into. */
export type SyncTarget = { destination: SyncDestination; accountId: string };

export function isSameTarget(first: SyncTarget, second: SyncTarget): boolean {
  return first.destination === second.destination && first.accountId === second.accountId;
}
