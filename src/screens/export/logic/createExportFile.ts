import type { FileExtension, SharedFile } from '../../../services/sharing/sharing';
import { createExportJob, type ExportContext, type ExportJob } from './exportJob';
import type { ExportRequest } from './exportRequest';
import { buildBaseName } from './fileName';
import { streamMarkdown, streamMarkdownZip } from './markdown/markdownStreams';
import { writePdf } from './pdf/writePdf';

const EXPORT_DIRECTORY = 'exports';

/** Each writer creates the temporary file at `path` and returns its URI. */
const WRITERS: Record<FileExtension, (job: ExportJob, path: string) => Promise<string>> = {
  pdf: writePdf,
  md: (job, path) => job.services.temporaryFiles.writeFile(path, streamMarkdown(job)),
  zip: (job, path) => job.services.temporaryFiles.writeFile(path, streamMarkdownZip(job)),
};

/** Writes the export as a temporary file. A failed or aborted export rejects and leaves no file. */
export async function createExportFile(
  request: ExportRequest,
  context: ExportContext,
): Promise<SharedFile> {
  const { createId, temporaryFiles } = context.services;
  // The previous export stays until now, as its recipient can read it after the share sheet closes.
  await temporaryFiles.removePath(EXPORT_DIRECTORY);

  const job = await createExportJob(request, context);
  const extension = getExtension(request);
  const name = `${buildBaseName(request, job.today)}.${extension}`;
  // An aborted job can still be printing, so each job has a directory of its own.
  const outputDirectory = `${EXPORT_DIRECTORY}/${createId()}`;

  try {
    const uri = await WRITERS[extension](job, `${outputDirectory}/${name}`);
    await job.yieldToUi();
    return { uri, name, extension };
  } catch (error) {
    await temporaryFiles.removePath(outputDirectory);
    throw error;
  }
}

function getExtension({ format, includesImages }: ExportRequest): FileExtension {
  if (format === 'pdf') return 'pdf';
  return includesImages ? 'zip' : 'md';
}
