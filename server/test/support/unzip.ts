import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { type Entry, fromBuffer, type ZipFile } from 'yauzl';

/** Every file of a ZIP by its path. */
export async function unzip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await promisify<Buffer, ZipFile>(fromBuffer)(bytes);
  const entries: Entry[] = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', entry => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  const open = promisify(zip.openReadStream.bind(zip));
  const files: Record<string, Buffer> = {};
  for (const entry of entries) files[entry.fileName] = await buffer(await open(entry));
  return files;
}
