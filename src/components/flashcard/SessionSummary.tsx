import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { durations, spacing, type Tone } from '../../styles/theme';
import Button from '../controls/Button';
import Row from '../layout/Row';
import ScreenBody from '../layout/ScreenBody';
import Mascot from '../mascot/Mascot';
import Text from '../Text';
import GuardedFooter from './GuardedFooter';
import ToneTile from './ToneTile';

type SessionSummaryProps = {
  title: string;
  message: string;
  answerCounts: { label: string; tone: Tone; count: number }[];
  /** A button above "Done". */
  secondaryAction: ReactNode;
  children?: ReactNode;
};

/** The finished screen of a review or a practice. */
export default function SessionSummary({
  title,
  message,
  answerCounts,
  secondaryAction,
  children,
}: SessionSummaryProps): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <ScreenBody contentContainerStyle={styles.body}>
        <View style={styles.heading}>
          <Animated.View entering={ZoomIn.duration(durations.medium)}>
            <Mascot mood="success" />
          </Animated.View>
          <Text role="heading" variant="largeTitle" align="center">
            {title}
          </Text>
          <Text color="secondaryLabel" align="center">
            {message}
          </Text>
        </View>
        <Row>
          {answerCounts.map(({ label, tone, count }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${count}`}
              style={styles.count}
            >
              <ToneTile title={String(count)} titleVariant="title" caption={label} tone={tone} />
            </View>
          ))}
        </Row>
        {children}
      </ScreenBody>
      <GuardedFooter>
        {secondaryAction}
        <Button label="Done" onPress={navigation.goBack} />
      </GuardedFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  count: { flex: 1 },
});
