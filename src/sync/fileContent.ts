import { recordSchema, type SyncRecord } from '../database/sync/recordSchema';
import { compareVersions } from '../database/versions';
import type { RecordFile } from './fileNames';

/** A file is its record as one line of JSON. In an image's file, the JPEG follows that line. */
export type FileContent = { record: SyncRecord; imageBytes: Uint8Array };

const LINE_FEED = 0x0a;

export function encodeFile({ record, imageBytes }: FileContent): Uint8Array {
  const recordBytes = new TextEncoder().encode(`${JSON.stringify(record)}\n`);
  const bytes = new Uint8Array(recordBytes.length + imageBytes.length);
  bytes.set(recordBytes);
  bytes.set(imageBytes, recordBytes.length);
  return bytes;
}

/** Throws unless `bytes` hold a valid record of the kind, id and version that `file` names. */
export function decodeFile(file: RecordFile, bytes: Uint8Array): FileContent {
  const lineLength = bytes.indexOf(LINE_FEED) + 1;
  const line = new TextDecoder('utf-8', { fatal: true }).decode(bytes.subarray(0, lineLength));
  const record = recordSchema.parse(JSON.parse(line));

  if (record.kind !== file.kind || record.id !== file.id || compareVersions(record, file) !== 0) {
    throw new Error(`record does not match the file name ${file.name}`);
  }
  return { record, imageBytes: bytes.slice(lineLength) };
}
