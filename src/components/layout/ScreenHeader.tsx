import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../styles/theme';
import BackButton from '../controls/BackButton';
import Text from '../Text';
import Row from './Row';

type ScreenHeaderProps = { title?: string; leading?: ReactNode; trailing?: ReactNode };

/** The header of a pushed screen. `leading` is a back button unless it is given. */
export default function ScreenHeader({
  title,
  leading = <BackButton />,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Row style={styles.side}>{leading}</Row>
      {title !== undefined && (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Row style={[styles.side, styles.trailing]}>{trailing}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  side: { flex: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
