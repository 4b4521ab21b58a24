import { Canvas, Circle, Group, Points } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { toTransform, type Viewport } from '../../../components/gestures/usePanZoom';
import { getWeaknessAppearance } from '../../../components/insights/weaknessAppearance';
import type { Point, Size } from '../../../domain/geometry';
import { useColors } from '../../../styles/useColors';
import type { GraphLayout } from '../logic/graphLayout';
import type { GraphSelection } from '../logic/graphSelection';

const UNRELATED_NODE_OPACITY = 0.28;
const SELECTION_RING_GAP = 4;
/** Above this count the edges become translucent, so that they do not hide the nodes. */
const MAX_OPAQUE_EDGE_COUNT = 60;

export type GraphLayerProps = {
  layout: GraphLayout;
  selection: GraphSelection | null;
  viewport: SharedValue<Viewport>;
};

export default function GraphShapes({
  layout,
  selection,
  viewport,
  bounds,
}: GraphLayerProps & { bounds: Size }): ReactElement {
  const colors = useColors();
  const transform = useDerivedValue(() => toTransform(viewport.get()));
  const edgeEndpoints = useMemo(() => listEndpoints(layout.edges), [layout]);

  return (
    <Canvas style={bounds}>
      <Group transform={transform}>
        <Points
          mode="lines"
          points={edgeEndpoints}
          strokeWidth={1.5}
          color={selection ? colors.separator : colors.outline}
          opacity={getEdgeOpacity(layout.edges.length)}
        />
        {selection && (
          <Group color={colors.illustration} strokeWidth={2.5}>
            <Points
              mode="lines"
              points={listEndpoints(selection.edges)}
              opacity={getEdgeOpacity(selection.edges.length)}
            />
            <Circle
              cx={selection.node.x}
              cy={selection.node.y}
              r={selection.node.radius + SELECTION_RING_GAP}
              style="stroke"
            />
          </Group>
        )}
        {layout.nodes.map((node) => (
          <Group key={node.point.name}>
            {/* Hides the edges behind a translucent circle. */}
            <Circle cx={node.x} cy={node.y} r={node.radius + 2} color={colors.background} />
            <Circle
              cx={node.x}
              cy={node.y}
              r={node.radius}
              color={getWeaknessAppearance(node.point.weakness).color}
              opacity={selection?.unrelatedNodes.has(node) ? UNRELATED_NODE_OPACITY : 1}
            />
          </Group>
        ))}
      </Group>
    </Canvas>
  );
}

function listEndpoints(edges: GraphLayout['edges']): Point[] {
  return edges.flat().map(({ x, y }) => ({ x, y }));
}

function getEdgeOpacity(edgeCount: number): number {
  return Math.min(Math.sqrt(MAX_OPAQUE_EDGE_COUNT / edgeCount), 1);
}
