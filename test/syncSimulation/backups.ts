import { dumpTables, type SyncDevice } from '../builders/syncDevices';

/** Copies the device's database and files, and returns a function that restores them. */
export async function createBackup(device: SyncDevice) {
  const { executeStatement } = device.database.connection;
  const files = new Map(device.documentStore.files);
  const tables = await dumpTables(device);

  return async function restoreBackup() {
    for (const [table, rows] of Object.entries(tables)) {
      await executeStatement(`delete from ${table}`, []);
      for (const row of rows) {
        await executeStatement(`insert into ${table} values (${row.map(() => '?').join()})`, row);
      }
    }
    device.documentStore.files.clear();
    for (const [path, bytes] of files) device.documentStore.files.set(path, bytes);
  };
}
