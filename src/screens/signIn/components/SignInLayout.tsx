import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import Screen from '../../../components/layout/Screen';
import ScreenBody from '../../../components/layout/ScreenBody';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import Text from '../../../components/Text';

type SignInLayoutProps = { heading: string; children: ReactNode };

export default function SignInLayout({ heading, children }: SignInLayoutProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>
        <ScreenHeader title="Sign in" />
        <ScreenBody>
          <Text role="heading" variant="largeTitle">
            {heading}
          </Text>
          {children}
        </ScreenBody>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
