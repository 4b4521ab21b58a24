import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/theme';
import { SurfaceContext } from '../layout/surface';
import Text from '../Text';
import { useModalBehavior } from './useModalBehavior';
import { useSheetMotion } from './useSheetMotion';

export type SheetContentProps = {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  actions?: ReactNode;
};

type SheetPanelProps = SheetContentProps & {
  isVisible: boolean;
  onClose(): void;
  onHidden(): void;
};

export default function SheetPanel({
  title,
  message,
  children,
  actions,
  ...visibility
}: SheetPanelProps): ReactElement {
  const { isVisible, onClose } = visibility;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { backdropStyle, panelStyle, dragGesture, handleLayout } = useSheetMotion(visibility);
  useModalBehavior(isVisible, onClose);

  return (
    <View aria-hidden={!isVisible} style={[styles.overlay, !isVisible && styles.closing]}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: top + spacing.xl }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          onLayout={handleLayout}
          style={[styles.panel, { paddingBottom: Math.max(bottom, spacing.lg) }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <SurfaceContext value="card">
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {message !== undefined && <Text color="secondaryLabel">{message}</Text>}
              {children}
            </ScrollView>
            {actions && <View style={styles.actions}>{actions}</View>}
          </SurfaceContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'box-only' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: 10 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.separator,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
