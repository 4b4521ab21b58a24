import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import { useSubscriptionDescription } from '../../../app/subscription/useSubscriptionDescription';
import Button from '../../../components/controls/Button';
import ScreenBody from '../../../components/layout/ScreenBody';
import ScreenFooter from '../../../components/layout/ScreenFooter';
import Notice from '../../../components/states/Notice';
import { SUBSCRIPTION_MANAGEMENT_URL } from '../../../services/billing/billing';
import PlusOverview from './PlusOverview';

export default function ActiveSubscription(): ReactElement {
  const { linking } = useServices();
  const navigation = useNavigation();
  const description = useSubscriptionDescription();

  return (
    <>
      <ScreenBody>
        <PlusOverview subtitle="Everything is unlocked.">
          <Notice
            icon={CircleCheck}
            tone="positive"
            title="You’re subscribed"
            message={description}
          />
        </PlusOverview>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Manage subscription"
          variant="secondary"
          onPress={() => linking.openUrl(SUBSCRIPTION_MANAGEMENT_URL)}
        />
        <Button label="Done" onPress={navigation.goBack} />
      </ScreenFooter>
    </>
  );
}
