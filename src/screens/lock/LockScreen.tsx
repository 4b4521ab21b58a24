import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { useAuthenticationMethod } from '../../app/lock/useAuthenticationMethod';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import ScreenFooter from '../../components/layout/ScreenFooter';
import { getLockAppearance } from '../../components/lockAppearance';
import InlineError from '../../components/states/InlineError';
import StatusMessage from '../../components/states/StatusMessage';
import type { AuthenticationResult } from '../../services/authenticator/authenticator';

type LockScreenProps = {
  /** Null until the prompt has closed. */
  lastResult: AuthenticationResult | null;
  onRetry(): void;
};

export default function LockScreen({ lastResult, onRetry }: LockScreenProps): ReactElement {
  const { icon, credentials } = getLockAppearance(useAuthenticationMethod());
  const isPrompting = lastResult === null;

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // The back button leaves the app instead of closing a hidden screen or sheet.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <StatusMessage
        mood="idle"
        title="Your notebook is locked"
        message={`Use ${credentials} to open it.`}
      >
        {lastResult === 'failed' && <InlineError message="We couldn’t confirm it’s you." />}
      </StatusMessage>
      <ScreenFooter>
        <Button
          label={isPrompting ? 'Unlocking…' : 'Try again'}
          icon={icon}
          isLoading={isPrompting}
          onPress={onRetry}
        />
      </ScreenFooter>
    </Screen>
  );
}
