import { type ReactElement, useEffect, useState } from 'react';

import { useTemporaryImages } from '../../app/capture/useTemporaryImages';
import Screen from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import NewMistakeEditor from './components/NewMistakeEditor';
import StoredMistakeEditor from './components/StoredMistakeEditor';

export default function EditMistakeScreen({
  navigation,
  route,
}: ScreenProps<'EditMistake'>): ReactElement {
  const { mistakeId, problems = [] } = route.params;
  const [isClosing, setIsClosing] = useState(false);
  const closingProps = { isClosing, onClose: () => setIsClosing(true) };
  useTemporaryImages();

  // Navigates only after the render that turns off the discard confirmation.
  useEffect(() => {
    if (!isClosing) return;
    // A new mistake also closes the camera and crop screens under it.
    if (mistakeId === undefined) navigation.popToTop();
    else navigation.goBack();
  }, [isClosing, mistakeId, navigation]);

  return (
    <Screen>
      {mistakeId === undefined ? (
        <NewMistakeEditor problems={problems} {...closingProps} />
      ) : (
        <StoredMistakeEditor mistakeId={mistakeId} {...closingProps} />
      )}
    </Screen>
  );
}
