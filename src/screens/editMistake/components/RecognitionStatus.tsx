import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import TextButton from '../../../components/controls/TextButton';
import Notice from '../../../components/states/Notice';
import { spacing } from '../../../styles/theme';
import type { Draft } from '../logic/draft';

/** Says that nothing was recognized, or offers the recognized text with its masked lines. */
export default function RecognitionStatus(): ReactElement | null {
  const { control, setValue } = useFormContext<Draft>();
  const [problemText, rawText, recognition] = useWatch({
    control,
    name: ['problemText', 'ocrRawText', 'recognition'],
  });
  const [replacedText, setReplacedText] = useState<string | null>(null);

  function replaceText(text: string): void {
    setReplacedText(problemText);
    setValue('problemText', text, { shouldDirty: true, shouldValidate: true });
  }

  if (rawText === '') {
    return (
      recognition && (
        <View style={styles.notice}>
          <Notice icon={ScanText} tone="warning" message="No text found — type it in" />
        </View>
      )
    );
  }

  const isFullText = problemText === rawText;
  const alternativeText = isFullText ? replacedText : rawText;
  if (alternativeText === null) return null;

  return (
    <TextButton
      label={isFullText ? 'Undo full text' : 'Use the full recognized text'}
      variant="caption"
      onPress={() => replaceText(alternativeText)}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
  action: { alignSelf: 'flex-end', marginBottom: -spacing.md },
});
