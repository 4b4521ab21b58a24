import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../app/core/servicesContext';
import { getImagePath, type StoredImage } from '../../domain/images';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/theme';
import Icon from '../Icon';

type ThumbnailProps = { image: StoredImage | null; isHidden: boolean };

export default function Thumbnail({ image, isHidden }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { documentStore } = useServices();
  const photoIcon = isHidden ? EyeOff : CloudDownload;

  return (
    <View aria-hidden style={styles.frame}>
      {image?.size && !isHidden ? (
        <Image
          source={documentStore.getUri(getImagePath(image.id, 'thumbnail'))}
          recyclingKey={image.id}
          // A disk cache would keep a copy of the photo after its deletion.
          cachePolicy="memory"
          contentPosition="top left"
          style={styles.image}
        />
      ) : (
        <Icon icon={image ? photoIcon : Type} size={22} color="secondaryLabel" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  image: { width: '100%', height: '100%' },
}));
