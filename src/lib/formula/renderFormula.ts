import { Mutex } from 'async-mutex';

import { yieldToEventLoop } from '../chunks';
import type { RenderedFormula } from './formulaSvg';
import type * as MathJax from './mathJax';

/** Typesets `tex`, or returns null if it is invalid or too large, so that it is shown as typed. */
export type FormulaRenderer = (tex: string, isDisplay: boolean) => RenderedFormula | null;

type FormulaSource = { value: string; isDisplay: boolean };

const MAX_CACHE_SIZE = 300;

/** A formula costs its length plus this. One unit is about 0.12 ms without a JIT compiler. */
const FORMULA_BASE_COST = 15;
const MAX_COST_PER_TASK = 90;

const cache = new Map<string, RenderedFormula | null>();
/** Timers that are due together can run in one task, so deferred formulas take turns. */
const deferredFormulaMutex = new Mutex();
let mathJax: typeof MathJax | null = null;
let currentTaskCost = 0;

/** Typesets `tex` as SVG, loading MathJax on the first call. Resolves to null for invalid TeX. */
export async function renderFormula(
  tex: string,
  isDisplay = false,
): Promise<RenderedFormula | null> {
  const { parseTex, drawFormula } = await loadMathJax();
  const key = getCacheKey(tex, isDisplay);
  return deferredFormulaMutex.runExclusive(async () => {
    if (!cache.has(key)) {
      await yieldToEventLoop();
      const parsedFormula = parseTex(tex, isDisplay);
      await yieldToEventLoop();
      cacheFormula(key, parsedFormula && drawFormula(parsedFormula));
    }
    return cache.get(key) ?? null;
  });
}

/** Typesets `formulas` over several tasks, until `signal` is aborted. Returns a renderer for them. */
export async function prerenderFormulas(
  formulas: FormulaSource[],
  signal?: AbortSignal,
): Promise<FormulaRenderer> {
  // One text can have more formulas than the cache holds.
  const results = new Map<string, RenderedFormula | null>();
  for (const { value, isDisplay } of formulas) {
    if (signal?.aborted) break;
    results.set(getCacheKey(value, isDisplay), await renderFormula(value, isDisplay));
  }
  return (tex, isDisplay) => results.get(getCacheKey(tex, isDisplay)) ?? null;
}

export async function loadFormulaRenderer(): Promise<FormulaRenderer> {
  return createRenderer(await loadMathJax());
}

/**
 * Returns a renderer if MathJax has loaded and the current task has time left for `formulas`, so
 * that a component can typeset them in its first render.
 */
export function reserveFormulaRenderer(formulas: FormulaSource[]): FormulaRenderer | null {
  const cost = formulas
    .filter(({ value, isDisplay }) => !cache.has(getCacheKey(value, isDisplay)))
    .reduce((sum, { value }) => sum + FORMULA_BASE_COST + value.length, 0);
  if (!mathJax || currentTaskCost + cost > MAX_COST_PER_TASK) return null;

  currentTaskCost += cost;
  void Promise.resolve().then(() => (currentTaskCost = 0));
  return createRenderer(mathJax);
}

async function loadMathJax(): Promise<typeof MathJax> {
  mathJax ??= await import('./mathJax');
  return mathJax;
}

function createRenderer({ parseTex, drawFormula }: typeof MathJax): FormulaRenderer {
  return (tex, isDisplay) => {
    const key = getCacheKey(tex, isDisplay);
    if (!cache.has(key)) {
      const parsedFormula = parseTex(tex, isDisplay);
      cacheFormula(key, parsedFormula && drawFormula(parsedFormula));
    }
    return cache.get(key) ?? null;
  };
}

function cacheFormula(key: string, formula: RenderedFormula | null): void {
  cache.set(key, formula);
  // A Map iterates in insertion order, so its first key is the oldest.
  if (cache.size > MAX_CACHE_SIZE) cache.delete(cache.keys().next().value ?? '');
}

function getCacheKey(tex: string, isDisplay: boolean): string {
  return `${isDisplay}:${tex}`;
}
