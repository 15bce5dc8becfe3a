import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensureInstalled, ROOT } from '../setup.js';

const SQLITE = join(ROOT, 'node_modules/better-sqlite3');

/**
 * Packs the checkout's SQLite into `folder` as a prebuilt binary, and returns the setting that
 * makes installs take it. Where none can be downloaded, each would compile its own for minutes.
 */
export function shareSqlite(folder: string) {
  ensureInstalled();
  const { version } = JSON.parse(readFileSync(join(SQLITE, 'package.json'), 'utf8'));
  const { platform, arch, versions } = process;
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  const binary = 'build/Release/better_sqlite3.node';
  execFileSync('tar', ['-czf', join(folder, name), '-C', SQLITE, binary]);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}
