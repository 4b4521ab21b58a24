import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import ToneTile, { type ToneTileProps } from './ToneTile';

export type AnswerChoice<Answer> = ToneTileProps & { answer: Answer };

type AnswerButtonsProps<Answer> = {
  choices: AnswerChoice<Answer>[];
  onAnswer(answer: Answer): void;
};

export default function AnswerButtons<Answer extends string>({
  choices,
  onAnswer,
}: AnswerButtonsProps<Answer>): ReactElement {
  return (
    <View style={styles.buttons}>
      {choices.map(({ answer, ...tile }) => (
        <Touchable
          key={answer}
          aria-label={`${tile.title}, ${tile.caption}`}
          onPress={() => onAnswer(answer)}
          style={styles.button}
        >
          <ToneTile titleVariant="button" {...tile} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
