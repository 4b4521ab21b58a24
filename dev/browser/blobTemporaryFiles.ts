import type { TemporaryFiles } from '../../src/services/temporaryFiles/temporaryFiles';

/** Keeps each file as a `blob:` URL, which ends with the page. */
export function createBlobTemporaryFiles(): TemporaryFiles {
  const pathsByUri = new Map<string, string>();

  function registerUri(uri: string, path: string): string {
    pathsByUri.set(uri, path);
    return uri;
  }

  function revokeUris(isMatch: (path: string) => boolean): void {
    for (const [uri, path] of pathsByUri) {
      if (!isMatch(path)) continue;
      URL.revokeObjectURL(uri);
      pathsByUri.delete(uri);
    }
  }

  return {
    async writeFile(path, chunks) {
      const parts: Blob[] = [];
      for await (const chunk of chunks) parts.push(new Blob([chunk.slice()]));
      return registerUri(URL.createObjectURL(new Blob(parts)), path);
    },
    moveFile: async (sourceUri, path) => registerUri(sourceUri, path),
    removePath: async (path) => revokeUris((filePath) => `${filePath}/`.startsWith(`${path}/`)),
    removeAllFiles: async () => revokeUris(() => true),
  };
}
