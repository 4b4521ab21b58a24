import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { useAccount } from '../../../app/account/useAccount';
import Button from '../../../components/controls/Button';
import ScreenBody from '../../../components/layout/ScreenBody';
import ScreenFooter from '../../../components/layout/ScreenFooter';
import Notice from '../../../components/states/Notice';
import LegalLinks from './LegalLinks';
import PlusOverview from './PlusOverview';

/** The Paywall of a device without a store. */
export default function AccountOffer(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <>
      <ScreenBody>
        <PlusOverview>
          <Notice
            icon={Info}
            title={
              account
                ? `${account.email} has no active subscription`
                : 'Plus comes with your account'
            }
            message="Errata Plus can’t be bought on Android. Subscribe on an iPhone or iPad, and sign in with the same email on both devices."
          />
        </PlusOverview>
      </ScreenBody>
      <ScreenFooter>
        {!account && <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
        <LegalLinks />
      </ScreenFooter>
    </>
  );
}
