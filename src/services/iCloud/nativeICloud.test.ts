import { EventEmitter } from 'node:events';

import { createNativeICloud } from './nativeICloud';

const createNativeError = (code: string) => Object.assign(new Error(code), { code });

function createAdapter() {
  const events = new EventEmitter();
  const nativeModule = {
    listFiles: jest.fn(),
    readFile: jest.fn(),
    writeFile: jest.fn(async () => undefined),
    removeFile: jest.fn(),
    addListener(event, listener) {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },
  };
  return { events, nativeModule, iCloud: createNativeICloud(nativeModule) };
}

test('write passes the name and the bytes to the native module', async () => {
  const { iCloud, nativeModule } = createAdapter();

  await iCloud.store.write('record', Uint8Array.of(0, 255));

  expect(nativeModule.writeFile).toHaveBeenCalledWith('record', Uint8Array.of(0, 255));
});

test('read returns null for a missing file', async () => {
  const { iCloud, nativeModule } = createAdapter();
  nativeModule.readFile.mockRejectedValue(createNativeError('ERR_FILE_NOT_FOUND'));

  expect(await iCloud.store.read('record')).toBeNull();
});

test('read of a file that is not downloaded fails only that file', async () => {
  const { iCloud, nativeModule } = createAdapter();
  const error = createNativeError('ERR_FILE_NOT_DOWNLOADED');
  nativeModule.readFile.mockRejectedValue(error);

  await expect(iCloud.store.read('record')).rejects.toBe(error);
});

test.each([
  ['list', 'ERR_CONTAINER_UNAVAILABLE', 'unavailable', 'listFiles'],
  ['read', 'ERR_SIGNED_OUT', 'signedOut', 'readFile'],
  ['write', 'ERR_OUT_OF_SPACE', 'storageFull', 'writeFile'],
  ['remove', 'ERR_SIGNED_OUT', 'signedOut', 'removeFile'],
])('%s maps %s to %s', async (method, nativeCode, code, nativeMethod) => {
  const { iCloud, nativeModule } = createAdapter();
  nativeModule[nativeMethod].mockRejectedValue(createNativeError(nativeCode));

  await expect(iCloud.store[method]('record')).rejects.toMatchObject({
    name: 'CloudStoreError',
    code,
  });
});

test.each([
  ['onAccountChange', 'accountChange'],
  ['onFilesChange', 'filesChange'],
])('forwards %s until the listener unsubscribes', (nativeEvent, event) => {
  const { iCloud, events } = createAdapter();
  const listener = jest.fn();
  const unsubscribe = iCloud.subscribe(listener);

  events.emit(nativeEvent);
  unsubscribe();
  events.emit(nativeEvent);

  expect(listener.mock.calls).toEqual([[event]]);
});
