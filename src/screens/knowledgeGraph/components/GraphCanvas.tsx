import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../../components/controls/IconButton';
import type { Point, Size } from '../../../domain/geometry';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/theme';
import { useGraphViewport } from '../hooks/useGraphViewport';
import type { GraphLayout } from '../logic/graphLayout';
import { findNodeAt, getGraphSelection } from '../logic/graphSelection';
import GraphLabels from './GraphLabels';
import GraphShapes from './GraphShapes';
import NodePanel from './NodePanel';

/** In screen points, so that a node is a full touch target at every scale. */
const TAP_TOLERANCE = 16;

type GraphCanvasProps = { layout: GraphLayout; bounds: Size; subjectId?: string };

export default function GraphCanvas({ layout, bounds, subjectId }: GraphCanvasProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [selectedName, setSelectedName] = useState<string>();
  const selection = useMemo(() => getGraphSelection(layout, selectedName), [layout, selectedName]);
  const { viewport, gesture, minScale, fitToScreen, focusPoint } = useGraphViewport(layout.size, {
    width: bounds.width,
    height: bounds.height - bottom,
  });

  function handleTap(tapPoint: Point): void {
    const { x, y, scale } = viewport.get();
    const position = { x: (tapPoint.x - x) / scale, y: (tapPoint.y - y) / scale };
    const node = findNodeAt(layout.nodes, position, TAP_TOLERANCE / scale);
    setSelectedName(node?.point.name);
    if (node) focusPoint(node);
  }

  function handleFit(): void {
    setSelectedName(undefined);
    fitToScreen();
  }

  const tap = Gesture.Tap()
    .withTestId('graph-tap')
    .maxDistance(TAP_TOLERANCE)
    .runOnJS(true)
    .onStart(handleTap);

  return (
    <>
      <GestureDetector gesture={Gesture.Race(gesture, tap)}>
        <View collapsable={false} style={styles.canvas}>
          <GraphShapes layout={layout} selection={selection} viewport={viewport} bounds={bounds} />
          <GraphLabels
            layout={layout}
            selection={selection}
            viewport={viewport}
            minScale={minScale}
            onActivate={setSelectedName}
          />
        </View>
      </GestureDetector>
      <View style={styles.overlay}>
        <IconButton
          icon={Maximize}
          label="Fit to screen"
          onPress={handleFit}
          style={[styles.fitButton, !selection && { bottom }]}
        />
        {selection && (
          <NodePanel
            node={selection.node}
            subjectId={subjectId}
            onClose={() => setSelectedName(undefined)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden' },
  overlay: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  fitButton: {
    alignSelf: 'flex-end',
    margin: spacing.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
