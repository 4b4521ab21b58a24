import { createFakeTemporaryFiles } from '../../../test/fakes/fakeTemporaryFiles';
import { createReactNativeMultipartForms } from './reactNativeMultipartForms';

function createAdapter() {
  const temporaryFiles = createFakeTemporaryFiles();
  return { files: temporaryFiles.files, ...createReactNativeMultipartForms(temporaryFiles) };
}

test('the part has the URI, file name and content type that React Native requires', async () => {
  const { createFileForm } = createAdapter();
  // Node's FormData would convert the part to a string.
  const append = jest.spyOn(FormData.prototype, 'append');

  await createFileForm('file', Uint8Array.of(1));

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/uploads/1',
    name: 'file',
    type: 'application/octet-stream',
  });
});

test('release removes the file of its own form only', async () => {
  const { createFileForm, files } = createAdapter();
  const { release } = await createFileForm('file', Uint8Array.of(1));
  await createFileForm('file', Uint8Array.of(2));

  await release();

  expect([...files.values()]).toEqual([Uint8Array.of(2)]);
});
