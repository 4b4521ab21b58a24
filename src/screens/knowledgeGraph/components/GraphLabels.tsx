import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { toTransform } from '../../../components/gestures/usePanZoom';
import Text from '../../../components/Text';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { durations } from '../../../styles/theme';
import { MIN_DETAIL_SCALE, selectOverviewNodes } from '../logic/graphViewport';
import { getLabelFrame } from '../logic/nodeShape';
import type { GraphLayerProps } from './GraphShapes';
import NodeText from './NodeText';

type GraphLabelsProps = GraphLayerProps & { minScale: number; onActivate(name: string): void };

/**
 * Native text over the canvas, because a Skia font has no fallback for other scripts. When zoomed
 * out, only the largest nodes have a label, at a constant size.
 */
export default function GraphLabels({
  layout,
  selection,
  viewport,
  minScale,
  onActivate,
}: GraphLabelsProps): ReactElement {
  const styles = useStyles();
  const overviewNodes = useMemo(
    () => (minScale < MIN_DETAIL_SCALE ? selectOverviewNodes(layout, minScale) : []),
    [layout, minScale],
  );

  const isDetailed = useDerivedValue(() => viewport.get().scale >= MIN_DETAIL_SCALE);
  const detailOpacity = useDerivedValue(() =>
    withTiming(isDetailed.get() ? 1 : 0, { duration: durations.short }),
  );
  const contentStyle = useAnimatedStyle(() => ({ transform: toTransform(viewport.get()) }));
  const detailStyle = useAnimatedStyle(() => ({ opacity: detailOpacity.get() }));
  const overviewStyle = useAnimatedStyle(() => ({
    opacity: 1 - detailOpacity.get(),
    transform: [{ scale: 1 / viewport.get().scale }],
  }));

  return (
    <Animated.View style={[styles.content, layout.size, contentStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, detailStyle]}>
        {layout.nodes.map((node) => (
          <NodeText
            key={node.point.name}
            node={node}
            isDimmed={selection?.unrelatedNodes.has(node) ?? false}
            onActivate={onActivate}
          />
        ))}
      </Animated.View>
      {overviewNodes.map((node) => (
        <Animated.View
          key={node.point.name}
          aria-hidden
          style={[styles.overviewLabel, getLabelFrame(node), overviewStyle]}
        >
          <Text
            variant="badge"
            align="center"
            allowFontScaling={false}
            numberOfLines={node.label.lineCount}
            style={styles.overviewText}
          >
            {node.label.text}
          </Text>
        </Animated.View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  overviewLabel: {
    position: 'absolute',
    alignItems: 'center',
    transformOrigin: 'top',
    pointerEvents: 'none',
  },
  overviewText: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
