import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Mistake } from '../../domain/mistake';
import { spacing } from '../../styles/theme';
import { useIsLargeText } from '../../styles/useIsLargeText';
import StoredPhoto from '../photo/StoredPhoto';
import AnswerTile from './AnswerTile';

const MAX_SIDE_BY_SIDE_LENGTH = 40;

/** The wrong answer beside the correct one, or above it when either is long. Null with neither. */
export default function AnswerComparison({ mistake }: { mistake: Mistake }): ReactElement | null {
  const isLargeText = useIsLargeText();
  const { wrongAnswer, correctAnswer, answerImage } = mistake;
  const hasCorrectAnswer = correctAnswer !== '' || answerImage !== null;
  if (wrongAnswer === '' && !hasCorrectAnswer) return null;

  const isStacked =
    isLargeText ||
    answerImage !== null ||
    Math.max(wrongAnswer.length, correctAnswer.length) > MAX_SIDE_BY_SIDE_LENGTH;
  return (
    <View style={styles.tiles}>
      {wrongAnswer !== '' && (
        <AnswerTile
          icon={X}
          title="My answer"
          tone="negative"
          text={wrongAnswer}
          isFullWidth={isStacked}
        />
      )}
      {hasCorrectAnswer && (
        <AnswerTile
          icon={Check}
          title="Correct"
          tone="positive"
          text={correctAnswer}
          isFullWidth={isStacked}
        >
          {answerImage && <StoredPhoto image={answerImage} label="Photo of the correct answer" />}
        </AnswerTile>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
