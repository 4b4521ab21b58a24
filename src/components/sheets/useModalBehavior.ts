import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { create } from 'zustand';

export const useVisibleSheetCount = create<number>()(() => 0);

/** While `isVisible`, hides the screen from screen readers and takes over Android's back button. */
export function useModalBehavior(isVisible: boolean, onClose: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useLayoutEffect(() => {
    if (!isVisible) return;
    useVisibleSheetCount.setState((count) => count + 1);
    return () => useVisibleSheetCount.setState((count) => count - 1);
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isVisible]);
}
