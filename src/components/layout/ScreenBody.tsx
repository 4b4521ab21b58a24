import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../styles/theme';

type ScreenBodyProps = ScrollViewProps & { hasFloatingButton?: boolean; ref?: Ref<ScrollView> };

/** The scrolling part of a screen: a stack of cards inside the screen margins. */
export default function ScreenBody({
  hasFloatingButton = false,
  contentContainerStyle,
  ...props
}: ScreenBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: hasFloatingButton ? sizes.floatingButtonClearance : bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
