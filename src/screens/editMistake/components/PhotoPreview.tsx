import { useNavigation } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import Touchable from '../../../components/controls/Touchable';
import MaskedPhoto from '../../../components/photo/MaskedPhoto';
import Text from '../../../components/Text';
import type { CroppedPhoto, PhotoField } from '../../../domain/capture/capture';
import { spacing } from '../../../styles/theme';
import type { Draft } from '../logic/draft';
import RemovableMasks from './RemovableMasks';

export const PHOTO_NAMES = { image: 'photo', answerImage: 'answer photo' };

const PHOTO_LABELS = { image: 'Photo of the problem', answerImage: 'Photo of the correct answer' };
const MAX_PHOTO_HEIGHT = 240;

type PhotoPreviewProps = { field: PhotoField; photo: CroppedPhoto; onChangeRequest(): void };

export default function PhotoPreview({
  field,
  photo: { file, crop },
  onChangeRequest,
}: PhotoPreviewProps): ReactElement {
  const navigation = useNavigation();
  const masks = useWatch<Draft, 'imageMasks'>({ name: 'imageMasks' });
  const canHaveMasks = field === 'image';
  const handleZoom = (): void => navigation.navigate('Photo', { image: file });

  return (
    <View style={styles.container}>
      {field === 'answerImage' && (
        <Text variant="caption" color="secondaryLabel">
          Answer photo
        </Text>
      )}
      <MaskedPhoto image={file} label={PHOTO_LABELS[field]} maxHeight={MAX_PHOTO_HEIGHT}>
        <Touchable
          aria-label={`Enlarge ${PHOTO_NAMES[field]}`}
          onPress={handleZoom}
          style={StyleSheet.absoluteFill}
        />
        {canHaveMasks && <RemovableMasks />}
      </MaskedPhoto>
      {canHaveMasks && masks.length > 0 && (
        <Text variant="caption" color="secondaryLabel" align="center">
          Hidden during review. Tap a cover to remove it.
        </Text>
      )}
      <ChipRow>
        {canHaveMasks && (
          <Chip
            label="Cover answers"
            icon={EyeOff}
            onPress={() => navigation.navigate('EditMasks', { image: file, masks })}
          />
        )}
        <Chip
          label="Crop"
          icon={Crop}
          onPress={() => navigation.navigate('Crop', { input: crop, field })}
        />
        <Chip label="Zoom" icon={ZoomIn} onPress={handleZoom} />
        <Chip label={`Change ${PHOTO_NAMES[field]}`} icon={RefreshCw} onPress={onChangeRequest} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
