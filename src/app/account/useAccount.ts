import type { Account } from '../../domain/account/account';
import { useSettings } from '../data/useSettings';

/** Returns null while signed out. */
export function useAccount(): Account | null {
  return useSettings().account;
}
