import { getAnalyses } from '../../../database/analyses/analyses';
import { getMistakes } from '../../../database/mistakes/mistakeDetails';
import type { Analysis } from '../../../domain/analysis';
import type { StoredImage } from '../../../domain/images';
import type { Mistake } from '../../../domain/mistake';
import { splitIntoChunks } from '../../../lib/chunks';
import type { ExportJob } from './exportJob';

const PAGE_SIZE = 25;

/** A mistake in a document. `number` starts at 1. */
export type Entry = Mistake & { number: number; analysis: Analysis | null };

/** The parts of an entry that can have text, a photo or both. */
export const ENTRY_PARTS = ['problem', 'answer'] as const;
export type EntryPart = (typeof ENTRY_PARTS)[number];

export function getEntryPart(
  entry: Entry,
  part: EntryPart,
): { text: string; image: StoredImage | null } {
  return part === 'problem'
    ? { text: entry.problemText, image: entry.image }
    : { text: entry.correctAnswer, image: entry.answerImage };
}

/** Reads the job's mistakes one page at a time, and reports progress as each one is consumed. */
export async function* readEntries(job: ExportJob): AsyncGenerator<Entry> {
  let number = 0;

  for (const ids of splitIntoChunks(job.mistakeIds, PAGE_SIZE)) {
    const analysesById = await getAnalyses(job.reader, ids);

    for (const mistake of await getMistakes(job.reader, ids)) {
      number += 1;
      yield { ...mistake, number, analysis: analysesById.get(mistake.id) ?? null };
      job.onProgress(number);
      await job.yieldToUi();
    }
  }
}
