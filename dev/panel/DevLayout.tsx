import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../src/styles/createThemedStyles';

const MIN_DESKTOP_WIDTH = 900;

type DevLayoutProps = { panel: ReactNode; children: ReactNode };

/**
 * In a desktop browser, shows the app at phone size beside the panel. Elsewhere the app fills the
 * window, and a handle on its left edge opens the panel.
 */
export default function DevLayout({ panel, children }: DevLayoutProps): ReactElement {
  const styles = useStyles();
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH && Platform.OS === 'web';
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={[styles.fill, isDesktop && styles.desktop]}>
      <View style={isDesktop ? styles.phoneFrame : styles.fill}>{children}</View>
      {(isDesktop || isPanelOpen) && (
        <View style={isDesktop ? styles.sidePanel : styles.overlayPanel}>{panel}</View>
      )}
      {!isDesktop && (
        <Pressable
          role="button"
          aria-label="Toggle dev panel"
          hitSlop={12}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.handle}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    padding: 16,
    backgroundColor: colors.separator,
  },
  phoneFrame: {
    width: 390,
    height: 844,
    maxHeight: '100%',
    borderRadius: 32,
    overflow: 'hidden',
    backgroundColor: colors.background,
    boxShadow: '0 20px 60px rgba(14, 17, 32, 0.25)',
  },
  sidePanel: { width: 320, maxHeight: '100%' },
  overlayPanel: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: 24,
    paddingVertical: 64,
    backgroundColor: colors.separator,
  },
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 8,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.outline,
  },
}));
