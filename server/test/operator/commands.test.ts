import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { caller, signUp, signUpStylist, succeeded } from '../support/caller';
import { newInstallation } from '../support/command';
import { FORECAST } from '../support/contents';
import { book } from '../support/services';
import { AT_SCALE } from '../support/storage';

const TERMS = '--price 150.00 --currency USD --looks 5';

describe('beside a running server', () => {
  it('invite prints only a code, which carries the terms', async () => {
    const lookbook = await newInstallation();
    const server = await lookbook.open();
    const { stdout, stderr } = await lookbook.run(
      'invite --price 1.299,90 --currency eur --looks 5'.split(' '),
    );
    expect([stdout, stderr]).toEqual([expect.stringMatching(/^[\w-]+\n$/), '']);
    const stylist = await signUp(server, { role: 'stylist', inviteCode: stdout.trim() });
    const terms = { priceCents: 129_990, currency: 'EUR', looksPromised: 5 };
    expect((await stylist.get('/me/profile')).body).toMatchObject(terms);
  });

  it('stylists set changes later requests only, and stylists list shows it', async () => {
    const lookbook = await newInstallation();
    const server = await lookbook.open();
    const [stylist, early, late] = [
      await signUpStylist(server),
      await signUp(server),
      await signUp(server),
    ];
    await stylist.patch('/me', { displayName: 'Sample \u001b[2JStylist' });
    const service = await book(early, stylist, 'requested');
    await lookbook.run(['stylists', 'set', stylist.email.toUpperCase(), '--price', '19.99']);
    await lookbook.run(['stylists', 'set', stylist.id, '--looks', '8']);

    expect((await early.get('/services')).body.services).toMatchObject([service]);
    const terms = { priceCents: 1999, currency: 'USD', looksPromised: 8 };
    expect(await book(late, stylist, 'requested')).toMatchObject(terms);
    const { stdout } = await lookbook.run(['stylists', 'list']);
    expect(stdout).toMatch(new RegExp(`${stylist.email} +19.99 USD +8 +no quiz yet +Sample`));
    expect(stdout).not.toContain('\u001b');
  });

  it('reset-code lets a person set a new password', async () => {
    const lookbook = await newInstallation();
    const server = await lookbook.open();
    const { email } = await signUp(server);
    const code = (await lookbook.run(['reset-code', email])).stdout.trim();
    const reset = { email, code, newPassword: 'a new password' };
    expect(succeeded(await caller(server).post('/auth/reset-password', reset)).user.email).toBe(
      email,
    );
  });

  it('forecast import is answered from at once, also while people write', async () => {
    const lookbook = await newInstallation();
    const client = await signUp(await lookbook.open());
    const file = join(lookbook.dataDir, 'forecasts.json');
    await writeFile(file, JSON.stringify([FORECAST]));
    let importing = true;
    const imports = Promise.all([1, 2, 3].map(() => lookbook.run(['forecast', 'import', file])));
    void imports.finally(() => (importing = false));
    while (importing) await client.addLook();
    expect((await imports).map(({ stdout }) => stdout)).toEqual(
      Array(3).fill('Forecasts imported: 1\n'),
    );
    const { body } = await client.get(`/forecast?lat=51.5&lon=-0.1&date=${FORECAST.date}`);
    expect(body.tempMax).toBe(FORECAST.tempMax);
  });
});

it.each([`invite ${TERMS}`, 'forecast import FILE', 'backup FILE', 'stylists list'])(
  'starts no installation when "%s" is run in the wrong place',
  async line => {
    const { dataDir, run } = await newInstallation();
    const file = join(dataDir, 'forecasts.json');
    await writeFile(file, JSON.stringify([FORECAST]));
    const args = [...line.replace('FILE', file).split(' '), '--data', join(dataDir, 'data')];
    const { status, stdout, stderr } = await run(args);
    expect([status, stdout, stderr]).toEqual([
      1,
      '',
      expect.stringContaining('No Lookbook data in'),
    ]);
    expect(await readdir(dataDir)).toEqual(['forecasts.json']);
  },
);

describe.skipIf(AT_SCALE)('the command line', () => {
  it.each(['latin1', 'utf16le'] as const)('does not misread forecasts in %s', async encoding => {
    const { dataDir, run } = await newInstallation();
    const file = join(dataDir, 'forecasts.json');
    await writeFile(file, JSON.stringify([{ ...FORECAST, conditions: 'grêle' }]), encoding);
    expect((await run(['forecast', 'import', file])).stderr).toContain('not UTF-8');
  });

  it.each([
    'serve',
    'invite',
    'stylists list',
    'stylists set',
    'reset-code',
    'forecast import',
    'backup',
    'restore',
  ])('explains %s, which takes --data', async command => {
    const { status, stdout } = await (
      await newInstallation()
    ).run([...command.split(' '), '--help']);
    expect(status).toBe(0);
    expect(stdout).toMatch(new RegExp(`^Usage: lookbook ${command} .*\n\n\\w+ .*--data`, 's'));
  });

  it.each([
    ['serv', 'Did you mean serve?'],
    ['serve --prot 1', 'Did you mean --port?'],
    ['serve --port 70000', 'from 0 to 65535'],
    ['serve --host ', 'cannot be empty'],
    ['invite --price 150', '--currency'],
    [`invite ${TERMS} --price 1.500`, 'two ways'],
    [`invite ${TERMS} --price -5`, 'negative'],
    [`invite ${TERMS} --price €5`, 'is in EUR'],
    [`invite ${TERMS} --currency UDS`, 'currency code'],
    [`invite ${TERMS} --looks 0`, 'whole number'],
    ['stylists set a@example.com', '--price, --looks'],
    ['stylists set a@example.com --currency EUR', 'also needs --price'],
    ['forecast import nothing.json', 'no such file'],
    ['restore nothing.gz', 'no such file'],
  ])('refuses "%s" in one line', async (line, cause) => {
    const { status, stdout, stderr } = await (await newInstallation()).run(line.split(' '));
    expect([status, stdout, stderr]).toEqual([1, '', expect.stringMatching(/^lookbook: .+\n$/)]);
    expect(stderr).toContain(cause);
  });
});
