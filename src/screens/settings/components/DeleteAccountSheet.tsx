import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { hasStatus } from '../../../api/ApiError';
import { describeAccountError } from '../../../app/account/describeAccountError';
import { useSignInRequest } from '../../../app/account/signInRequest';
import { useServices } from '../../../app/core/servicesContext';
import { useDatabase } from '../../../app/data/databaseContext';
import { showToast } from '../../../app/toasts/toastStore';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import InlineError from '../../../components/states/InlineError';
import { deleteCurrentAccount } from '../logic/deleteCurrentAccount';

export default function DeleteAccountSheet({
  isOpen,
  onClose,
}: SheetVisibilityProps): ReactElement {
  const services = useServices();
  const database = useDatabase();
  const requestSignIn = useSignInRequest();

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => deleteCurrentAccount(services, database),
    onSuccess() {
      onClose();
      showToast({ message: 'Account deleted' });
    },
    onError(error) {
      if (hasStatus(error, 401)) void confirmAfterSignIn();
    },
  });

  /** The sheet stays open for a second confirmation, because the user can pick another account. */
  async function confirmAfterSignIn(): Promise<void> {
    reset();
    if (!(await requestSignIn())) onClose();
  }

  function handleClose(): void {
    reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={handleClose}
      title="Delete your account?"
      message="This removes your email and any files synced through your account. Your notebook stays on this device. A subscription keeps billing until you cancel it in the App Store."
      confirmButton={{ label: 'Delete my account', isLoading: isPending, onPress: mutate }}
    >
      {error && <InlineError message={describeAccountError(error)} />}
    </ConfirmSheet>
  );
}
