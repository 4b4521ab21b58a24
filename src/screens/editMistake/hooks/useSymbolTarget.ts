import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** The text field that the symbol bar types into. */
export type SymbolTarget = { insertSymbol(symbol: string): void };

/** Holds the field that was focused last, until the keyboard closes. */
export function useSymbolTarget(): [SymbolTarget | null, (target: SymbolTarget) => void] {
  const [target, setTarget] = useState<SymbolTarget | null>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setTarget(null));
    return () => subscription.remove();
  }, []);

  return [target, setTarget];
}
