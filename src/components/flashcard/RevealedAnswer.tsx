import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Mistake } from '../../domain/mistake';
import { durations, spacing } from '../../styles/theme';
import TextButton from '../controls/TextButton';
import AnswerComparison from '../mistake/AnswerComparison';
import Notice from '../states/Notice';
import { useAnnouncement } from '../states/useAnnouncement';

type RevealedAnswerProps = { mistake: Mistake; onLayout(event: LayoutChangeEvent): void };

export default function RevealedAnswer({ mistake, onLayout }: RevealedAnswerProps): ReactElement {
  const navigation = useNavigation();
  useAnnouncement('Answer shown');

  return (
    <Animated.View
      entering={FadeIn.duration(durations.medium)}
      onLayout={onLayout}
      style={styles.answer}
    >
      <AnswerComparison mistake={mistake} />
      {mistake.correctAnswer === '' && mistake.answerImage === null && (
        <Notice icon={Info} tone="neutral" message="No correct answer saved.">
          <TextButton
            label="Add it"
            variant="control"
            color="label"
            onPress={() => navigation.navigate('EditMistake', { mistakeId: mistake.id })}
          />
        </Notice>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ answer: { gap: spacing.sm } });
