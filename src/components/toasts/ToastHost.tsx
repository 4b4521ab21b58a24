import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsContentHidden } from '../../app/lock/contentHiddenContext';
import { useToastStore } from '../../app/toasts/toastStore';
import { darkColors, sizes, spacing } from '../../styles/theme';
import { ColorsContext } from '../../styles/useColors';
import { useVisibleSheetCount } from '../sheets/useModalBehavior';
import { useFooterOffset, useToastStackHeight } from './toastLayout';
import ToastView from './ToastView';

/** Stacks the toasts above the tab bar or a screen's footer, and at the top while a sheet is open. */
export default function ToastHost(): ReactElement | null {
  const toasts = useToastStore((state) => state.toasts);
  const { top, bottom } = useSafeAreaInsets();
  const isSheetVisible = useVisibleSheetCount((count) => count > 0);
  const isContentHidden = useIsContentHidden();
  const bottomOffset = useFooterOffset() ?? bottom + sizes.tabBar;
  const position = isSheetVisible
    ? { top: top + spacing.lg }
    : { bottom: bottomOffset + spacing.md };

  // A toast's timeout starts when it mounts, so it waits until the app is unlocked.
  if (isContentHidden) return null;

  return (
    <View
      onLayout={({ nativeEvent }) => useToastStackHeight.setState(nativeEvent.layout.height)}
      style={[styles.stack, position]}
    >
      <ColorsContext value={darkColors}>
        {toasts.map((toast) => (
          <ToastView key={toast.id} toast={toast} />
        ))}
      </ColorsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
