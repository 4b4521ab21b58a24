import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import ScreenBody from '../layout/ScreenBody';
import Mascot from '../mascot/Mascot';
import type { MascotMood } from '../mascot/MascotFace';
import Text from '../Text';

type StatusMessageProps = {
  mood: MascotMood;
  title: string;
  message: string;
  /** Actions. */
  children?: ReactNode;
};

/** The body of a screen that has only a state to report, such as an error or a denied permission. */
export default function StatusMessage({
  mood,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <ScreenBody contentContainerStyle={styles.content}>
      <Mascot mood={mood} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryLabel" align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { maxWidth: 320 },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
