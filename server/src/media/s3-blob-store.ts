import { AwsClient } from 'aws4fetch';
import type { BlobStore } from './blob-store';

export interface S3Settings {
  /** The bucket's address, in path or host style, and optionally a folder in it. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const TIMEOUT_MS = 30_000;
const RETRIES = 3;

export async function s3BlobStore({ url, ...credentials }: S3Settings): Promise<BlobStore> {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRIES });
  const root = url.replace(/\/+$/, '');

  /** Null if there is no such object. A missing bucket is a 404 too, and must not pass for that. */
  async function call(method: string, name: string, body?: Buffer): Promise<Buffer | null> {
    const answer = await client
      .fetch(`${root}/${name}`, {
        method,
        body: body && new Uint8Array(body),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      .catch((error: Error) => {
        const reason = error.cause instanceof Error ? error.cause.message : error.message;
        throw new Error(`The store at S3_URL could not be reached: ${reason}`);
      });
    const bytes = Buffer.from(await answer.arrayBuffer());
    if (answer.ok) return bytes;
    const [, code = answer.statusText] = /<Code>(\w+)</.exec(bytes.toString()) ?? [];
    if (code === 'NoSuchKey' || (method === 'HEAD' && answer.status === 404)) return null;
    throw new Error(`The store at S3_URL refused a ${method}: ${answer.status} ${code}`);
  }

  // A wrong address, bucket or key shows now, and not at the first upload.
  await call('GET', 'no-such-image');
  return {
    put: async (name, bytes) => void (await call('PUT', name, bytes)),
    get: name => call('GET', name),
    has: name => call('HEAD', name).then(Boolean),
    remove: async name => void (await call('DELETE', name)),
  };
}
