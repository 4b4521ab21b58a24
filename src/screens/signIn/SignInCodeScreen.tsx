import { type ReactElement, useState } from 'react';

import Button from '../../components/controls/Button';
import TextButton from '../../components/controls/TextButton';
import InlineError from '../../components/states/InlineError';
import Text from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import CodeField from './components/CodeField';
import ResentCodeNotice from './components/ResentCodeNotice';
import SignInLayout from './components/SignInLayout';
import { useCodeDelivery } from './hooks/useCodeDelivery';
import { useCodeVerification } from './hooks/useCodeVerification';
import { CODE_LENGTH } from './logic/signInCode';

export default function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const delivery = useCodeDelivery(setErrorMessage);
  const verification = useCodeVerification(setErrorMessage);

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH) return setErrorMessage('Enter all six digits.');
    verification.mutate({ email, code: enteredCode });
  }

  function handleCodeChange(nextCode: string): void {
    if (verification.isPending) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <SignInLayout heading="Check your email">
      <Text color="secondaryLabel">
        We sent a six-digit code to <Text variant="bodyStrong">{email}</Text>. It works for 10
        minutes.
      </Text>
      <CodeField code={code} isInvalid={errorMessage !== null} onChange={handleCodeChange} />
      {errorMessage !== null && <InlineError message={errorMessage} />}
      {errorMessage === null && delivery.isSuccess && <ResentCodeNotice />}
      <Button label="Sign in" isLoading={verification.isPending} onPress={() => submitCode(code)} />
      <TextButton
        label="Send a new code"
        isDisabled={delivery.isPending}
        onPress={() => delivery.mutate(email, { onSuccess: () => handleCodeChange('') })}
      />
    </SignInLayout>
  );
}
