import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { INVALID_EMAIL_MESSAGE } from '../../app/account/describeAccountError';
import { finishSignInRequest } from '../../app/account/signInRequest';
import Button from '../../components/controls/Button';
import TextButton from '../../components/controls/TextButton';
import TextField from '../../components/controls/TextField';
import Text from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import SignInLayout from './components/SignInLayout';
import { useCodeDelivery } from './hooks/useCodeDelivery';

const formSchema = z.object({
  email: z.string().normalize('NFKC').trim().toLowerCase().pipe(z.email(INVALID_EMAIL_MESSAGE)),
});

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(formSchema),
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const delivery = useCodeDelivery((message) => setError('email', { message }));

  useEffect(
    () => navigation.addListener('beforeRemove', () => finishSignInRequest(false)),
    [navigation],
  );

  const handleSend = handleSubmit(({ email }) => {
    if (delivery.isPending) return;
    delivery.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  });

  return (
    <SignInLayout heading="What’s your email?">
      <Text color="secondaryLabel">
        An account lets you use AI and share Errata Plus between your devices. We’ll email you a
        code, so there’s no password.
      </Text>
      <TextField
        label="Email"
        placeholder="you@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => handleSend()}
      />
      <Button label="Send code" isLoading={delivery.isPending} onPress={handleSend} />
      <TextButton
        label="How we use your data"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </SignInLayout>
  );
}
