import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeWeakPoint } from '../../../components/insights/weaknessAppearance';
import Text from '../../../components/Text';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { chartColors } from '../../../styles/theme';
import { getNodeFrame, type GraphNode, LABEL_PADDING } from '../logic/nodeShape';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type NodeTextProps = { node: GraphNode; isDimmed: boolean; onActivate(name: string): void };

/** A node's count and name. Only screen readers activate it; the canvas handles touches. */
function NodeText({ node, isDimmed, onActivate }: NodeTextProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      accessible
      role="button"
      aria-label={describeWeakPoint(node.point)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(node.point.name)}
      style={[styles.node, getNodeFrame(node)]}
    >
      <View style={[styles.circle, { height: 2 * node.radius }]}>
        <Text variant="control" allowFontScaling={false} style={!isDimmed && styles.count}>
          {node.point.mistakeCount}
        </Text>
      </View>
      <Text
        variant="caption"
        align="center"
        color={isDimmed ? 'secondaryLabel' : 'label'}
        allowFontScaling={false}
        numberOfLines={node.label.lineCount}
        style={styles.label}
      >
        {node.label.text}
      </Text>
    </View>
  );
}

export default memo(NodeText);

const useStyles = createThemedStyles((colors) => ({
  node: { position: 'absolute', alignItems: 'center', gap: LABEL_PADDING },
  circle: { justifyContent: 'center' },
  count: { color: chartColors.label },
  label: {
    flexShrink: 0,
    paddingHorizontal: 2,
    borderRadius: 6,
    backgroundColor: colors.background,
    opacity: 0.92,
  },
}));
