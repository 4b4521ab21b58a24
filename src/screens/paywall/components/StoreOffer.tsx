import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../app/core/servicesContext';
import Button from '../../../components/controls/Button';
import ScreenBody from '../../../components/layout/ScreenBody';
import ScreenFooter from '../../../components/layout/ScreenFooter';
import { useLayoutSize } from '../../../components/layout/useLayoutSize';
import Notice from '../../../components/states/Notice';
import type { Plan } from '../../../services/billing/billing';
import { useIsLargeText } from '../../../styles/useIsLargeText';
import LegalLinks from './LegalLinks';
import PlanPicker from './PlanPicker';
import PlusOverview from './PlusOverview';
import PurchaseErrorNotice from './PurchaseErrorNotice';

/** In less height, plans that follow the features would be out of view, so they come first. */
const MIN_FULL_LAYOUT_HEIGHT = 680;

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
  const [size, handleLayout] = useLayoutSize();
  const isCompact = useIsLargeText() || (size !== null && size.height < MIN_FULL_LAYOUT_HEIGHT);
  const plans = !isLoadingError && (
    <PlanPicker offers={offers} selectedPlan={plan} onSelect={setPlan} />
  );

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <ScreenBody>
        <PlusOverview>{isCompact && plans}</PlusOverview>
        {!isCompact && plans}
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
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
