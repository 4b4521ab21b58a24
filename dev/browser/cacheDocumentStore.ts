import type { DocumentStore } from '../../src/services/documentStore/documentStore';

/** Keeps files in Cache Storage, since the `blob:` URLs of the picker end with the page. */
export async function openCacheDocumentStore(): Promise<DocumentStore> {
  const cache = await caches.open('documents');
  const urisByPath = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob> {
    const response = await cache.match(`/${path}`);
    if (!response) throw new Error(`No file at path ${path}`);
    return response.blob();
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await cache.put(`/${path}`, new Response(blob));
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  async function removeFile(path: string): Promise<void> {
    await cache.delete(`/${path}`);
    urisByPath.delete(path);
  }

  const storedPaths = (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1));
  await Promise.all(
    storedPaths.map(async (path) =>
      urisByPath.set(path, URL.createObjectURL(await readBlob(path))),
    ),
  );

  return {
    getUri: (path) => urisByPath.get(path) ?? `/${path}`,
    importFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    readFile: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    removeFile,
    async removeDirectory(directory) {
      await Promise.all(
        [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`)).map(removeFile),
      );
    },
  };
}
