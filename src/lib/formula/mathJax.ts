import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html';
import { HTMLMathItem } from 'mathjax-full/js/handlers/html/HTMLMathItem';
import { TeX } from 'mathjax-full/js/input/tex';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration';
import 'mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration';
import { mathjax } from 'mathjax-full/js/mathjax';
import { SVG } from 'mathjax-full/js/output/svg';

import { createStandaloneSvg, type RenderedFormula } from './formulaSvg';

type ParsedFormula = HTMLMathItem<LiteElement, unknown, unknown>;

/** The defaults of `MathDocument.convert`, in pixels. */
const METRICS = { em: 16, ex: 8, containerWidth: 640, lineWidth: 1e6, scale: 1 };

/** Typesetting blocks the JS thread, for a time that grows faster than the length. */
const MAX_TEX_LENGTH = 1000;
/** Commands that set raw attributes, outlive their formula or allocate any number of columns. */
const UNSUPPORTED_COMMAND =
  /\\(?:mmlToken|DeclareMathOperator)|align(?:ed)?at\*?\s*\}[^{]*\{\s*\d{3}/;

RegisterHTMLHandler(liteAdaptor({ cjkCharWidth: 0.9, unknownCharWidth: 0.5 }));

const texInput = new TeX<LiteElement, unknown, unknown>({
  packages: ['base', 'ams', 'boldsymbol', 'cancel', 'configmacros', 'mhchem', 'textmacros'],
  macros: {
    degree: '{}^\\circ',
    // The built-in arrow is rotated, and `createStandaloneSvg` only translates and scales.
    cancelto: ['{\\cancel{#2}}^{#1}', 2],
    // A fixed color would be illegible in one of the two appearances.
    color: ['', 1],
    textcolor: ['{#2}', 2],
    // Built-in labels persist between formulas, and built-in tags need the page width.
    label: ['', 1],
    tag: ['\\qquad\\text{(#1)}', 1],
  },
  maxMacros: 1000,
  formatError: (_inputJax: unknown, error: unknown) => {
    throw error;
  },
});

const mathDocument = mathjax.document('', {
  InputJax: texInput,
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** Returns null if `tex` is invalid. Use `renderFormula`, which defers this module. */
export function parseTex(tex: string, isDisplay: boolean): ParsedFormula | null {
  if (tex.length > MAX_TEX_LENGTH || UNSUPPORTED_COMMAND.test(tex)) return null;
  try {
    const formula = new HTMLMathItem(normalizeTex(tex), texInput, isDisplay);
    formula.metrics = METRICS;
    formula.compile(mathDocument);
    return formula;
  } catch {
    return null;
  }
}

/** Takes about as long as `parseTex`, so a caller can halve its longest task by separating them. */
export function drawFormula(formula: ParsedFormula): RenderedFormula | null {
  try {
    formula.typeset(mathDocument);
    return createStandaloneSvg(formula.typesetRoot.children[0] as LiteElement);
  } catch {
    return null;
  }
}

/** Reads `%` as a percent sign, not a comment, `___` as a blank and a bare `\\` as a line break. */
function normalizeTex(tex: string): string {
  const escapedTex = tex.replace(/\\?%/g, '\\%').replace(/(?:\\?_){2,}/g, '\\underline{\\qquad}');
  const hasBareLineBreak = tex.includes('\\\\') && !tex.includes('\\begin');
  return hasBareLineBreak ? `\\displaylines{${escapedTex}}` : escapedTex;
}
