import { streamZip } from './streamZip';

test('yields the bytes of a file before it requests the next one', async () => {
  let requestCount = 0;
  async function* readFiles() {
    for (const path of ['a.jpg', 'b.jpg']) {
      requestCount += 1;
      yield { path, chunks: [new Uint8Array(500_000)] };
    }
  }

  let byteCount = 0;
  for await (const chunk of streamZip(readFiles())) {
    byteCount += chunk.length;
    if (byteCount >= 400_000) break;
  }

  expect(requestCount).toBe(1);
});
