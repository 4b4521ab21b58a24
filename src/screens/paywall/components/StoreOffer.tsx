import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import Button from '../../../components/controls/Button';
import ScreenBody from '../../../components/layout/ScreenBody';
import ScreenFooter from '../../../components/layout/ScreenFooter';
import Notice from '../../../components/states/Notice';
import type { Plan } from '../../../services/billing/billing';
import LegalLinks from './LegalLinks';
import PlanPicker from './PlanPicker';
import PlusOverview from './PlusOverview';
import PurchaseErrorNotice from './PurchaseErrorNotice';

type StoreOfferProps = {
  /** The store reports a subscription that the server has refused. */
  isUnconfirmed: boolean;
  isBusy: boolean;
  purchaseError: Error | null;
  onPurchase(plan: Plan): void;
};

export default function StoreOffer({
  isUnconfirmed,
  isBusy,
  purchaseError,
  onPurchase,
}: StoreOfferProps): ReactElement {
  const { billing } = useServices();
  const [plan, setPlan] = useState<Plan>('yearly');
  const {
    data: offers,
    isLoadingError,
    refetch,
  } = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });

  return (
    <>
      <ScreenBody>
        <PlusOverview />
        {!isLoadingError && <PlanPicker offers={offers} selectedPlan={plan} onSelect={setPlan} />}
      </ScreenBody>
      <ScreenFooter>
        {purchaseError && <PurchaseErrorNotice error={purchaseError} />}
        {isUnconfirmed && !purchaseError && (
          <Notice
            icon={CircleAlert}
            tone="warning"
            message="We couldn’t confirm your subscription. Try Restore."
          />
        )}
        {isLoadingError ? (
          <>
            <Notice
              icon={CircleAlert}
              tone="negative"
              title="The App Store isn’t available"
              message="Check your connection to see the plans."
            />
            <Button label="Try again" onPress={refetch} />
          </>
        ) : (
          <Button
            label={offers ? `Buy ${plan} · ${offers[plan].displayPrice}` : 'Loading prices'}
            isLoading={!offers || isBusy}
            onPress={() => onPurchase(plan)}
          />
        )}
        <LegalLinks note="Renews until canceled." />
      </ScreenFooter>
    </>
  );
}
