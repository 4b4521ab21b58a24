import { parseFormulaSegments } from '../formulas';
import { operandSymbols, operatorSymbols } from './texSymbols';

/** Returns the next argument of a command, already converted. */
type ArgumentReader = () => string;

const SCRIPT_ALPHABETS = {
  '^': { plain: '0123456789+−=()nix∘′', script: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁿⁱˣ°′' },
  _: { plain: '0123456789+−=()nix', script: '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₙᵢₓ' },
};

const TEXT_COMMAND = /^\\(?:text(?:bf|it|rm)?|mbox)\{([^]*)\}$/;
const TOKEN = /\\(?:text(?:bf|it|rm)?|mbox)\{[^{}\\$]*\}|\\[a-zA-Z]+ ?|_{2,}|\\?[^]/gu;
const CHEMISTRY = /\\ce\{((?:[^{}]|\{[^{}]*\})*)\}/g;
const LAYOUT_MARKUP =
  /\\begin\{array\}\{[^{}]*\}|\\(?:begin|end|color|textcolor|[hv]space|[hv]?phantom|label)\{[^{}]*\}|\\(?:left|right)\./g;
const STYLE_COMMAND =
  /^(?:left|right|middle|[bB]igg?[lr]?|(?:math|text|over|under|wide)\w*|\w+style|(?:no)?limits|operatorname|boldsymbol|boxed|[bx]?cancel|vec|hat|bar|tilde|d?dot|rm|bf|it|mbox|hline|ce|pu|!)$/;
const SPACING_COMMAND = /^(?:q?quad|[,;:>]|)$/;

/** Replaces each formula in `text` with a Unicode reading, such as `x² ≤ 1/2`. */
export function convertFormulasToPlainText(text: string): string {
  if (!/[$\\]/.test(text)) return text;
  return parseFormulaSegments(text)
    .map(({ type, value }) => (type === 'formula' ? convertTex(value) : value))
    .join('');
}

function convertTex(tex: string): string {
  const tokens = simplifyTex(tex).match(TOKEN) ?? [];
  // Reading right to left converts arguments before their command, without recursion.
  const outerGroups: string[][] = [];
  let group: string[] = [];
  const readArgument = (): string => {
    while (group.at(-1) === ' ') group.pop();
    return group.pop()?.trim() ?? '';
  };

  for (const token of tokens.reverse()) {
    if (token === '}') {
      outerGroups.push(group);
      group = [];
    } else if (token === '{') {
      const content = group.reverse().join('');
      group = outerGroups.pop() ?? [];
      group.push(content);
    } else {
      const converted = convertToken(token, readArgument);
      if (converted) group.push(converted);
    }
  }
  return normalizeSpaces(group.reverse().join(''));
}

function normalizeSpaces(text: string): string {
  return text
    .replace(/([\p{L}\p{N})])\t+(?=[\p{L}\d√])/gu, '$1 ')
    .replace(/\t/g, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Adds tabs, which `normalizeSpaces` turns into spaces only between operands: `a sin x`, `2 1/3`. */
function addOptionalSpaces(text: string): string {
  return `\t${text}\t`;
}

/** Rewrites the constructs that have a syntax of their own as commands with brace arguments. */
function simplifyTex(tex: string): string {
  return tex
    .replace(/\s+/g, ' ')
    .replace(/ ?\\\\(?:\[\d+\w\w\])?/g, '; ')
    .replace(CHEMISTRY, (_match, equation: string) => `{${convertChemistryToTex(equation)}}`)
    .replace(/\\sqrt ?\[([^[\]]*)\]/g, '^{$1}\\sqrt ')
    .replace(/\\not ?(=|\\in\b)/g, (_match, relation) => (relation === '=' ? '≠' : '∉'))
    .replace(/\\begin\{[pb]matrix\} ?/g, '[')
    .replace(/ ?\\end\{[pb]matrix\}/g, ']')
    .replace(LAYOUT_MARKUP, '');
}

function convertChemistryToTex(equation: string): string {
  return equation
    .replace(/([>=])\[([^[\]]*)\]/g, '$1($2)')
    .replace(/<=>/g, '⇌')
    .replace(/<->/g, '↔')
    .replace(/->/g, '→')
    .replace(/<-/g, '←')
    .replace(/ \^(?= |$)/g, '↑')
    .replace(/ v(?= |$)/g, '↓')
    .replace(/([A-Za-z)\]])(\d+)/g, '$1_{$2}')
    .replace(/\^(\d+[+-]?)/g, '^{$1}')
    .replace(/([A-Za-z)\]}])([+-])(?= |$|\(aq)/g, '$1^{$2}');
}

function convertToken(token: string, readArgument: ArgumentReader): string {
  if (token === '^' || token === '_') return convertScript(token, readArgument());
  if (token === '-') return '−';
  if (token === '&' || token === '~') return ' ';
  if (!token.startsWith('\\')) return token;
  return TEXT_COMMAND.exec(token)?.[1] ?? convertCommand(token.slice(1).trim(), readArgument);
}

function convertCommand(name: string, readArgument: ArgumentReader): string {
  if (name.endsWith('frac')) {
    return addOptionalSpaces(`${wrapOperand(readArgument())}/${wrapOperand(readArgument())}`);
  }
  if (name.endsWith('binom')) return `C(${readArgument()}, ${readArgument()})`;
  if (name === 'sqrt') return `√${wrapOperand(readArgument())}\t`;
  if (name === 'over') return '/';
  if (name === 'xrightarrow') return ` →(${readArgument()}) `;
  if (name === 'pmod') return ` (mod ${readArgument()})`;
  if (STYLE_COMMAND.test(name)) return '';
  if (SPACING_COMMAND.test(name)) return ' ';
  const operator = operatorSymbols.get(name);
  if (operator) return ` ${operator} `;
  // Functions such as `\sin`, escaped characters and unknown commands read as their name.
  return operandSymbols.get(name) ?? (name.length > 1 ? addOptionalSpaces(name) : name);
}

function convertScript(marker: '^' | '_', argument: string): string {
  const { plain, script } = SCRIPT_ALPHABETS[marker];
  let converted = '';
  for (const character of argument) {
    if (character === ' ') continue;
    if (!plain.includes(character)) return `${marker}${wrapOperand(argument)}\t`;
    converted += script.charAt(plain.indexOf(character));
  }
  return converted;
}

/** Parenthesizes `operand` unless it is a single number, symbol or word. */
function wrapOperand(operand: string): string {
  const isAtomic = /^√?(?:[\d.]*|[dΔ∂]?.|\p{Ll}{3,}|\p{Lo}+)[\p{No}\p{Lm}]*$/u.test(operand);
  return isAtomic ? operand : `(${operand})`;
}
