import { createContext, use } from 'react';

import { type Colors, lightColors } from './theme';

/** `SystemColorsProvider` sets it, and a subtree such as the camera screen can override it. */
export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return use(ColorsContext);
}
