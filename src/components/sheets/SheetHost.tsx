import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVisibleSheetCount } from './useModalBehavior';

/** Renders every open `Sheet` above `children`. */
export default function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useVisibleSheetCount((count) => count > 0);

  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
