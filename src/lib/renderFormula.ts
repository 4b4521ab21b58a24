import type { RenderedFormula } from './formulaSvg';

/** Typesets `tex`, or returns null if it is invalid or too large, so that it is shown as typed. */
export type FormulaRenderer = (tex: string, isDisplay: boolean) => RenderedFormula | null;

const MAX_CACHE_SIZE = 300;

let loadedRenderer: FormulaRenderer | null = null;

/** Typesets `tex` as SVG, loading MathJax on the first call. Resolves to null for invalid TeX. */
export async function renderFormula(
  tex: string,
  isDisplay = false,
): Promise<RenderedFormula | null> {
  const render = await loadFormulaRenderer();
  return render(tex, isDisplay);
}

export async function loadFormulaRenderer(): Promise<FormulaRenderer> {
  const { convertTexToSvg } = await import('./mathJax');
  loadedRenderer ??= createCachedRenderer(convertTexToSvg);
  return loadedRenderer;
}

/** Returns the renderer once it has loaded, so that a component can typeset in its first render. */
export function getLoadedFormulaRenderer(): FormulaRenderer | null {
  return loadedRenderer;
}

function createCachedRenderer(render: FormulaRenderer): FormulaRenderer {
  const cache = new Map<string, RenderedFormula | null>();
  return (tex, isDisplay) => {
    const key = `${isDisplay}:${tex}`;
    if (!cache.has(key)) cache.set(key, render(tex, isDisplay));
    // A Map iterates in insertion order, so its first key is the oldest.
    if (cache.size > MAX_CACHE_SIZE) cache.delete(cache.keys().next().value ?? '');
    return cache.get(key) ?? null;
  };
}
