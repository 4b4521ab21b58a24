import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import Icon from '../../../components/Icon';
import Row from '../../../components/layout/Row';
import MistakeRow from '../../../components/mistake/MistakeRow';
import Text from '../../../components/Text';
import type { MistakeSummary } from '../../../domain/mistake';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/theme';
import { useSwipeToDelete } from '../hooks/useSwipeToDelete';

type SwipeableMistakeRowProps = { mistake: MistakeSummary; onDelete(mistakeId: string): void };

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function SwipeableMistakeRow({ mistake, onDelete }: SwipeableMistakeRowProps): ReactElement {
  const styles = useStyles();
  const { gesture, rowStyle, isSwiping } = useSwipeToDelete(mistake.id, onDelete);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        {isSwiping && (
          <Row aria-hidden style={styles.action}>
            <Icon icon={Trash} color="onAccent" />
            <Text variant="bodyStrong" color="onAccent">
              Delete
            </Text>
          </Row>
        )}
        <Animated.View style={[styles.row, rowStyle]}>
          <MistakeRow
            mistake={mistake}
            disabled={isSwiping}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onDelete(mistake.id)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export default memo(SwipeableMistakeRow);

const useStyles = createThemedStyles((colors) => ({
  action: {
    position: 'absolute',
    inset: 1,
    justifyContent: 'flex-end',
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.negative,
  },
  row: { borderRadius: radii.card, backgroundColor: colors.card },
}));
