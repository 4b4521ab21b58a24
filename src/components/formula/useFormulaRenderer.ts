import { useEffect, useState } from 'react';

import {
  type FormulaRenderer,
  getLoadedFormulaRenderer,
  loadFormulaRenderer,
} from '../../lib/renderFormula';

/** Loads MathJax and returns its renderer, or null until it is available. */
export function useFormulaRenderer(): FormulaRenderer | null {
  const [renderer, setRenderer] = useState(getLoadedFormulaRenderer);

  useEffect(() => {
    if (renderer) return;
    void loadFormulaRenderer().then((loadedRenderer) => setRenderer(() => loadedRenderer));
  }, [renderer]);

  return renderer;
}
