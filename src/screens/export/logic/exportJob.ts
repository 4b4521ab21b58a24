import type { Reader } from '../../../database/database';
import { listExportIds } from '../../../database/mistakes/mistakeExport';
import { type LocalDate, toLocalDate } from '../../../domain/dates';
import { yieldToEventLoop } from '../../../lib/chunks';
import type { Services } from '../../../services/services';
import type { ExportRequest } from './exportRequest';

/** Leaves part of a 16 ms frame for rendering and touches. */
const TIME_SLICE_MS = 10;

export type ExportContext = {
  reader: Reader;
  services: Services;
  signal: AbortSignal;
  onProgress(completedCount: number): void;
};

/** One run of an export. */
export type ExportJob = ExportContext & {
  request: ExportRequest;
  mistakeIds: string[];
  today: LocalDate;
  /** Lets the UI run once the time slice has elapsed. Rejects when `signal` is aborted. */
  yieldToUi(): Promise<void>;
};

export async function createExportJob(
  request: ExportRequest,
  context: ExportContext,
): Promise<ExportJob> {
  let sliceStart = performance.now();

  return {
    ...context,
    request,
    mistakeIds: await listExportIds(context.reader, request.filter),
    today: toLocalDate(context.services.clock.now()),
    async yieldToUi() {
      if (performance.now() - sliceStart >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStart = performance.now();
      }
      if (context.signal.aborted) throw new Error('signal was aborted');
    },
  };
}
