import type { ByteChunks } from '../../src/services/temporaryFiles/temporaryFiles';

/** `files` is keyed by URI. A moved file holds the text of its source URI. */
export function createFakeTemporaryFiles() {
  const files = new Map<string, Uint8Array>();
  const getUri = (path: string) => `file:///cache/${path}`;

  return {
    files,
    async writeFile(path: string, chunks: ByteChunks) {
      // As on a device, a failed write leaves a file behind.
      files.set(getUri(path), new Uint8Array());
      const parts: Uint8Array[] = [];
      for await (const chunk of chunks) parts.push(chunk);
      files.set(getUri(path), new Uint8Array(Buffer.concat(parts)));
      return getUri(path);
    },
    async moveFile(sourceUri: string, path: string) {
      files.set(getUri(path), new TextEncoder().encode(sourceUri));
      return getUri(path);
    },
    async removePath(path: string) {
      for (const uri of files.keys()) {
        if (`${uri}/`.startsWith(`${getUri(path)}/`)) files.delete(uri);
      }
    },
    async removeAllFiles() {
      files.clear();
    },
  };
}
