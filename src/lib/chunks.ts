/** Yields arrays of at most `chunkSize` items, without copying `items` first. */
export function* splitIntoChunks<Item>(
  items: Iterable<Item>,
  chunkSize: number,
): Generator<Item[]> {
  let chunk: Item[] = [];
  for (const item of items) {
    chunk.push(item);
    if (chunk.length === chunkSize) {
      yield chunk;
      chunk = [];
    }
  }
  if (chunk.length > 0) yield chunk;
}

/** Lets pending input and frames be handled. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Processes one chunk at a time, and yields to the event loop in between. */
export async function processInChunks<Item>(
  items: Iterable<Item>,
  chunkSize: number,
  processChunk: (chunk: Item[]) => void | Promise<void>,
): Promise<void> {
  let isFirstChunk = true;
  for (const chunk of splitIntoChunks(items, chunkSize)) {
    if (!isFirstChunk) await yieldToEventLoop();
    isFirstChunk = false;
    await processChunk(chunk);
  }
}
