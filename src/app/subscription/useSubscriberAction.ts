import { useNavigation } from '@react-navigation/native';

import { useSubscriptionState } from './useSubscriptionState';

/** Returns a function that calls `action` for an active subscriber, and opens the Paywall for others. */
export function useSubscriberAction<Input = void>(
  action: (input: Input) => void,
): (input: Input) => void {
  const navigation = useNavigation();
  const isSubscribed = useSubscriptionState() === 'active';
  return isSubscribed ? action : () => navigation.navigate('Paywall');
}
