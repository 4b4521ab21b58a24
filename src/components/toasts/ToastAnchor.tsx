import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../../styles/theme';
import { useLayoutSize } from '../layout/useLayoutSize';
import { useFooterOffset } from './toastLayout';

/** Measures the footer around it, so that toasts appear above its buttons. */
export default function ToastAnchor(): ReactElement {
  const isFocused = useIsFocused();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const offset = size && size.height + (hasTabBar ? sizes.tabBar + bottom : 0);

  useEffect(() => {
    if (!isFocused) return;
    useFooterOffset.setState(offset);
    return () => useFooterOffset.setState(null);
  }, [isFocused, offset]);

  return <View onLayout={handleLayout} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
