import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useSettings, useUpdateSettings } from '../../../app/data/useSettings';
import { useAuthenticate } from '../../../app/lock/authenticateContext';
import { useAuthenticationMethod } from '../../../app/lock/useAuthenticationMethod';
import { showToast } from '../../../app/toasts/toastStore';
import SwitchRow from '../../../components/controls/SwitchRow';
import { getLockAppearance } from '../../../components/lockAppearance';

export default function LockRow(): ReactElement {
  const { lockEnabled } = useSettings();
  const settingsUpdate = useUpdateSettings();
  const authenticate = useAuthenticate();
  const method = useAuthenticationMethod();
  const { icon, title } = getLockAppearance(method);
  const hasPasscode = method !== 'none';

  const lockChange = useMutation({
    async mutationFn(isOn: boolean) {
      const result = await authenticate(isOn ? 'Turn on the lock' : 'Turn off the lock');
      if (result === 'success') settingsUpdate.mutate({ lockEnabled: isOn });
      if (result === 'failed') showToast({ message: 'We couldn’t confirm it’s you. Try again.' });
    },
  });

  function handleToggle(isOn: boolean): void {
    if (!lockChange.isPending) lockChange.mutate(isOn);
  }

  return (
    <SwitchRow
      icon={icon}
      iconTone={hasPasscode ? 'positive' : 'neutral'}
      title={title}
      subtitle={
        hasPasscode ? undefined : 'Set a device passcode in system settings to use the lock.'
      }
      isOn={lockEnabled && hasPasscode}
      isDisabled={!hasPasscode}
      onToggle={handleToggle}
    />
  );
}
