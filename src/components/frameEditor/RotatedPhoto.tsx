import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { rotateSize } from '../../domain/capture/capture';
import type { Size } from '../../domain/geometry';
import type { ImageFile } from '../../domain/images';

type RotatedPhotoProps = { image: ImageFile; quarterTurns: number; displaySize: Size };

/** Centers the photo in its parent. `displaySize` is its size after the rotation. */
export default function RotatedPhoto({
  image,
  quarterTurns,
  displaySize,
}: RotatedPhotoProps): ReactElement {
  return (
    <View style={styles.container}>
      <Image
        source={image.uri}
        accessible
        accessibilityLabel="Your photo"
        cachePolicy="none"
        style={[
          rotateSize(displaySize, quarterTurns),
          { transform: [{ rotate: `${quarterTurns * 90}deg` }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
