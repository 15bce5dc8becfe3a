import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT, setUp } from '../setup.js';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const CLUSTER_SETTING = '/etc/postgresql-common/createcluster.d/lookbook-tests.conf';

export const IS_ROOT = process.getuid?.() === 0;

/** Installs into an ignored folder of the checkout, once, and returns the program's path. */
function fromCondaForge(name: string, program: string): string {
  const prefix = join(ROOT, 'build/programs', name);
  const path = join(prefix, 'bin', program);
  if (!existsSync(path)) {
    const flags = ['--yes', '--quiet', '--override-channels', '-c', 'conda-forge', '-p', prefix];
    setUp(`Installing ${name} with micromamba`, 'micromamba', ['create', ...flags, name]);
  }
  return path;
}

const debianPostgres = () =>
  (existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [])
    .map(version => join(DEBIAN_POSTGRES, version, 'bin'))
    .findLast(folder => existsSync(join(folder, 'initdb')));

/** Left to itself, the package would also create a database server and leave it running. */
function installDebianPostgres(): void {
  mkdirSync(dirname(CLUSTER_SETTING), { recursive: true });
  writeFileSync(CLUSTER_SETTING, 'create_main_cluster = false\n');
  process.once('exit', () => rmSync(CLUSTER_SETTING));
  const install = 'DEBIAN_FRONTEND=noninteractive apt-get install -y --no-install-recommends';
  setUp('Installing PostgreSQL', 'sh', ['-c', `apt-get update && ${install} postgresql`]);
}

/** Debian's, if it is there or may be installed; otherwise conda-forge's, which needs no root. */
export function postgresFolder(): string {
  if (!debianPostgres() && IS_ROOT && existsSync('/etc/debian_version')) installDebianPostgres();
  return debianPostgres() ?? dirname(fromCondaForge('postgresql', 'initdb'));
}

export const seaweedProgram = (): string => fromCondaForge('seaweedfs', 'weed');

/** Ahead of the tests, which would otherwise install them when they start. */
export function installPrograms(): void {
  postgresFolder();
  seaweedProgram();
}
