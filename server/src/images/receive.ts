import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LIMITS, MEBIBYTE } from '@lookbook/core/limits';
import type { FastifyRequest } from 'fastify';
import { withRoomFor } from '../disk';
import { preparePhoto } from '../media/prepare-photo';
import { invalid, tooLarge } from '../refusal';

const FORM_LIMITS = { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: 1000 };
const FORM_OVERHEAD_BYTES = 64 * 1024;

const overLimit = () => tooLarge(`A photo can be at most ${LIMITS.uploadBytes / MEBIBYTE} MB.`);
const noFile = () => invalid('Send one photo as the multipart field "file".', 'file');

async function saveFile(request: FastifyRequest, path: string): Promise<void> {
  const part = await request.file({ limits: FORM_LIMITS }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw noFile();
  const { file } = part;
  // Without this the rest of an oversized file would be read before the refusal.
  file.once('limit', () => file.destroy());
  await pipeline(file, createWriteStream(path, { mode: 0o600 })).catch(
    (error: NodeJS.ErrnoException) => {
      // A failed system call is the disk's fault; anything else is a form that broke off.
      if (error.syscall) throw error;
      if (!file.truncated) throw noFile();
    },
  );
  if (file.truncated) throw overLimit();
}

/** Uploads wait on disk, so that memory stays bounded however many arrive at once. */
export async function receivePhoto(request: FastifyRequest, incomingDir: string) {
  const path = join(incomingDir, randomUUID());
  try {
    const formBytes = Number(request.headers['content-length'] ?? LIMITS.uploadBytes);
    if (formBytes > LIMITS.uploadBytes + FORM_OVERHEAD_BYTES) throw overLimit();
    return await withRoomFor(formBytes + LIMITS.photoBytes, incomingDir, async () => {
      await saveFile(request, path);
      return preparePhoto(path);
    });
  } finally {
    // What is left of a refused form is dropped, so that its sender gets to read the answer.
    request.raw.unpipe().resume();
    await rm(path, { force: true });
  }
}
