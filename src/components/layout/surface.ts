import { createContext, use } from 'react';

import { useColors } from '../../styles/useColors';

/** The color behind the current subtree. */
export const SurfaceContext = createContext<'background' | 'card'>('background');

/** Returns the fill that sets a card or a control apart from the surface behind it. */
export function useRaisedColor(): string {
  const colors = useColors();
  return use(SurfaceContext) === 'card' ? colors.inset : colors.card;
}
