import { useNavigation } from '@react-navigation/native';

import { useSubscriptionState } from '../subscription/useSubscriptionState';

/** Returns a function that opens Export for an active subscriber, and the Paywall for others. */
export function useOpenExport(): () => void {
  const navigation = useNavigation();
  const isSubscribed = useSubscriptionState() === 'active';
  return () => navigation.navigate(isSubscribed ? 'Export' : 'Paywall');
}
