import { generateKeyPairSync } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readSettings, SETTING_NAMES } from '../../src/settings';
import { createStorage } from '../support/storage';

describe('settings', () => {
  it('default to local storage, no proxy and no sign-in provider, also when empty', () => {
    const empty = Object.fromEntries(SETTING_NAMES.map(name => [name, ' ']));
    const rates = { failedSignInsPerMinute: 10, signUpsPerHour: 60, callsPerMinute: 6000 };
    for (const given of [{}, empty])
      expect(readSettings(given)).toEqual({ rates, logger: { level: 'warn' } });
  });

  it('set up Apple and Google', async () => {
    const { dataDir, remove } = await createStorage({ atScale: false });
    onTestFinished(remove);
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' });
    const file = join(dataDir, 'key.p8');
    await writeFile(file, privateKeyPem);
    const key = { APPLE_TEAM_ID: 'T', APPLE_KEY_ID: 'K', APPLE_PRIVATE_KEY_FILE: file };
    const clients = { APPLE_CLIENT_ID: 'a', GOOGLE_WEB_CLIENT_ID: 'w', GOOGLE_IOS_CLIENT_ID: 'i' };
    expect(readSettings({ ...key, ...clients })).toMatchObject({
      apple: { clientId: 'a', key: { teamId: 'T', keyId: 'K', privateKeyPem } },
      google: { webClientId: 'w', iosClientId: 'i' },
    });
    expect(() => readSettings(key)).toThrow('also needs APPLE_CLIENT_ID');
  });

  it.each([
    ['DATABASE_URL', 'mysql://user:secret@localhost/db', 'must look like postgres://'],
    ['S3_URL', 'secret', 'must look like https://'],
    ['S3_URL', 'http://key:secret@localhost/bucket', 'must hold no user'],
    ['S3_SECRET_ACCESS_KEY', 'secret', 'also needs S3_URL and S3_ACCESS_KEY_ID'],
    ['TRUST_PROXY', 'true', 'must list the addresses'],
    ['SIGN_UP', 'closed', 'must be open or invite'],
    ['STORAGE_PER_ACCOUNT_MB', '10 GB', 'must be a whole number'],
    ['PRIVACY_URL', 'example.com/privacy', 'must look like https://'],
    ['LOG_LEVEL', 'loud', 'must be one of'],
    ['CALLS_PER_MINUTE', '6,000', 'must be a whole number'],
    ['SIGN_UPS_PER_HOUR', '0', 'must be a whole number'],
    ['APPLE_PRIVATE_KEY_FILE', import.meta.filename, 'must name a readable .p8'],
    ['GOOGLE_IOS_CLIENT_ID', 'i', 'also needs GOOGLE_WEB_CLIENT_ID'],
  ])('refuse a bad %s by name, without repeating it', (name, value, cause) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name} ${cause}`);
    expect(() => readSettings({ [name]: value })).not.toThrow('secret');
  });

  it("are all on the operator's page", async () => {
    const page = await readFile(new URL('../../../docs/operating.md', import.meta.url), 'utf8');
    expect(SETTING_NAMES.filter(name => !page.includes(`\`${name}\``))).toEqual([]);
  });
});
