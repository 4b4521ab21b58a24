import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { type FocusEvent, type PointerEvent, View } from 'react-native';

import { AuthenticateProvider } from '../../app/lock/authenticateContext';
import { ContentHiddenProvider } from '../../app/lock/contentHiddenContext';
import { useAppLock } from '../../app/lock/useAppLock';
import Mascot from '../../components/mascot/Mascot';
import { createThemedStyles } from '../../styles/createThemedStyles';
import LockScreen from './LockScreen';

/** `pointerEvents` stops neither `autoFocus` nor a hardware keyboard, whose Enter key is a click. */
const KEYBOARD_BLOCKING_PROPS = {
  onFocus: (event: FocusEvent) => event.target.blur(),
  onClickCapture: (event: PointerEvent) => event.stopPropagation(),
};

/** Hides `children` behind the lock. They stay mounted, so unlocking returns to any open draft. */
export default function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isLocked, isContentHidden, lastResult, authenticate, requestUnlock } = useAppLock();

  return (
    <AuthenticateProvider value={authenticate}>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.content, isContentHidden && styles.hidden]}
        {...(isLocked && KEYBOARD_BLOCKING_PROPS)}
      >
        <ContentHiddenProvider value={isContentHidden}>{children}</ContentHiddenProvider>
      </View>
      {isContentHidden && (
        <View style={styles.overlay}>
          <StatusBar style="auto" />
          {isLocked ? (
            <LockScreen lastResult={lastResult} onRetry={requestUnlock} />
          ) : (
            <View style={styles.cover}>
              <Mascot mood="idle" />
            </View>
          )}
        </View>
      )}
    </AuthenticateProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views, and with them their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
