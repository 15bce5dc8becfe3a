import { readFile } from 'node:fs/promises';
import { LIMITS } from '@lookbook/core/limits';
import { expect, it } from 'vitest';
import { signUp } from '../support/caller';
import { newInstallation } from '../support/command';
import { canvas, drawPhoto } from '../support/photos';

const HEAP_CAP_MB = 128;
const PEAK_CAP_MB = 450;

async function peakMegabytes(pid) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Number(/VmHWM:\s*(\d+)/.exec(status)[1]) / 1024;
}

it.runIf(process.platform === 'linux')(
  'memory stays bounded through huge files, huge pictures, deep JSON and 100 uploads at once',
  { timeout: 180_000 },
  async () => {
    const lookbook = await newInstallation();
    const server = await lookbook.serve({ NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` });
    const client = await signUp(server);
    // 500 MB in all, if the server were to hold them.
    const photo = Buffer.concat([await drawPhoto(1200, 1600), Buffer.alloc(5_000_000)]);
    const oversized = Buffer.alloc(LIMITS.uploadBytes + 1);
    const hugePicture = await canvas(11_000, 10_001).png({ compressionLevel: 1 }).toBuffer();
    const phonesLargest = await canvas(9248, 6936).jpeg({ optimiseCoding: false }).toBuffer();
    const postDeepJson = () =>
      fetch(`${server.url}/api/v1/looks`, {
        method: 'POST',
        headers: { authorization: `Bearer ${client.token}`, 'content-type': 'application/json' },
        body: `{"pieces":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
      });
    const statuses = (count, call) =>
      Promise.all(Array.from({ length: count }, call)).then(all => [
        ...new Set(all.map(({ status }) => status)),
      ]);

    const answers = await Promise.all([
      statuses(100, () => client.upload(photo)),
      statuses(5, () => client.upload(oversized)),
      statuses(5, () => client.upload(hugePicture)),
      statuses(3, () => client.upload(phonesLargest)),
      statuses(5, postDeepJson),
      statuses(5, () => client.get('/looks')),
    ]);
    expect(answers).toEqual([[201], [413], [413], [201], [400], [200]]);
    expect(await peakMegabytes(server.pid)).toBeLessThan(PEAK_CAP_MB);
  },
);
