import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import SegmentedControl from '../../components/controls/SegmentedControl';
import DarkScreen from '../../components/layout/DarkScreen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import StatusMessage from '../../components/states/StatusMessage';
import { rotateCrop } from '../../domain/capture/capture';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/theme';
import PageSplitter from './components/PageSplitter';
import PhotoProgress from './components/PhotoProgress';
import SingleCrop from './components/SingleCrop';
import { useCrop } from './hooks/useCrop';
import { useCropSubmission } from './hooks/useCropSubmission';

const MODES = [
  { id: 'single', name: 'Crop one' },
  { id: 'split', name: 'Split page' },
] as const;
const TITLES = { single: 'Crop', split: 'Pick your mistakes' };

export default function CropScreen({ navigation, route }: ScreenProps<'Crop'>): ReactElement {
  const { input, field } = route.params;
  const [mode, setMode] = useState<keyof typeof TITLES>('single');
  const { crop, setCrop, isError } = useCrop(input);
  const submission = useCropSubmission(field);

  return (
    <DarkScreen>
      <ScreenHeader
        title={TITLES[mode]}
        trailing={
          crop && (
            <IconButton
              icon={RotateCw}
              label="Rotate"
              isDisabled={submission.isPending}
              onPress={() => setCrop(rotateCrop(crop))}
            />
          )
        }
      />
      {isError && (
        <StatusMessage
          mood="error"
          title="This photo didn’t open"
          message="It may be damaged, or in a format that Errata can’t read. Try another photo."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </StatusMessage>
      )}
      {!crop && !isError && <PhotoProgress message="Opening the photo…" />}
      {crop && !field && (
        <View style={styles.modes}>
          <SegmentedControl
            label="Crop mode"
            choices={MODES}
            selectedId={mode}
            onSelect={setMode}
          />
        </View>
      )}
      {crop && mode === 'single' && (
        <SingleCrop crop={crop} submission={submission} onChange={setCrop} />
      )}
      {crop && (
        <PageSplitter
          key={crop.quarterTurns}
          crop={crop}
          submission={submission}
          isVisible={mode === 'split'}
        />
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
