import { once } from 'node:events';
import { readdir, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { SCHEMA_VERSIONS } from '../../src/database/migrate';
import { caller, PASSWORD, signUp } from '../support/caller';
import { newInstallation } from '../support/command';
import { openSocket } from '../support/socket';
import { AT_SCALE } from '../support/storage';

const oneLineAbout = cause => ({
  status: 1,
  stderr: expect.stringMatching(`^lookbook: .*${cause}.*\n$`),
});

describe('serve', () => {
  it.skipIf(AT_SCALE)(
    'listens on loopback, with no account, private files and security headers',
    async () => {
      const lookbook = await newInstallation();
      const server = await lookbook.serve();
      expect(new URL(server.url).hostname).toBe('127.0.0.1');
      const { context } = await lookbook.open();
      expect(await context.db.selectFrom('users').selectAll().execute()).toEqual([]);

      await (await signUp(server)).addLook();
      for (const path of await readdir(lookbook.dataDir, { recursive: true })) {
        expect((await stat(join(lookbook.dataDir, path))).mode & 0o077, path).toBe(0);
      }
      for (const path of ['/', '/api/v1/health']) {
        const { headers } = await fetch(server.url + path);
        expect(headers.get('x-content-type-options')).toBe('nosniff');
        expect(headers.get('content-security-policy')).toContain('default-src');
      }
    },
  );

  it.each(['SIGTERM', 'SIGINT'] as const)(
    'finishes a call in flight on %s, then exits',
    async signal => {
      const server = await (await newInstallation()).serve();
      const { token } = await signUp(server);
      const socket = await openSocket(server, token);
      const headers = {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      };
      const call = request(`${server.url}/api/v1/me`, { method: 'PATCH', headers });
      await once(call, 'continue');
      const stopped = server.stop(signal);
      await socket.closed;
      const [answer] = await once(call.end('{"units":"us"}'), 'response');
      expect(answer.resume().statusCode).toBe(200);
      expect(await stopped).toMatchObject({ status: 0, stderr: '' });
    },
  );

  it('finishes a call whose caller has hung up before it closes the database', async () => {
    const lookbook = await newInstallation();
    const log = [];
    const server = await lookbook.open({
      logger: { level: 'error', stream: { write: line => log.push(line) } },
    });
    const client = await signUp(server);
    const { imageKey } = await client.addLook();
    const { blobs, db } = server.context;
    let closing, answer;
    vi.spyOn(blobs, 'get').mockImplementationOnce(async () => {
      server.app.server.closeAllConnections();
      closing = server.close();
      await Promise.race([closing, sleep(200)]);
      answer = await db.selectFrom('images').select('key').execute();
      return Buffer.from('photo');
    });

    await expect(client.get(`/images/${imageKey}`)).rejects.toThrow();
    await closing;
    expect([answer, log]).toEqual([[{ key: imageKey }], []]);
  });

  it.each([
    ['', 429],
    ['10.0.0.5', 429],
    ['10.0.0.5, loopback', 201],
  ])(
    'with TRUST_PROXY="%s" answers a second forwarded address with %i',
    async (TRUST_PROXY, status) => {
      const server = await (await newInstallation()).serve({ TRUST_PROXY, SIGN_UPS_PER_HOUR: '1' });
      const signUpFrom = address =>
        fetch(`${server.url}/api/v1/auth/sign-up`, {
          method: 'POST',
          headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
          body: JSON.stringify({
            email: `${address}@example.com`,
            password: PASSWORD,
            displayName: 'Sample',
            role: 'client',
          }),
        });
      expect((await signUpFrom('203.0.113.1')).status).toBe(201);
      expect((await signUpFrom('203.0.113.2')).status).toBe(status);
    },
  );

  it('logs no token, password, note or position, at its most talkative and on a fault', async () => {
    const lookbook = await newInstallation();
    const server = await lookbook.serve({ LOG_LEVEL: 'info' });
    const client = await signUp(server);
    const notes = 'a private note';
    await caller(server).post('/auth/sign-in', { email: client.email, password: `${PASSWORD}!` });
    await (await openSocket(server, client.token)).drain();
    for (const path of ['/forecast', '/nothing', '/%zz', '/../../worn']) {
      await client.get(`${path}?lat=48.7654321&lon=2.3&date=2030-01-01`);
    }
    // PostgreSQL's error for a broken constraint quotes the row, notes and all.
    const { db } = (await lookbook.open()).context;
    await sql`alter table looks add column fault integer default 0 check (fault = 1)`.execute(db);
    expect((await client.post('/looks', await client.draftLook({ notes }))).status).toBe(500);

    const { stdout, stderr } = await server.stop();
    expect(stderr).toMatch(/\/api\/v1\/forecast.*constraint/s);
    for (const secret of [client.token, client.email, PASSWORD, notes, '48.7654321']) {
      expect(stdout + stderr).not.toContain(secret);
    }
  });

  it.skipIf(AT_SCALE)(
    'refuses a SQLite folder that another server is using, until that one is gone',
    async () => {
      const lookbook = await newInstallation();
      const first = await lookbook.serve();
      await expect(lookbook.serve()).rejects.toThrow('Another server is already running');
      await signUp(first);
      await first.stop('SIGKILL');
      await signUp(await lookbook.serve());
    },
  );

  it.skipIf(AT_SCALE)('says in one line why it cannot start', async () => {
    const lookbook = await newInstallation();
    const serve = (flags, settings?) => lookbook.run(['serve', '--port', '0', ...flags], settings);
    const other = await (await newInstallation()).serve();
    const { port, host } = new URL(other.url);
    expect(await serve(['--port', port])).toMatchObject(oneLineAbout(`Port ${port} is in use`));
    await other.stop();

    const DATABASE_URL = `postgres://user:secret@${host}/lookbook`;
    expect(await serve([], { DATABASE_URL })).toMatchObject(oneLineAbout('DATABASE_URL could not'));
    const s3 = {
      S3_URL: `http://${host}/bucket`,
      S3_ACCESS_KEY_ID: 'a',
      S3_SECRET_ACCESS_KEY: 'b',
    };
    expect(await serve([], s3)).toMatchObject(oneLineAbout('S3_URL could not'));
    expect(await serve([], { LOG_LEVEL: 'loud' })).toMatchObject(oneLineAbout('LOG_LEVEL'));
    const file = join(lookbook.dataDir, 'lookbook.sqlite');
    expect(await serve(['--data', file])).toMatchObject(oneLineAbout('needs a folder'));
    await writeFile(file, 'Not a database');
    expect(await serve([])).toMatchObject(oneLineAbout('damaged'));
  });
});

describe('migrations', () => {
  it.runIf(AT_SCALE)('run once when several servers start on new data together', async () => {
    const lookbook = await newInstallation();
    const servers = await Promise.all([1, 2, 3, 4].map(() => lookbook.serve()));
    const { token } = await signUp(servers[0]);
    for (const server of servers) expect((await caller(server, token).get('/me')).status).toBe(200);
    const { db } = (await lookbook.open()).context;
    expect((await sql`select * from kysely_migration`.execute(db)).rows).toHaveLength(
      SCHEMA_VERSIONS.length,
    );
  });

  it('refuse data from a newer version', async () => {
    const lookbook = await newInstallation();
    const { db } = (await lookbook.open()).context;
    await sql`insert into kysely_migration values ('99-future', '')`.execute(db);
    expect(await lookbook.run(['serve', '--port', '0'])).toMatchObject(
      oneLineAbout('newer version'),
    );
  });
});
