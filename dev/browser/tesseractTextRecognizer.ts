import { createWorker, OEM, type Worker } from 'tesseract.js';

import type { TextRecognizer } from '../../src/services/textRecognizer/textRecognizer';
import { recognizeLines } from './tesseractLines';

/** The files that copyPublicFiles.js serves. */
const WORKER_OPTIONS = {
  workerPath: '/vendor/worker.min.js',
  corePath: '/vendor/tesseract-core-simd-lstm.wasm.js',
  langPath: '/vendor',
  cacheMethod: 'none',
  // Without a handler, tesseract.js also throws each rejection as an uncaught error.
  errorHandler: console.warn,
};

/** Tesseract's diagnostics would otherwise be logged as console errors. */
const ENGINE_CONFIG = 'debug_file /dev/null';

/** Reads Latin and Chinese. The preview has no data for the other scripts, and reads them as Latin. */
export function createTesseractTextRecognizer(): TextRecognizer {
  // Created at start-up, so that recognition still works once the page is offline.
  const latinWorker = createWorker('eng', OEM.LSTM_ONLY, WORKER_OPTIONS, ENGINE_CONFIG);
  let chineseWorker: Promise<Worker> | undefined;

  function getChineseWorker(): Promise<Worker> {
    chineseWorker ??= createWorker(
      ['chi_sim', 'eng'],
      OEM.LSTM_ONLY,
      WORKER_OPTIONS,
      ENGINE_CONFIG,
    );
    return chineseWorker;
  }

  return {
    async recognizeLines(imageUri, script) {
      return recognizeLines(
        await (script === 'Chinese' ? getChineseWorker() : latinWorker),
        imageUri,
      );
    },
  };
}
