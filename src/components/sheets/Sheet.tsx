import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { type ReactElement, use, useState } from 'react';

import SheetPanel, { type SheetContentProps } from './SheetPanel';

export type SheetVisibilityProps = { isOpen: boolean; onClose(): void };

/**
 * A bottom sheet, shown while its screen is focused. It renders in `SheetHost` instead of a native
 * modal, so that the lock screen covers it and a system picker can open while it closes.
 *
 * `children` are mounted only while it is visible. Keep the state of a text field inside them:
 * props reach them one render late.
 */
export default function Sheet({
  isOpen,
  ...props
}: SheetVisibilityProps & SheetContentProps): ReactElement | null {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const isVisible = useIsFocused() && isOpen;
  const [isMounted, setIsMounted] = useState(false);

  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel isVisible={isVisible} onHidden={() => setIsMounted(false)} {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
