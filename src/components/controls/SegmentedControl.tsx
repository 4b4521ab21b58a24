import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/theme';
import Text from '../Text';
import type { ChoiceProps } from './ChoiceChips';
import Touchable from './Touchable';

const SEGMENT_INSET = 3;

export default function SegmentedControl<Id>({
  label,
  choices,
  selectedId,
  onSelect,
}: ChoiceProps<Id> & { label: string }): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(({ id, name }) => (
        <Touchable
          key={String(id)}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={styles.touchTarget}
        >
          <View style={[styles.segment, id === selectedId && styles.selected]}>
            <Text
              variant="control"
              color={id === selectedId ? 'label' : 'secondaryLabel'}
              align="center"
            >
              {name}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.fill },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.card, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
