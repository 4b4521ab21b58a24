import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Offer, Plan } from '../../../services/billing/billing';
import { spacing } from '../../../styles/theme';
import PlanOption from './PlanOption';

type PlanPickerProps = {
  /** Undefined while the prices load. */
  offers: Record<Plan, Offer> | undefined;
  selectedPlan: Plan;
  onSelect(plan: Plan): void;
};

export default function PlanPicker({
  offers,
  selectedPlan,
  onSelect,
}: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      <PlanOption
        name="Monthly"
        displayPrice={offers?.monthly.displayPrice}
        caption="per month"
        isSelected={selectedPlan === 'monthly'}
        onPress={() => onSelect('monthly')}
      />
      <PlanOption
        name="Yearly"
        displayPrice={offers?.yearly.displayPrice}
        caption={offers ? `${offers.yearly.displayPricePerMonth} per month` : 'per year'}
        savingPercent={offers && computeYearlySavingPercent(offers)}
        isSelected={selectedPlan === 'yearly'}
        onPress={() => onSelect('yearly')}
      />
    </View>
  );
}

/** Rounds down, so that the saving is never overstated. */
function computeYearlySavingPercent({ monthly, yearly }: Record<Plan, Offer>): number {
  return Math.floor(100 - (100 * yearly.price) / (12 * monthly.price));
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.sm },
});
