import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../../styles/theme';
import type { SymbolTarget } from '../hooks/useSymbolTarget';
import DraftPhotoField from './DraftPhotoField';
import DraftTextField from './DraftTextField';
import { FOOTER_HEIGHT } from './EditorFooter';
import ErrorTypeField from './ErrorTypeField';
import RecognitionStatus from './RecognitionStatus';
import SubjectField from './SubjectField';
import TagsField from './TagsField';

type DraftFieldsProps = { onTextFocus(target: SymbolTarget): void };

export default function DraftFields({ onTextFocus }: DraftFieldsProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();

  function handleScrollRequest(top: number): void {
    scrollViewRef.current?.scrollTo({ y: top - spacing.lg, animated: !isMotionReduced });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={FOOTER_HEIGHT + spacing.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <DraftPhotoField name="image" />
      <View>
        <DraftTextField
          name="problemText"
          label="Problem"
          placeholder="What was the question?"
          autoCorrect={false}
          onFocus={onTextFocus}
          style={styles.tallInput}
        />
        <RecognitionStatus />
      </View>
      <SubjectField onScrollRequest={handleScrollRequest} />
      <View style={styles.answers}>
        <DraftTextField
          name="wrongAnswer"
          label="My wrong answer"
          onFocus={onTextFocus}
          {...answerProps}
        />
        <DraftTextField
          name="correctAnswer"
          label="Correct answer"
          onFocus={onTextFocus}
          {...answerProps}
        />
      </View>
      <DraftPhotoField name="answerImage" />
      <ErrorTypeField />
      <TagsField />
      <DraftTextField
        name="notes"
        label="Notes"
        placeholder="What will you do differently?"
        onFocus={onTextFocus}
        style={styles.tallInput}
      />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  tallInput: { minHeight: 72 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1, flexBasis: 160 },
});

// The keyboard would turn the answer "x = 5" into "X = 5".
const answerProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  containerStyle: styles.answer,
} as const;
