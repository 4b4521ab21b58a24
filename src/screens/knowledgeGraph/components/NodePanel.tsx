import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';

import { useMistakePages } from '../../../app/notebook/useMistakePages';
import Badge from '../../../components/Badge';
import IconButton from '../../../components/controls/IconButton';
import {
  formatWeakness,
  getWeaknessAppearance,
} from '../../../components/insights/weaknessAppearance';
import Row from '../../../components/layout/Row';
import { SurfaceContext } from '../../../components/layout/surface';
import MistakeList from '../../../components/mistake/MistakeList';
import QueryContent from '../../../components/states/QueryContent';
import Text from '../../../components/Text';
import { formatCount } from '../../../lib/format';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, durations, radii, spacing } from '../../../styles/theme';
import { PANEL_HEIGHT_FRACTION } from '../logic/graphViewport';
import type { GraphNode } from '../logic/nodeShape';

type NodePanelProps = { node: GraphNode; subjectId?: string; onClose(): void };

/** Lists a node's mistakes. Unlike a sheet, it leaves the graph interactive. */
export default function NodePanel({
  node: { point, label },
  subjectId,
  onClose,
}: NodePanelProps): ReactElement {
  const styles = useStyles();
  const pages = useMistakePages({ knowledgePoint: point.name, subjectId }, 'nextReview');

  return (
    <Animated.View
      entering={FadeInDown.duration(durations.medium)}
      exiting={FadeOutDown.duration(durations.short)}
      onAccessibilityEscape={onClose}
      style={styles.panel}
    >
      <SurfaceContext value="card">
        <Row style={styles.header}>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label.text}
            </Text>
            <Row style={styles.totals}>
              <Badge
                label={formatWeakness(point.weakness)}
                tone={getWeaknessAppearance(point.weakness).tone}
              />
              <Text variant="caption" color="secondaryLabel">
                {formatCount(point.mistakeCount, 'mistake')}
              </Text>
            </Row>
          </View>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
        <QueryContent query={pages}>
          {() => <MistakeList key={point.name} pages={pages} />}
        </QueryContent>
      </SurfaceContext>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    height: `${PANEL_HEIGHT_FRACTION * 100}%`,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 -4px 20px ${colors.shadow}`,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  titles: { flex: 1, gap: spacing.xs },
  totals: { flexWrap: 'wrap' },
}));
