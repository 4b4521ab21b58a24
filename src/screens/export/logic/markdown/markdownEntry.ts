import type { Analysis } from '../../../../domain/analysis';
import {
  describeClassification,
  describeSchedule,
  EXCLUDED_PHOTO_TEXT,
  UNSYNCED_PHOTO_TEXT,
} from '../documentText';
import { type Entry, type EntryPart, getEntryPart } from '../entries';
import { convertToMarkdown, escapeMarkdown } from './markdownText';

/** Returns the path of a photo in the zip file, such as `images/12-problem.jpg`. */
export function getArchivedPhotoPath(entry: Entry, part: EntryPart): string {
  return `images/${entry.number}-${part}.jpg`;
}

export function renderMarkdownEntry(entry: Entry, includesImages: boolean): string {
  const markdown = joinBlocks([
    `## ${entry.number}. ${escapeMarkdown(entry.subject.name)}`,
    `${escapeMarkdown(describeClassification(entry))}  \n${describeSchedule(entry)}`,
    renderSection('### Problem', renderPart(entry, 'problem', includesImages)),
    renderSection('### My answer', convertToMarkdown(entry.wrongAnswer)),
    renderSection('### Correct answer', renderPart(entry, 'answer', includesImages)),
    renderSection('### Notes', convertToMarkdown(entry.notes)),
    renderSection('### AI analysis', entry.analysis ? renderAnalysis(entry.analysis) : ''),
  ]);
  return `\n${markdown}\n`;
}

function renderPart(entry: Entry, part: EntryPart, includesImages: boolean): string {
  const { text, image } = getEntryPart(entry, part);
  const markdown = convertToMarkdown(text);
  if (!image) return markdown;
  if (!includesImages) return markdown || `_${EXCLUDED_PHOTO_TEXT}_`;

  const photo = `![Photo of the ${part}](${getArchivedPhotoPath(entry, part)})`;
  return joinBlocks([markdown, image.size ? photo : `_${UNSYNCED_PHOTO_TEXT}_`]);
}

function renderAnalysis({ cause, solutionSteps, knowledgePoints, suggestion }: Analysis): string {
  return joinBlocks([
    renderSection('#### Cause', convertToMarkdown(cause)),
    renderSection('#### Solution', solutionSteps.map(renderStep).join('\n')),
    renderSection('#### Topics', convertToMarkdown(knowledgePoints.join(', '))),
    renderSection('#### Practice', convertToMarkdown(suggestion)),
  ]);
}

function renderStep(step: string, index: number): string {
  const marker = `${index + 1}. `;
  return marker + convertToMarkdown(step).replace(/\n/g, `\n${' '.repeat(marker.length)}`);
}

function renderSection(heading: string, body: string): string {
  return body === '' ? '' : joinBlocks([heading, body]);
}

function joinBlocks(blocks: string[]): string {
  return blocks.filter((block) => block !== '').join('\n\n');
}
