// The reader's process. It is sent one photo at a time, and answers with its reading. It knows
// nothing of accounts or storage, and any failure simply ends it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { loadModels } from './models';
import { readPhoto } from './read-photo';

sharp.cache(false);
sharp.concurrency(1);
process.on('disconnect', () => process.exit());

const models = await loadModels(fileURLToPath(new URL('.', import.meta.url)));
process.on('message', (photo: Uint8Array) => {
  void readPhoto(models, photo).then(reading => process.send?.(reading));
});
process.send?.('ready');
