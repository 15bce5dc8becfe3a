import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readSettings } from '../../src/settings';

// `npm run test:scale` sets these. An operator's own DATABASE_URL is never used by a test.
const { TEST_POSTGRES_URL, TEST_S3_URL, TEST_S3_SECRET } = process.env;

/** A test that would use neither PostgreSQL nor S3 skips that run: the other has made it. */
export const AT_SCALE = Boolean(TEST_POSTGRES_URL);

export async function administer(statement: string): Promise<void> {
  const client = new pg.Client(`${TEST_POSTGRES_URL}/postgres`);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, at scale, an empty database and a folder in the bucket. */
export async function createStorage({ atScale = AT_SCALE } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'lookbook-test-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (atScale) await administer(`create database ${name}`);
  const env: NodeJS.ProcessEnv = atScale
    ? {
        DATABASE_URL: `${TEST_POSTGRES_URL}/${name}`,
        S3_URL: `${TEST_S3_URL}/${name}`,
        S3_ACCESS_KEY_ID: 'test',
        S3_SECRET_ACCESS_KEY: TEST_S3_SECRET,
      }
    : {};
  const { databaseUrl, s3 } = readSettings(env);
  const remove = () => rm(dataDir, { recursive: true, force: true });
  return { name, dataDir, databaseUrl, s3, env, remove };
}
