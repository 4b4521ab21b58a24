import { Zip, ZipDeflate } from 'fflate';

/** Bounds the time that one synchronous checksum takes. */
const MAX_INPUT_BYTES = 32 * 1024;

export type ArchivedFile = { path: string; chunks: Uint8Array[] };

/** Yields a zip file chunk by chunk, and requests each of `files` only after the previous one. */
export async function* streamZip(files: AsyncIterable<ArchivedFile>): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  for await (const { path, chunks } of files) {
    // JPEG does not compress, but streaming readers reject the entries of `ZipPassThrough`.
    const stream = new ZipDeflate(path, { level: 0 });
    zip.add(stream);
    for (const input of splitChunks(chunks)) {
      stream.push(input);
      yield* pendingChunks.splice(0);
    }
    stream.push(new Uint8Array(), true);
  }
  zip.end();
  yield* pendingChunks;
}

function* splitChunks(chunks: Uint8Array[]): Generator<Uint8Array> {
  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += MAX_INPUT_BYTES) {
      yield chunk.subarray(offset, offset + MAX_INPUT_BYTES);
    }
  }
}
