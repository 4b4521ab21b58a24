import { useNavigation } from '@react-navigation/native';

import { createEmitter } from '../../lib/createEmitter';

const signInResults = createEmitter<boolean>();

/** Settles the open request, if there is one. The sign-in screens call it. */
export const finishSignInRequest = signInResults.emit;

/** Returns a function that opens sign-in, and resolves to whether the user completed it. */
export function useSignInRequest(): () => Promise<boolean> {
  const navigation = useNavigation();

  return () =>
    new Promise((resolve) => {
      const unsubscribe = signInResults.subscribe((isSignedIn) => {
        unsubscribe();
        resolve(isSignedIn);
      });
      navigation.navigate('SignIn');
    });
}
