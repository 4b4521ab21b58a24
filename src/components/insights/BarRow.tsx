import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import { useIsLargeText } from '../../styles/useIsLargeText';
import Touchable from '../controls/Touchable';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

type BarRowProps = {
  /** Read by screen readers instead of the row's content. */
  label: string;
  /** The text before the bar. */
  children: ReactNode;
  textWidth: DimensionValue;
  fraction: number;
  color: string;
  value: string;
  onPress(): void;
};

/** One row of a horizontal bar chart. */
export default function BarRow({
  label,
  children,
  textWidth,
  fraction,
  color,
  value,
  onPress,
}: BarRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <View style={{ width: isLargeText ? '100%' : textWidth }}>{children}</View>
      <ProgressBar fraction={fraction} color={color} />
      <Text variant="control" align="right" style={styles.value}>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 6,
  },
  value: { minWidth: 38 },
});
