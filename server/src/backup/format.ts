// A backup is gzipped JSON, one entry a line: a header, the images, the rows with parents before
// children, and an end mark. gzip's checksum covers it all. Every later version must read it.
import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { constants, createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod';
import type { Row } from '../database/database';

export const FORMAT = 1;
const LONGEST_LINE = 16 * 1024 * 1024;
const CHUNK_BYTES = 256 * 1024;

const headerSchema = z.object({
  lookbookBackup: z.int(),
  schema: z.string().default(''),
  createdAt: z.string().default(''),
  /** Version 0.1 tells this only among its rows. */
  origin: z.object({ installation: z.string(), epoch: z.string() }).optional(),
});

const entrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('image'),
    name: z.string().regex(/^[\da-f-]{36}(\.[a-z]+)+$/),
    base64: z.string(),
  }),
  z.object({
    type: z.literal('rows'),
    table: z.string().regex(/^\w+$/),
    rows: z.array(z.record(z.string(), z.union([z.string(), z.number(), z.null()]))).min(1),
  }),
  z.object({ type: z.literal('end') }),
]);

export type Header = z.infer<typeof headerSchema>;
export type Entry = z.infer<typeof entrySchema>;

/** Takes the `installation` row of any version. One without an id gets its epoch when migrated. */
export const originOf = ({ epoch, id = epoch }: Partial<Row> = {}) => ({
  installation: String(id),
  epoch: String(epoch),
});

export function encodeBackup(
  header: Omit<Header, 'lookbookBackup'>,
  entries: AsyncIterable<Entry>,
): Readable {
  async function* lines() {
    yield `${JSON.stringify({ lookbookBackup: FORMAT, ...header })}\n`;
    for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
    yield `${JSON.stringify({ type: 'end' })}\n`;
  }
  // Photos have no repeats worth searching for. Huffman coding alone takes back what base64 adds.
  const gzip = createGzip({ strategy: constants.Z_HUFFMAN_ONLY, chunkSize: CHUNK_BYTES });
  return pipeline(Readable.from(lines(), { objectMode: false }), gzip, () => {});
}

/** `readline` would read a thousand lines ahead, and a line can hold a photo. */
async function* jsonLines(path: string): AsyncGenerator<unknown> {
  const gunzip = createGunzip({ chunkSize: CHUNK_BYTES });
  const text = pipeline(createReadStream(path), gunzip, () => {}).setEncoding('utf8');
  let unfinished = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const [first = '', ...later] = chunk.split('\n');
    const lines = [unfinished + first, ...later];
    unfinished = lines.pop() ?? '';
    if (unfinished.length > LONGEST_LINE) throw new RangeError('A line is too long');
    for (const line of lines) yield JSON.parse(line);
  }
}

/** A failed system call is the disk's fault, and says so itself. Anything else is the file's. */
const isDisksFault = (error: unknown) => error instanceof Error && 'syscall' in error;

/** Null if the file does not begin as a backup does. */
export async function readHeader(path: string) {
  const lines = jsonLines(path);
  try {
    return headerSchema.parse((await lines.next()).value);
  } catch (error) {
    if (isDisksFault(error)) throw error;
    return null;
  } finally {
    await lines.return(undefined);
  }
}

export async function* readEntries(path: string): AsyncGenerator<Entry> {
  const damaged = `${path} is damaged or incomplete. Nothing was changed.`;
  let last: Entry | undefined;
  try {
    const lines = jsonLines(path);
    await lines.next();
    for await (const line of lines) yield (last = entrySchema.parse(line));
  } catch (error) {
    throw isDisksFault(error) ? error : new Error(damaged);
  }
  if (last?.type !== 'end') throw new Error(damaged);
}
