import type { PageSetup } from '../../../../services/printer/printer';
import { lightColors as colors } from '../../../../styles/theme';

// The printer's web view has only the system's fonts, and falls back to them for CJK text.
const SERIF = 'Charter, "Bitstream Charter", "Noto Serif", Georgia, serif';
const SANS_SERIF = '-apple-system, Roboto, "Noto Sans", "Helvetica Neue", Arial, sans-serif';

const TEXT_RULES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  body { font: 10.5pt/1.5 ${SERIF}; color: ${colors.label}; overflow-wrap: anywhere; }
  p { white-space: pre-wrap; }
  svg { max-width: 100%; }
  ol { padding-left: 15pt; }
  li + li { margin-top: 2pt; }
  li::marker { font: 700 8.5pt ${SANS_SERIF}; color: ${colors.secondaryLabel}; }
  header { padding-bottom: 10pt; border-bottom: 1.5pt solid; }
  h1 { margin: 4pt 0 2pt; font: 800 24pt/1.2 ${SANS_SERIF}; letter-spacing: -0.3pt; }
  h2 { font: 700 11.5pt/17pt ${SANS_SERIF}; }
  h3, .caption { font: 700 8.5pt/16pt ${SANS_SERIF}; break-after: avoid; }
  .caption { color: ${colors.accent}; }
  .details, .blanks { font: 8.5pt/12pt ${SANS_SERIF}; color: ${colors.secondaryLabel}; }
  .display { margin: 6pt 0; text-align: center; }
  .placeholder { font-style: italic; color: ${colors.secondaryLabel}; }
`;

// Content that can span pages uses floats, because WebKit does not paginate flex or grid layouts.
const ENTRY_RULES = `
  article { margin-top: 16pt; padding-left: 30pt; }
  /* The first article may break, so that a long one does not leave the header alone on a page. */
  article + article, .heading, .columns, .answer, .work-area { break-inside: avoid; }
  article > p { font-size: 11.5pt; }
  /* Unlike a float, this keeps the number before its entry in the text of the PDF. */
  .number {
    height: 0; margin-left: -30pt; font: 800 11.5pt/17pt ${SANS_SERIF}; color: ${colors.accent};
  }
  /* An inline block never breaks, so a photo and its masks stay on one page. */
  figure { display: inline-block; position: relative; vertical-align: top; max-width: 100%; margin-top: 8pt; }
  img { display: block; width: 100%; border-radius: 4pt; outline: 0.75pt solid ${colors.separator}; }
  .masks { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .masks rect { fill: ${colors.card}; stroke: ${colors.outline}; vector-effect: non-scaling-stroke; }
`;

const NOTEBOOK_RULES = `
  .notebook article + article { padding-top: 14pt; border-top: 0.75pt solid ${colors.outline}; }
  .heading { margin-bottom: 8pt; break-after: avoid; }
  .columns { display: flex; gap: 8pt; }
  .answer { flex: 1; min-width: 0; margin-top: 10pt; padding: 5pt 10pt 8pt; border-radius: 6pt; }
  .wrong { background: ${colors.negativeContainer}; }
  .wrong h3 { color: ${colors.negative}; }
  .correct { background: ${colors.positiveContainer}; }
  .correct h3 { color: ${colors.positive}; }
  .field { margin-top: 10pt; padding-left: 62pt; }
  .field h3 { float: left; margin-left: -52pt; color: ${colors.secondaryLabel}; }
  .analysis { margin-top: 10pt; border-left: 1.5pt solid ${colors.accentMuted}; }
  .analysis .caption { padding-left: 8.5pt; }
  .analysis .field { margin: 3pt 0 0 -1.5pt; }
`;

const PRACTICE_SHEET_RULES = `
  .blanks { float: right; }
  .blanks span { margin-left: 12pt; }
  .blanks span::after {
    content: ''; display: inline-block; width: 44pt; margin-left: 4pt; border-bottom: 0.75pt solid;
  }
  .blanks span:first-child::after { width: 140pt; }
  .work-area {
    position: relative; height: 124pt; margin-top: 8pt;
    border: 0.75pt dashed ${colors.outline}; border-radius: 6pt;
  }
  .work-area .blanks { position: absolute; right: 12pt; bottom: 8pt; }
  .answer-key { break-before: page; }
  .answer-key article + article {
    margin-top: 8pt; padding-top: 8pt; border-top: 0.75pt solid ${colors.separator};
  }
  .answer-key ol { margin-top: 2pt; font-size: 9.5pt; color: ${colors.secondaryLabel}; }
`;

export function buildStyleSheet({ width, height, margin }: PageSetup): string {
  const pageRule = `@page {
    size: ${width}pt ${height}pt;
    margin: ${margin}pt;
    @bottom-right { content: counter(page); font: 8.5pt ${SANS_SERIF}; }
  }`;
  return pageRule + TEXT_RULES + ENTRY_RULES + NOTEBOOK_RULES + PRACTICE_SHEET_RULES;
}
