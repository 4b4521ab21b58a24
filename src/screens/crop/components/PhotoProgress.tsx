import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import RotatedPhoto from '../../../components/frameEditor/RotatedPhoto';
import Card from '../../../components/layout/Card';
import { useLayoutSize } from '../../../components/layout/useLayoutSize';
import Text from '../../../components/Text';
import { type PhotoCrop, rotateSize } from '../../../domain/capture/capture';
import { fitSize } from '../../../domain/geometry';
import { darkColors, sizes, spacing } from '../../../styles/theme';

/** About the height of the toolbar and the footer, so that the photo barely moves when they appear. */
const CONTROLS_HEIGHT = sizes.touchTarget + sizes.button + spacing.md + spacing.lg;

type PhotoProgressProps = { message: string; crop?: PhotoCrop };

/** A spinner, over the source of `crop` when it is given. */
export default function PhotoProgress({ message, crop }: PhotoProgressProps): ReactElement {
  const [bounds, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={styles.stage}>
      {crop && bounds && (
        <RotatedPhoto
          image={crop.source}
          quarterTurns={crop.quarterTurns}
          displaySize={fitSize(rotateSize(crop.source, crop.quarterTurns), bounds)}
        />
      )}
      <Card accessible role="progressbar" aria-label={message}>
        <ActivityIndicator aria-hidden color={darkColors.accent} />
        <Text variant="bodyStrong" align="center">
          {message}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xl,
    marginBottom: spacing.xl + CONTROLS_HEIGHT,
  },
});
