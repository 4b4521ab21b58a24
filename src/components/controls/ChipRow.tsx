import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';

type ChipRowProps = {
  children: ReactNode;
  /** `scroll` keeps one line, which runs under the screen margins. */
  overflow?: 'scroll' | 'wrap';
};

export default function ChipRow({ children, overflow = 'scroll' }: ChipRowProps): ReactElement {
  if (overflow === 'wrap') return <View style={styles.wrapped}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
