// Plain JavaScript on Node's own modules: this runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
/** At its source's depth, so that the server's path to the browser build holds for both. */
export const SERVER_BUILD = join(ROOT, 'server/dist/cli/main.js');
export const WEB_BUILD = join(ROOT, 'mobile/dist/web');

// `npm run -s` would otherwise pass its silence on to a failing install.
const SHOW_ERRORS = '--loglevel=error';
const NOT_SOURCE = /^(node_modules|dist|build|ios|android|test|\..*)$|\.(test\.|tsbuildinfo)/;

/** Runs a set-up step. All it prints goes to stderr, so a command's own output stays clean. */
export function setUp(description, command, args) {
  console.error(`${description}...`);
  const { status } = spawnSync(command, args, { cwd: ROOT, stdio: ['ignore', 2, 2] });
  if (status === 0) return;
  console.error(`${description} failed: ${command} ${args.join(' ')}`);
  process.exit(status ?? 1);
}

const packagesIn = lockfile => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

/** Compares versions with npm's own record, because file times change with every checkout. */
export function matchesLockfile(folder) {
  const record = join(folder, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(folder, 'package-lock.json')))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, { version, optional }]) =>
      installed[path] ? installed[path].version === version : optional,
    );
}

/** False after a change of Node version, or an install that skipped build scripts. */
const sqliteLoads = () =>
  spawnSync(process.execPath, ['-e', "require('better-sqlite3')(':memory:')"], {
    cwd: join(ROOT, 'server'),
  }).status === 0;

/** Enough to lint, check types and build. Of the install scripts, only SQLite's is needed. */
export function ensurePackages() {
  if (matchesLockfile(ROOT)) return;
  const flags = ['--include=dev', '--ignore-scripts', '--no-audit', SHOW_ERRORS];
  setUp('Installing packages', 'npm', ['ci', ...flags]);
}

/** Enough to run the server too. */
export function ensureInstalled() {
  ensurePackages();
  if (!sqliteLoads()) {
    setUp('Building SQLite (a few minutes, once)', 'npm', [
      'rebuild',
      'better-sqlite3',
      '--ignore-scripts=false',
      SHOW_ERRORS,
    ]);
  }
}

/** A folder's own time counts too: it is what shows that a file was deleted. */
function lastChange(path) {
  const stats = statSync(path);
  return stats.isDirectory() ? Math.max(stats.mtimeMs, lastChangeWithin(path)) : stats.mtimeMs;
}

const lastChangeWithin = folder =>
  Math.max(
    ...readdirSync(folder)
      .filter(name => !NOT_SOURCE.test(name))
      .map(name => lastChange(join(folder, name))),
  );

function isCurrent(folder, workspace, output) {
  const built = statSync(join(folder, workspace, output), { throwIfNoEntry: false });
  const sourcesChanged = Math.max(
    lastChangeWithin(join(folder, workspace)),
    lastChange(join(folder, 'core/src')),
    lastChange(join(folder, 'package-lock.json')),
  );
  return built !== undefined && built.mtimeMs >= sourcesChanged;
}

export const webBuildIsCurrent = folder => isCurrent(folder, 'mobile', 'dist/web/index.html');

export function ensureServerBuild() {
  if (!isCurrent(ROOT, 'server', relative(join(ROOT, 'server'), SERVER_BUILD))) {
    setUp('Building the server', process.execPath, ['scripts/package/build-server.js']);
  }
}

export function ensureWebBuild() {
  if (!webBuildIsCurrent(ROOT)) {
    setUp('Building the browser app', 'npm', ['run', '--silent', 'build']);
  }
}
