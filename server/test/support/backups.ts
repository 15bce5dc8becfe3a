import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { caller, PASSWORD } from './caller';
import { newInstallation } from './command';
import { fillEveryTable } from './contents';

/** A running installation with something in every table, and a folder for its backups. */
export async function filled(options?) {
  const installation = await newInstallation(options);
  const server = await installation.open();
  const folder = await mkdtemp(join(tmpdir(), 'lookbook-backups-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  const file = join(folder, 'backup.gz');
  return { installation, server, folder, file, ...(await fillEveryTable(server)) };
}

export async function restored(file, options?) {
  const installation = await newInstallation(options);
  expect(await installation.run(['restore', file])).toMatchObject({ status: 0, stderr: '' });
  return installation.open();
}

export const signIn = (server, { email }, password = PASSWORD) =>
  caller(server).post('/auth/sign-in', { email, password });

export const failure = cause => ({ status: 1, stderr: expect.stringContaining(cause) });
