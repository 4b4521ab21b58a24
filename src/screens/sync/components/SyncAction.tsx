import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { useSyncController } from '../../../app/sync/syncControllerContext';
import type { SyncStatus } from '../../../app/sync/useSyncStatus';
import Button from '../../../components/controls/Button';

type SyncActionProps = { status: SyncStatus; onStart(): void };

/** The next step for the current state. */
export default function SyncAction({ status, onStart }: SyncActionProps): ReactElement {
  const navigation = useNavigation();
  const { mutate: syncNow, isPending } = useMutation({
    mutationFn: useSyncController().requestRun,
  });

  switch (status.state) {
    case 'off':
    case 'iCloudSignedOut':
      return <Button label="Turn on sync" onPress={onStart} />;
    case 'accountChanged':
      return <Button label="Use this account" onPress={onStart} />;
    case 'serverSignedOut':
      return <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />;
    case 'lapsed':
      return <Button label="Renew Errata Plus" onPress={() => navigation.navigate('Paywall')} />;
    case 'entitlementRequired':
      return (
        <Button
          label="Restore or renew"
          onPress={() => navigation.navigate('Paywall', { isEntitlementRefused: true })}
        />
      );
    default:
      return (
        <Button
          label="Sync now"
          icon={RefreshCw}
          isLoading={isPending || status.state === 'syncing'}
          onPress={syncNow}
        />
      );
  }
}
