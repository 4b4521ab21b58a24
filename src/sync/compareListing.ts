import { listVersionsAfter } from '../database/sync/recordQueries';
import type { RecordKind } from '../database/sync/recordSchema';
import { RECORD_KINDS } from '../database/sync/recordTables';
import { processInChunks, yieldToEventLoop } from '../lib/chunks';
import { formatFileName, parseFileName, type RecordFile } from './fileNames';
import { type SyncRun, throwIfAborted } from './syncContext';

/** A record that may need work. `files` omits a non-expiring file of the local version. */
export type Difference = { id: string; files: RecordFile[] };

export type Comparison = {
  listedNames: Set<string>;
  /** Keyed by kind, then by id. */
  differences: Map<RecordKind, Map<string, Difference>>;
};

const INDEX_CHUNK_SIZE = 4000;
const VERSION_PAGE_SIZE = 1000;
const PARSE_CHUNK_SIZE = 200;

/**
 * Lists the store and finds the records on which it differs from this device. A file name follows
 * from its record's version, so only the names that match no local record have to be parsed.
 */
export async function compareListing(run: SyncRun): Promise<Comparison> {
  throwIfAborted(run);
  const listing = await run.cloudStore.list();
  const listedNames = await createNameSet(listing);
  const unmatchedNames = await createNameSet(listing);

  const comparison: Comparison = { listedNames, differences: new Map() };
  for (const kind of RECORD_KINDS) await matchLocalRecords(run, comparison, kind, unmatchedNames);

  await processInChunks(unmatchedNames, PARSE_CHUNK_SIZE, (names) => {
    throwIfAborted(run);
    for (const name of names) {
      const file = parseFileName(name);
      if (file) addDifference(comparison, file.kind, file.id).files.push(file);
      else run.skippedNames.add(name);
    }
  });
  return comparison;
}

export function getDifferences(comparison: Comparison, kind: RecordKind): Iterable<Difference> {
  return comparison.differences.get(kind)?.values() ?? [];
}

async function createNameSet(listing: string[]): Promise<Set<string>> {
  const nameSet = new Set<string>();
  await processInChunks(listing, INDEX_CHUNK_SIZE, (names) => {
    for (const name of names) nameSet.add(name);
  });
  return nameSet;
}

/** Removes each local record's name from `unmatchedNames`, or else adds a difference for it. */
async function matchLocalRecords(
  run: SyncRun,
  comparison: Comparison,
  kind: RecordKind,
  unmatchedNames: Set<string>,
): Promise<void> {
  let previousId = '';
  for (;;) {
    throwIfAborted(run);
    const versions = await listVersionsAfter(run.database, kind, previousId, VERSION_PAGE_SIZE);
    for (const version of versions) {
      const isListed = unmatchedNames.delete(formatFileName(kind, version));
      if (!isListed) addDifference(comparison, kind, version.id);
      previousId = version.id;
    }
    if (versions.length < VERSION_PAGE_SIZE) return;
    await yieldToEventLoop();
  }
}

/** Returns the record's difference, which may exist already. */
export function addDifference(
  { differences }: Comparison,
  kind: RecordKind,
  id: string,
): Difference {
  const differencesById = differences.get(kind) ?? new Map<string, Difference>();
  const difference = differencesById.get(id) ?? { id, files: [] };
  differences.set(kind, differencesById.set(id, difference));
  return difference;
}
