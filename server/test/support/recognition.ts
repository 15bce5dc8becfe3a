import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { type Clothes, selfie } from '../../../demo/drawing/selfie';
import { ensureServerBuild } from '../../../scripts/setup.js';
import type { Context } from '../../src/context';
import { createReadingJob } from '../../src/recognition/job';
import { catchUp } from '../../src/recognition/queue';
import { type Person, succeeded } from './caller';

ensureServerBuild();

/** A test's server runs no jobs, so it reads no photo and answers 202. With these options it does. */
export const READING_SERVER = { jobs: true };

/** Reads the photos of every Look, and the uploads that were asked about, with a reader of its own. */
export async function readPhotos({ context }: { context: Context }): Promise<void> {
  const job = createReadingJob(context);
  await catchUp(context);
  await job.readDue().finally(job.stop);
}

export const drawSelfie = (clothes: Clothes, take = 0) =>
  sharp(Buffer.from(selfie(clothes, take)))
    .jpeg()
    .toBuffer();

export async function addLookWith(person: Person, photo: Uint8Array, fields = {}) {
  const { imageKey } = succeeded(await person.upload(photo));
  const look = { id: randomUUID(), imageKey, kind: 'selfie', occasionTags: ['work'], ...fields };
  return succeeded(await person.post('/looks', look));
}
