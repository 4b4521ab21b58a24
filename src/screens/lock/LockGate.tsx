import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { type FocusEvent, View } from 'react-native';

import { AuthenticateProvider } from '../../app/lock/authenticateContext';
import { useAppLock } from '../../app/lock/useAppLock';
import Mascot from '../../components/mascot/Mascot';
import { createThemedStyles } from '../../styles/createThemedStyles';
import LockScreen from './LockScreen';

/** Hides `children` behind the lock. They stay mounted, so unlocking returns to any open draft. */
export default function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isLocked, isContentHidden, lastResult, authenticate, requestUnlock } = useAppLock();

  // A hidden field can still get focus, from `autoFocus` or a hardware keyboard.
  function handleContentFocus(event: FocusEvent): void {
    if (isLocked) event.target.blur();
  }

  return (
    <AuthenticateProvider value={authenticate}>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        onFocus={handleContentFocus}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        {children}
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
