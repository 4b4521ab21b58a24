import { millisecondsInDay } from 'date-fns/constants';

import { selectValues, type SyncDevice } from '../builders/syncDevices';

type Row = {
  kind: 'mistake' | 'note' | 'review' | 'image' | 'erasure';
  id: string;
  mistakeId: string;
  /** Sorts as `(updatedAt, writeId)`. */
  version: string;
  /** Null for a tombstone. */
  content: string | null;
};

/** `owners` are the devices that must deliver the write. With none left, it may be lost. */
type Write = Row & { time: number; owners: SyncDevice[] };

const VERSION = `printf('%016d.%s', updatedAt, writeId)`;
const SELECT_ROWS = `
  select 'mistake', id, id, ${VERSION}, iif(deleted, null, problemText) from mistakes
  union all select 'note', id, id, ${VERSION}, text from notes
  union all select 'review', id, mistakeId, ${VERSION}, iif(deleted, null, type) from review_logs
  union all select 'image', id, mistakeId, ${VERSION}, '' from images
  union all select 'erasure', id, id, ${VERSION}, '' from erasures
`;

/** Logs the users' writes with its own SQL, and finds the ones that sync has lost or undone. */
export function createOracle(devices: SyncDevice[]) {
  const writes: Write[] = [];
  const erasures: { write?: Write; erasedRows: Row[]; time: number }[] = [];

  /** Runs `action`, and logs and returns the versions that it wrote. */
  async function recordWrites(device: SyncDevice, action: () => Promise<unknown>) {
    const previousRows = await listRows(device);
    await action();
    const newWrites = (await listRows(device))
      .filter((row) => !includesVersion(previousRows, row))
      .map((row) => ({ ...row, time: device.clock.now(), owners: [device] }));
    writes.push(...newWrites);
    return newWrites;
  }

  async function recordErasure(device: SyncDevice, action: () => Promise<unknown>) {
    const erasedRows = (await listRows(device)).filter(({ kind }) => kind !== 'erasure');
    const [write] = await recordWrites(device, action);
    erasures.push({ write, erasedRows, time: device.clock.now() });
  }

  /** A device may drop what it has held as deleted or replaced for 30 days. */
  async function recordRetention(device: SyncDevice) {
    const isOld = `mistakes.updatedAt <= ${device.clock.now() - 30 * millisecondsInDay}`;
    const mistakeIds = await selectValues(
      device,
      `select id from mistakes where deleted and ${isOld}`,
    );
    const imageIds = await selectValues(
      device,
      `select images.id from images join mistakes on mistakes.id = mistakeId
       where imageId != images.id and ${isOld}`,
    );
    for (const write of writes) {
      const hasExpiredMistake = write.kind !== 'mistake' && mistakeIds.includes(write.mistakeId);
      if (hasExpiredMistake || imageIds.includes(write.id)) {
        write.owners = write.owners.filter((owner) => owner !== device);
      }
    }
  }

  /** After a restore, a device's writes depend on the devices that hold them at that moment. */
  async function recordRestore(device: SyncDevice) {
    const rowsByDevice = await Promise.all(devices.map(listRows));
    for (const write of writes.filter(({ owners }) => owners.includes(device))) {
      write.owners = devices.filter((_device, index) =>
        includesVersion(rowsByDevice[index], write),
      );
    }
  }

  async function listLostWrites(device: SyncDevice) {
    const rows = await listRows(device);
    const erasedIds = await selectValues(device, 'select id from erased_ids');
    const mistakeIds = await selectValues(device, 'select id from mistakes where not deleted');
    const imageIds = await selectValues(device, 'select imageId from mistakes where not deleted');

    function isRequired(write: Write) {
      if (write.owners.length === 0) return false;
      if (isErased(write.id, erasedIds) || isErased(write.mistakeId, erasedIds)) return false;
      if (isDeletedByUser(write, rows)) return false;
      if (write.kind === 'mistake' || write.kind === 'erasure') return true;
      if (write.kind === 'image') return imageIds.includes(write.id);
      return mistakeIds.includes(write.mistakeId);
    }

    return writes
      .filter((write) => isRequired(write) && !includesVersion(rows, write))
      .map(({ kind, id, content }) => ({ kind, id, content }));
  }

  /** Lists the rows that no user wrote, and those that an erasure should have removed. */
  async function listUnexpectedRows(device: SyncDevice) {
    const erasedRows = erasures.flatMap((erasure) =>
      erasure.write?.owners.length ? erasure.erasedRows : [],
    );
    const rows = (await listRows(device)).filter(({ kind }) => kind !== 'erasure');
    return rows.filter((row) => findRow(erasedRows, row) || !isLogged(row));
  }

  function isLogged({ id, version, content }: Row) {
    return writes.some(
      (write) => write.id === id && write.version === version && write.content === content,
    );
  }

  /** An erasure may cover only records that existed by then, within a day of clock skew. */
  function isErased(id: string, erasedIds: unknown[]) {
    const { time: creationTime } = writes.find((write) => write.id === id)!;
    return (
      erasedIds.includes(id) &&
      erasures.some(({ time }) => creationTime <= time + millisecondsInDay)
    );
  }

  /** For a deleted record, any tombstone will do, and so will having no row at all. */
  function isDeletedByUser(write: Write, rows: Row[]) {
    const liveRows = rows.filter(({ content }) => content !== null);
    const deletions = writes.filter(
      ({ content, version }) => content === null && version >= write.version,
    );
    return !findRow(liveRows, write) && findRow(deletions, write) !== undefined;
  }

  return {
    recordWrites,
    recordErasure,
    recordRetention,
    recordRestore,
    listLostWrites,
    listUnexpectedRows,
  };
}

async function listRows({ database }: SyncDevice): Promise<Row[]> {
  const rows = await database.connection.executeStatement(SELECT_ROWS, []);
  return rows.map(([kind, id, mistakeId, version, content]) => ({
    kind,
    id,
    mistakeId,
    version,
    content,
  }));
}

function findRow(rows: Row[], { kind, id }: Row) {
  return rows.find((row) => row.kind === kind && row.id === id);
}

/** Whether `rows` hold the record of `expected` in that version or a newer one. */
function includesVersion(rows: Row[], expected: Row) {
  const row = findRow(rows, expected);
  return row !== undefined && row.version >= expected.version;
}
