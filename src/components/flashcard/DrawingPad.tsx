import { Canvas, Path } from '@shopify/react-native-skia';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { sizes, spacing } from '../../styles/theme';
import { useColors } from '../../styles/useColors';
import TextButton from '../controls/TextButton';
import Icon from '../Icon';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Text from '../Text';
import DotGrid from './DotGrid';
import { useDrawing } from './useDrawing';

/**
 * Fills the free height of the question side. Once read-only, it is cropped to its drawing and
 * lets touches scroll, or is removed when it is empty.
 */
export default function DrawingPad({ isReadOnly }: { isReadOnly: boolean }): ReactElement | null {
  const colors = useColors();
  const { path, maxY, gesture, clearDrawing } = useDrawing(!isReadOnly);
  if (isReadOnly && maxY === null) return null;

  return (
    <Card style={[styles.card, !isReadOnly && styles.expanded]}>
      <Row gap="xs" style={styles.header}>
        <Icon icon={PencilLine} size={16} color="secondaryLabel" />
        <Text variant="caption" color="secondaryLabel" style={styles.title}>
          {isReadOnly ? 'Your work' : 'Work it out'}
        </Text>
        {!isReadOnly && (
          <TextButton
            label="Clear"
            variant="caption"
            color="secondaryLabel"
            isDisabled={maxY === null}
            onPress={clearDrawing}
          />
        )}
      </Row>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Drawing area"
          style={isReadOnly ? { height: (maxY ?? 0) + spacing.xl } : styles.editableArea}
        >
          <DotGrid />
          <Canvas style={StyleSheet.absoluteFill}>
            <Path
              path={path}
              color={colors.label}
              style="stroke"
              strokeWidth={2.5}
              strokeCap="round"
              strokeJoin="round"
            />
          </Canvas>
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  expanded: { flexGrow: 1 },
  header: { minHeight: sizes.touchTarget, paddingLeft: spacing.lg, paddingRight: spacing.md },
  title: { flex: 1 },
  editableArea: { flexGrow: 1, minHeight: 180 },
});
