import { describeDocument } from '../documentText';
import { type Entry, readEntries } from '../entries';
import { type PdfJob, renderArticle, renderHeader, renderPart } from './htmlBlocks';
import { renderPlaceholder, renderSolutionSteps } from './htmlText';

const HEADER_BLANKS = '<p class="blanks"><span>Name</span><span>Score</span></p>';
const WORK_AREA = '<div class="work-area"><p class="blanks"><span>Answer</span></p></div>';

/** Renders masked problems with room to work, and then the answers from a new page. */
export async function renderPracticeSheet(job: PdfJob): Promise<string> {
  const problems: string[] = [];
  const answers: string[] = [];
  for await (const entry of readEntries(job)) {
    problems.push(await renderProblem(job, entry));
    answers.push(await renderAnswer(job, entry));
  }

  const { title } = job.request;
  const details = describeDocument(job, 'problem');
  return `${HEADER_BLANKS}${renderHeader('Errata practice sheet', title, details)}${problems.join('')}
    <section class="answer-key">${renderHeader(title, 'Answers', details)}${answers.join('')}</section>`;
}

async function renderProblem(job: PdfJob, entry: Entry): Promise<string> {
  const problem = await renderPart(job, entry, 'problem', entry.imageMasks);
  return renderArticle(entry, [problem, WORK_AREA]);
}

async function renderAnswer(job: PdfJob, entry: Entry): Promise<string> {
  const answer = await renderPart(job, entry, 'answer');
  const solution = renderSolutionSteps(entry.analysis?.solutionSteps ?? [], job.renderFormula);
  return renderArticle(
    entry,
    answer || solution ? [answer, solution] : [renderPlaceholder('No answer saved.')],
  );
}
