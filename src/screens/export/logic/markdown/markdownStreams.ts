import { strToU8 } from 'fflate';

import { getImagePath } from '../../../../domain/images';
import { describeDocument } from '../documentText';
import { type Entry, ENTRY_PARTS, getEntryPart, readEntries } from '../entries';
import type { ExportJob } from '../exportJob';
import { buildBaseName } from '../fileName';
import { getArchivedPhotoPath, renderMarkdownEntry } from './markdownEntry';
import { escapeMarkdown } from './markdownText';
import { type ArchivedFile, streamZip } from './streamZip';

export async function* streamMarkdown(job: ExportJob): AsyncGenerator<Uint8Array> {
  yield encodeHeader(job);
  for await (const entry of readEntries(job)) yield encodeEntry(job, entry);
}

/** Yields a zip file that holds the Markdown document and its `images` directory. */
export async function* streamMarkdownZip(job: ExportJob): AsyncGenerator<Uint8Array> {
  for await (const chunk of streamZip(readArchivedFiles(job))) {
    yield chunk;
    await job.yieldToUi();
  }
}

/** Yields each photo as it is read, and then the document, so that only text stays in memory. */
async function* readArchivedFiles(job: ExportJob): AsyncGenerator<ArchivedFile> {
  const documentChunks = [encodeHeader(job)];

  for await (const entry of readEntries(job)) {
    documentChunks.push(encodeEntry(job, entry));
    for (const part of ENTRY_PARTS) {
      const { image } = getEntryPart(entry, part);
      if (!image?.size) continue;
      const bytes = await job.services.documentStore.readFile(getImagePath(image.id, 'full'));
      yield { path: getArchivedPhotoPath(entry, part), chunks: [bytes] };
    }
  }
  yield { path: `${buildBaseName(job.request, job.today)}.md`, chunks: documentChunks };
}

function encodeHeader(job: ExportJob): Uint8Array {
  return strToU8(`# ${escapeMarkdown(job.request.title)}\n\n${describeDocument(job, 'mistake')}\n`);
}

function encodeEntry(job: ExportJob, entry: Entry): Uint8Array {
  return strToU8(renderMarkdownEntry(entry, job.request.includesImages));
}
