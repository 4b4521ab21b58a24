import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { signOut } from '../../../app/account/session';
import { useAccount } from '../../../app/account/useAccount';
import { useServices } from '../../../app/core/servicesContext';
import { useDatabase } from '../../../app/data/databaseContext';
import ListRow from '../../../components/controls/ListRow';
import RowGroup from '../../../components/layout/RowGroup';
import Sheet from '../../../components/sheets/Sheet';
import { useSheet } from '../../../components/sheets/useSheet';
import DeleteAccountSheet from './DeleteAccountSheet';

export default function AccountRow(): ReactElement {
  const services = useServices();
  const database = useDatabase();
  const navigation = useNavigation();
  const account = useAccount();
  const accountSheet = useSheet();
  const deletionSheet = useSheet();
  const { mutate: handleSignOut } = useMutation({
    mutationFn: () => signOut(services, database),
    onMutate: accountSheet.close,
  });

  function handleDeletionRequest(): void {
    accountSheet.close();
    deletionSheet.open();
  }

  return (
    <>
      <ListRow
        icon={User}
        iconTone="neutral"
        title="Account"
        subtitle={account?.email}
        value={account ? undefined : 'Sign in'}
        onPress={account ? accountSheet.open : () => navigation.navigate('SignIn')}
      />
      <Sheet {...accountSheet.props} title="Account" message={account?.email}>
        <RowGroup>
          <ListRow
            icon={LogOut}
            title="Sign out"
            subtitle="Your notebook stays on this device"
            trailing={null}
            onPress={handleSignOut}
          />
          <ListRow
            icon={UserX}
            iconTone="negative"
            title="Delete account"
            titleColor="negative"
            onPress={handleDeletionRequest}
          />
        </RowGroup>
      </Sheet>
      <DeleteAccountSheet {...deletionSheet.props} />
    </>
  );
}
