import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import pg from 'pg';
import { IS_ROOT, postgresFolder, seaweedProgram } from './programs';

const LOOPBACK = '127.0.0.1';
const NOBODY = 65_534;
const START_WITHIN_MS = 120_000;

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** PostgreSQL and an S3 store with throwaway data. `stop` ends whatever has been started. */
export function createServices(signal: AbortSignal) {
  const stops: (() => Promise<unknown> | void)[] = [];

  function newFolder(): string {
    const folder = mkdtempSync(join(tmpdir(), 'lookbook-scale-'));
    stops.push(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
  }

  async function run(
    [program = '', ...args]: string[],
    options: SpawnOptions & { cwd: string; killSignal: NodeJS.Signals },
    probe: () => Promise<unknown>,
  ) {
    const logFile = join(options.cwd, 'output.log');
    const log = openSync(logFile, 'w');
    const child = spawn(program, args, { ...options, stdio: ['ignore', log, log] });
    const exited = once(child, 'exit');
    stops.push(() => (child.kill(options.killSignal) ? exited : undefined));
    const deadline = Date.now() + START_WITHIN_MS;
    while (child.exitCode === null && Date.now() < deadline) {
      if (await probe().catch(() => false)) return;
      await sleep(200, null, { signal });
    }
    throw new Error(`${program} did not start:\n${readFileSync(logFile, 'utf8').slice(-3000)}`);
  }

  async function startPostgres() {
    const programs = postgresFolder();
    const cwd = newFolder();
    // PostgreSQL refuses to run as root.
    const user = IS_ROOT ? { uid: NOBODY, gid: NOBODY } : {};
    if (IS_ROOT) chownSync(cwd, NOBODY, NOBODY);
    const password = randomBytes(16).toString('hex');
    writeFileSync(join(cwd, 'password'), password);
    const setUp =
      '-D data -U test -A scram-sha-256 --pwfile password -E UTF8 --no-locale --no-sync';
    execFileSync(join(programs, 'initdb'), setUp.split(' '), { cwd, ...user });

    const [port] = await freePorts(1);
    const url = `postgres://test:${password}@${LOOPBACK}:${port}`;
    const flags = `-D data -h ${LOOPBACK} -p ${port} -N 300 -F --unix-socket-directories=`;
    const command = [join(programs, 'postgres'), ...flags.split(' ')];
    await run(command, { cwd, ...user, killSignal: 'SIGQUIT' }, async () => {
      const client = new pg.Client(`${url}/postgres`);
      await client.connect();
      return client.end().then(() => true);
    });
    return { TEST_POSTGRES_URL: url };
  }

  async function startS3() {
    const program = seaweedProgram();
    const cwd = newFolder();
    const secret = randomBytes(16).toString('hex');
    const credentials = [{ accessKey: 'test', secretKey: secret }];
    const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
    writeFileSync(join(cwd, 's3.json'), JSON.stringify({ identities }));

    const listeners = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
      `${part}.port`,
      `${part}.port.grpc`,
    ]);
    const ports = await freePorts(listeners.length);
    const flags = [
      ...listeners.map((name, index) => `-${name}=${ports[index]}`),
      ...[`-ip=${LOOPBACK}`, `-ip.bind=${LOOPBACK}`, '-master.telemetry=false'],
      ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', `-dir=${cwd}`],
      ...['-volume.max=50', '-master.volumeSizeLimitMB=256', '-volume.minFreeSpace=100MiB'],
      ...['s3', 'filer'].map(part => `-${part}.localSocket=${join(cwd, part)}.sock`),
    ];
    const url = `http://${LOOPBACK}:${ports[0]}/lookbook`;
    const client = new AwsClient({
      accessKeyId: 'test',
      secretAccessKey: secret,
      service: 's3',
      retries: 0,
    });
    await run([program, 'server', ...flags], { cwd, killSignal: 'SIGKILL' }, async () => {
      await client.fetch(url, { method: 'PUT', signal });
      return (
        await client.fetch(`${url}/ready`, { method: 'PUT', body: 'x'.repeat(100_000), signal })
      ).ok;
    });
    return { TEST_S3_URL: url, TEST_S3_SECRET: secret };
  }

  return {
    /** Resolves with the variables that point the tests at both. */
    start: async () => ({ ...(await startPostgres()), ...(await startS3()) }),
    async stop() {
      for (const stop of stops.splice(0).reverse()) await stop();
    },
  };
}
