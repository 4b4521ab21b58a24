import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import TextButton from '../../../components/controls/TextButton';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import Text from '../../../components/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/theme';

type EditorHeaderProps = { title: string; progress?: string };

export default function EditorHeader({ title, progress }: EditorHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={title}
      leading={
        <TextButton
          label="Cancel"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          onPress={navigation.goBack}
        />
      }
      trailing={
        progress !== undefined && (
          <Text
            variant="caption"
            color="secondaryLabel"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {progress}
          </Text>
        )
      }
    />
  );
}
