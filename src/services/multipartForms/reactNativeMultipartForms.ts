import type { TemporaryFiles } from '../temporaryFiles/temporaryFiles';
import type { MultipartForms } from './multipartForms';

/** React Native's `FormData` takes a file by its URI, never as bytes or as a `Blob`. */
export function createReactNativeMultipartForms(temporaryFiles: TemporaryFiles): MultipartForms {
  let formCount = 0;

  return {
    async createFileForm(fieldName, bytes) {
      const path = `uploads/${++formCount}`;
      const uri = await temporaryFiles.writeFile(path, [bytes]);
      const filePart = { uri, name: fieldName, type: 'application/octet-stream' };
      const formData = new FormData();
      // The DOM's declaration of `FormData` hides that of React Native.
      formData.append(fieldName, filePart as unknown as Blob);
      return { formData, release: () => temporaryFiles.removePath(path) };
    },
  };
}
