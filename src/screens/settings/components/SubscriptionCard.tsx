import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../app/core/servicesContext';
import { useRestore } from '../../../app/subscription/useRestore';
import { useSubscriptionDescription } from '../../../app/subscription/useSubscriptionDescription';
import { useSubscriptionState } from '../../../app/subscription/useSubscriptionState';
import ListRow from '../../../components/controls/ListRow';
import TextButton from '../../../components/controls/TextButton';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Mascot from '../../../components/mascot/Mascot';
import { SUBSCRIPTION_MANAGEMENT_URL } from '../../../services/billing/billing';
import { spacing } from '../../../styles/theme';
import AiUsageMeter from './AiUsageMeter';

export default function SubscriptionCard(): ReactElement {
  const { billing, linking } = useServices();
  const navigation = useNavigation();
  const isActive = useSubscriptionState() === 'active';
  const description = useSubscriptionDescription();
  const restore = useRestore();

  const openPaywall = (): void => navigation.navigate('Paywall');
  const mainAction = isActive
    ? { label: 'Manage', onPress: () => linking.openUrl(SUBSCRIPTION_MANAGEMENT_URL) }
    : { label: 'Buy', onPress: openPaywall };

  return (
    <RowGroup>
      <View style={styles.summary}>
        <ListRow
          leading={<Mascot mood={isActive ? 'success' : 'default'} size={52} />}
          title="Errata Plus"
          subtitle={description}
          onPress={openPaywall}
        />
        {isActive && <AiUsageMeter />}
      </View>
      {billing.hasStore && (
        <Row>
          <TextButton {...mainAction} style={styles.action} />
          <TextButton
            label="Restore"
            isDisabled={restore.isPending}
            onPress={restore.mutate}
            style={styles.action}
          />
        </Row>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.xs },
  action: { flex: 1 },
});
