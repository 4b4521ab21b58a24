import type { Analysis } from '../../../../domain/analysis';
import { describeClassification, describeDocument, describeSchedule } from '../documentText';
import { type Entry, readEntries } from '../entries';
import { type PdfJob, renderArticle, renderHeader, renderPart } from './htmlBlocks';
import { convertToHtml, escapeHtml, renderSolutionSteps } from './htmlText';

const MAX_SIDE_BY_SIDE_LENGTH = 160;

/** Renders every field of each mistake, with its analysis. Photos are not masked. */
export async function renderNotebook(job: PdfJob): Promise<string> {
  const articles: string[] = [];
  for await (const entry of readEntries(job)) articles.push(await renderEntry(job, entry));

  const header = renderHeader(
    'Errata notebook',
    job.request.title,
    describeDocument(job, 'mistake'),
  );
  return `<section class="notebook">${header}${articles.join('')}</section>`;
}

async function renderEntry(job: PdfJob, entry: Entry): Promise<string> {
  const heading = `<div class="heading">
    <h2>${escapeHtml(entry.subject.name)}</h2>
    <p class="details">${escapeHtml(describeClassification(entry))}</p>
    <p class="details">${escapeHtml(describeSchedule(entry))}</p>
  </div>`;

  return renderArticle(entry, [
    heading,
    await renderPart(job, entry, 'problem'),
    await renderAnswers(job, entry),
    renderField('Notes', convertToHtml(entry.notes, job.renderFormula)),
    entry.analysis ? renderAnalysis(job, entry.analysis) : '',
  ]);
}

async function renderAnswers(job: PdfJob, entry: Entry): Promise<string> {
  const { wrongAnswer, correctAnswer, answerImage } = entry;
  const isSideBySide =
    answerImage === null &&
    Math.max(wrongAnswer.length, correctAnswer.length) <= MAX_SIDE_BY_SIDE_LENGTH;
  const answers =
    renderField('My answer', convertToHtml(wrongAnswer, job.renderFormula), 'answer wrong') +
    renderField('Correct answer', await renderPart(job, entry, 'answer'), 'answer correct');

  return isSideBySide ? `<div class="columns">${answers}</div>` : answers;
}

function renderAnalysis({ renderFormula }: PdfJob, analysis: Analysis): string {
  return `<section class="analysis">
    <p class="caption">AI analysis</p>
    ${renderField('Cause', convertToHtml(analysis.cause, renderFormula))}
    ${renderField('Solution', renderSolutionSteps(analysis.solutionSteps, renderFormula))}
    ${renderField('Topics', convertToHtml(analysis.knowledgePoints.join(', '), renderFormula))}
    ${renderField('Practice', convertToHtml(analysis.suggestion, renderFormula))}
  </section>`;
}

function renderField(label: string, html: string, className = 'field'): string {
  return html === '' ? '' : `<div class="${className}"><h3>${label}</h3>${html}</div>`;
}
