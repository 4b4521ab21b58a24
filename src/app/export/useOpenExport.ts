import { useNavigation } from '@react-navigation/native';

import { useSubscriberAction } from '../subscription/useSubscriberAction';

export function useOpenExport(): () => void {
  const navigation = useNavigation();
  return useSubscriberAction(() => navigation.navigate('Export'));
}
