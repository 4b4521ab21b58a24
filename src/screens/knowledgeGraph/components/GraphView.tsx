import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../../components/layout/useLayoutSize';
import Text from '../../../components/Text';
import type { KnowledgeGraph } from '../../../domain/weakness';
import { formatCount } from '../../../lib/format';
import { spacing } from '../../../styles/theme';
import { useColors } from '../../../styles/useColors';
import { useGraphLayout } from '../hooks/useGraphLayout';
import GraphCanvas from './GraphCanvas';
import GraphLegend from './GraphLegend';

type GraphViewProps = { graph: KnowledgeGraph; subjectId?: string };

export default function GraphView({ graph, subjectId }: GraphViewProps): ReactElement {
  const colors = useColors();
  const layout = useGraphLayout(graph);
  const [bounds, handleLayout] = useLayoutSize();

  return (
    <>
      <GraphLegend />
      {graph.totalPointCount > graph.points.length && (
        <Text variant="caption" color="secondaryLabel" align="center" style={styles.limitNote}>
          Showing the {graph.points.length} largest of {formatCount(graph.totalPointCount, 'topic')}
        </Text>
      )}
      <View testID="graph-bounds" onLayout={handleLayout} style={styles.bounds}>
        {layout && bounds ? (
          <GraphCanvas layout={layout} bounds={bounds} subjectId={subjectId} />
        ) : (
          <View style={styles.progress}>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Text color="secondaryLabel">Arranging your topics…</Text>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  limitNote: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  bounds: { flex: 1, overflow: 'hidden' },
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
