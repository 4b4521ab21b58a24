import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../styles/theme';
import Text from '../Text';
import Row from './Row';

type TabHeaderProps = { title: string; children?: ReactNode };

/** The large title of a tab, followed by its actions. */
export default function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Text
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
