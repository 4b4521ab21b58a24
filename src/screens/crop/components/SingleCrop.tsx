import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import FrameEditor from '../../../components/frameEditor/FrameEditor';
import type { PhotoCrop } from '../../../domain/capture/capture';
import { darkColors } from '../../../styles/theme';
import type { CropSubmission } from '../hooks/useCropSubmission';
import CropFooter from './CropFooter';

type SingleCropProps = {
  crop: PhotoCrop;
  submission: CropSubmission;
  onChange(crop: PhotoCrop): void;
};

export default function SingleCrop({ crop, submission, onChange }: SingleCropProps): ReactElement {
  return (
    <>
      <FrameEditor
        image={crop.source}
        quarterTurns={crop.quarterTurns}
        frames={[crop.frame]}
        activeIndex={0}
        hint="Drag the corners, or draw around the part to keep."
        hasBackdrop
        renderFrame={() => <View style={styles.outline} />}
        onChange={({ frame }) => onChange({ ...crop, frame })}
      />
      <CropFooter label="Continue" crops={[crop]} submission={submission} />
    </>
  );
}

const styles = StyleSheet.create({
  outline: { flex: 1, borderWidth: 2, borderColor: darkColors.illustration },
});
