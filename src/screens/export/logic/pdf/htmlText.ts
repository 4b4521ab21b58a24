import { buildParagraphs, type Paragraph } from '../../../../components/formula/formulaLayout';
import { parseSourceSegments } from '../../../../domain/formulas';
import type { FormulaRenderer } from '../../../../lib/formula/renderFormula';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Converts text to paragraphs with its formulas as SVG. An invalid formula prints as typed. */
export function convertToHtml(text: string, renderFormula: FormulaRenderer): string {
  return buildParagraphs(parseSourceSegments(text), renderFormula).map(renderParagraph).join('');
}

export function renderSolutionSteps(steps: string[], renderFormula: FormulaRenderer): string {
  const items = steps.map((step) => `<li>${convertToHtml(step, renderFormula)}</li>`);
  return items.length > 0 ? `<ol>${items.join('')}</ol>` : '';
}

export function renderPlaceholder(text: string): string {
  return `<p class="placeholder">${escapeHtml(text)}</p>`;
}

function renderParagraph({ items, isDisplay }: Paragraph): string {
  const html = items
    .map((item) => (typeof item === 'string' ? escapeHtml(item) : item.svg))
    .join('');
  return isDisplay ? `<p class="display">${html}</p>` : `<p dir="auto">${html || '<br>'}</p>`;
}
