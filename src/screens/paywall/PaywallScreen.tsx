import type { ReactElement } from 'react';

import { useServices } from '../../app/core/servicesContext';
import { useRestore } from '../../app/subscription/useRestore';
import { useSubscriptionState } from '../../app/subscription/useSubscriptionState';
import BackButton from '../../components/controls/BackButton';
import TextButton from '../../components/controls/TextButton';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import AccountOffer from './components/AccountOffer';
import ActiveSubscription from './components/ActiveSubscription';
import StoreOffer from './components/StoreOffer';
import { usePurchase } from './hooks/usePurchase';

export default function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { hasStore } = useServices().billing;
  const isActive = useSubscriptionState() === 'active';
  const isUnconfirmed = isActive && route.params?.isEntitlementRefused === true;
  const purchase = usePurchase();
  const restore = useRestore();

  function handleRestore(): void {
    restore.mutate(undefined, {
      onSuccess(entitlement) {
        if (entitlement.isActive) navigation.goBack();
      },
    });
  }

  function renderContent(): ReactElement {
    if (isActive && !isUnconfirmed) return <ActiveSubscription />;
    if (!hasStore) return <AccountOffer />;
    return (
      <StoreOffer
        isUnconfirmed={isUnconfirmed}
        isBusy={purchase.isPending || restore.isPending}
        purchaseError={purchase.error}
        onPurchase={(plan) => purchase.mutate(plan, { onSuccess: () => navigation.goBack() })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        leading={<BackButton variant="close" />}
        trailing={
          hasStore && (
            <TextButton
              label="Restore"
              isDisabled={purchase.isPending || restore.isPending}
              onPress={handleRestore}
            />
          )
        }
      />
      {renderContent()}
    </Screen>
  );
}
