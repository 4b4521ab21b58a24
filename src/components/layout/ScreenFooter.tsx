import { NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/theme';
import ToastAnchor from '../toasts/ToastAnchor';

/** Holds a screen's primary action above the home indicator. */
export default function ScreenFooter({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The lock and recovery screens are outside the navigator, and show no toasts.
  const isInNavigator = use(NavigationRouteContext) !== undefined;

  return (
    <View
      style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.lg) }, style]}
      {...props}
    >
      {isInNavigator && <ToastAnchor />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
