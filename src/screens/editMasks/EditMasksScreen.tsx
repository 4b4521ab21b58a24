import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import BackButton from '../../components/controls/BackButton';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import type { FrameChange } from '../../components/frameEditor/frameEditing';
import FrameEditor from '../../components/frameEditor/FrameEditor';
import DarkScreen from '../../components/layout/DarkScreen';
import ScreenFooter from '../../components/layout/ScreenFooter';
import ScreenHeader from '../../components/layout/ScreenHeader';
import TranslucentMask from '../../components/photo/TranslucentMask';
import { setItem } from '../../lib/setItem';
import type { ScreenProps } from '../../navigation/routes';
import DiscardMasksSheet from './components/DiscardMasksSheet';

const NEW_MASK = { left: 0.3, top: 0.35, width: 0.4, height: 0.3 };

export default function EditMasksScreen({
  navigation,
  route,
}: ScreenProps<'EditMasks'>): ReactElement {
  const [masks, setMasks] = useState(route.params.masks);
  const [activeIndex, setActiveIndex] = useState<number | null>(null);

  function handleChange({ index, frame }: FrameChange): void {
    setMasks(setItem(masks, index, frame));
    setActiveIndex(index);
  }

  function handleRemove(): void {
    setMasks(masks.filter((_mask, index) => index !== activeIndex));
    setActiveIndex(null);
  }

  function handleDone(): void {
    navigation.popTo('EditMistake', { photoEdit: { field: 'imageMasks', masks } }, { merge: true });
  }

  return (
    <DarkScreen>
      <ScreenHeader
        title="Cover answers"
        leading={<BackButton variant="close" />}
        trailing={
          <IconButton
            icon={Trash}
            label="Remove cover"
            isDisabled={activeIndex === null}
            onPress={handleRemove}
          />
        }
      />
      <FrameEditor
        image={route.params.image}
        frames={masks}
        activeIndex={activeIndex}
        hint="Drag over an answer to hide it during review. Tap a cover to adjust or remove it."
        renderFrame={(index) => (
          <TranslucentMask
            role="radio"
            aria-label={`Cover ${index + 1}`}
            aria-checked={index === activeIndex}
            onPress={() => setActiveIndex(index)}
            style={StyleSheet.absoluteFill}
          />
        )}
        onChange={handleChange}
      />
      <ScreenFooter style={styles.footer}>
        <Button
          label="Add cover"
          icon={Plus}
          variant="neutral"
          onPress={() => handleChange({ index: masks.length, frame: NEW_MASK })}
        />
        <Button label="Done" onPress={handleDone} style={styles.primaryAction} />
      </ScreenFooter>
      <DiscardMasksSheet hasChanges={masks !== route.params.masks} />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  primaryAction: { flexGrow: 1 },
});
