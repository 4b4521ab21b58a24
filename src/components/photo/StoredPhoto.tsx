import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';

import { useServices } from '../../app/core/servicesContext';
import type { StoredImage } from '../../domain/images';
import { getStoredImageFile } from '../../services/storedImages';
import Touchable from '../controls/Touchable';
import Notice from '../states/Notice';
import MaskedPhoto, { type MaskedPhotoProps } from './MaskedPhoto';

type StoredPhotoProps = Omit<MaskedPhotoProps, 'image'> & { image: StoredImage };

/** A photo of the notebook. A tap opens it for zooming, with the same masks. */
export default function StoredPhoto({
  image: { id, size },
  ...props
}: StoredPhotoProps): ReactElement {
  const navigation = useNavigation();
  const { documentStore } = useServices();
  if (!size) {
    return <Notice icon={CloudDownload} tone="neutral" message="This photo hasn’t synced yet." />;
  }

  const image = getStoredImageFile(documentStore, id, size);
  return (
    <Touchable
      aria-label={props.label}
      accessibilityHint="Opens the photo for zooming"
      // Android would otherwise apply the pressed opacity to each mask, and show the answer under it.
      needsOffscreenAlphaCompositing
      onPress={() => navigation.navigate('Photo', { image, masks: props.masks })}
    >
      <MaskedPhoto image={image} {...props} />
    </Touchable>
  );
}
