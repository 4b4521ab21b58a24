import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { SheetVisibilityProps } from './Sheet';

type SheetControls = { open(): void; close(): void; props: SheetVisibilityProps };

/** Holds the visibility of one sheet. Spread `props` on it. */
export function useSheet(): SheetControls {
  const [isOpen, setIsOpen] = useState(false);

  return useMemo(() => {
    function open(): void {
      Keyboard.dismiss();
      setIsOpen(true);
    }
    const close = (): void => setIsOpen(false);
    return { open, close, props: { isOpen, onClose: close } };
  }, [isOpen]);
}
