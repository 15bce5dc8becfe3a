import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

const CHUNK_CHARACTERS = 64 * 1024;

type Text = AsyncIterable<string> | Iterable<string>;

/** Each call resolves when the reader is ready for more, which is what bounds memory. */
export interface ZipWriter {
  addText(path: string, text: Text): Promise<void>;
  /** For bytes that are compressed already. */
  addStored(path: string, bytes: Buffer): Promise<void>;
}

/** Compressing line by line would cost a trip to the thread pool for each. */
async function* inChunks(text: Text) {
  let chunk = '';
  for await (const part of text) {
    chunk += part;
    if (chunk.length < CHUNK_CHARACTERS) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** If `fill` fails, so does the stream: a ZIP that lacks something never looks whole. */
export function streamZip(mtime: Date, fill: (zip: ZipWriter) => Promise<void>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const reader = new AbortController();
  const fail = (error: Error) => output.destroy(error);
  output.once('close', () => reader.abort());
  zip.on('error', fail);

  function add(path: string, source: Readable, compress: boolean): Promise<void> {
    zip.addReadStream(source, path, { mtime, compress });
    return finished(source, { signal: reader.signal, cleanup: true });
  }

  fill({
    addText: (path, text) => add(path, Readable.from(inChunks(text), { objectMode: false }), true),
    // `addBuffer` would keep every buffer until the whole archive is done.
    addStored: (path, bytes) => add(path, new PassThrough().end(bytes), false),
  }).then(() => zip.end(), fail);
  return output;
}
