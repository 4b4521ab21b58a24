/** An imported file holds the text of its source URI. */
export function createFakeDocumentStore() {
  const files = new Map<string, Uint8Array>();

  return {
    files,
    getUri: (path: string) => `file:///documents/${path}`,
    async importFile(sourceUri: string, path: string) {
      files.set(path, new TextEncoder().encode(sourceUri));
    },
    async readFile(path: string) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`No file at path ${path}`);
      return bytes;
    },
    async writeFile(path: string, bytes: Uint8Array) {
      files.set(path, bytes);
    },
    async removeFile(path: string) {
      files.delete(path);
    },
    async removeDirectory(directory: string) {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
    },
  };
}
