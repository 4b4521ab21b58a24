import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import ScreenFooter from '../layout/ScreenFooter';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * A footer that replaces the button just pressed. It ignores touches at first, so that the second
 * tap of a double tap does not press its buttons.
 */
export default function GuardedFooter({ children }: { children: ReactNode }): ReactElement {
  const [isInteractive, setIsInteractive] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return <ScreenFooter style={!isInteractive && styles.inert}>{children}</ScreenFooter>;
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
