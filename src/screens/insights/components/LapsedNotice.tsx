import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import TextButton from '../../../components/controls/TextButton';
import Notice from '../../../components/states/Notice';

export default function LapsedNotice(): ReactElement {
  const navigation = useNavigation();

  return (
    <Notice
      icon={Clock}
      tone="warning"
      title="Errata Plus has ended"
      message="Your insights stay here."
    >
      <TextButton label="Renew" color="label" onPress={() => navigation.navigate('Paywall')} />
    </Notice>
  );
}
