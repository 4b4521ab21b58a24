import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Frame } from '../../domain/geometry';
import type { ImageFile } from '../../domain/images';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/theme';
import PhotoMask from './PhotoMask';

export type MaskedPhotoProps = {
  image: ImageFile;
  label: string;
  /** In fractions of the image's size. */
  masks?: Frame[];
  /** Shown on a mask that is large enough for it. */
  maskCaption?: string;
  maxHeight?: number;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
};

/** A whole photo at its own aspect ratio, under opaque masks. */
export default function MaskedPhoto({
  image,
  label,
  masks = [],
  maskCaption,
  maxHeight = 360,
  children,
}: MaskedPhotoProps): ReactElement {
  const styles = useStyles();
  const aspectRatio = image.width / image.height;

  return (
    <View style={[styles.container, { maxWidth: maxHeight * aspectRatio }]}>
      <Image
        source={image.uri}
        accessible
        accessibilityLabel={label}
        cachePolicy="memory"
        style={{ aspectRatio }}
      />
      {masks.map((mask, index) => (
        <PhotoMask key={index} frame={mask} caption={maskCaption} />
      ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
