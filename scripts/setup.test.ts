import { mkdirSync, mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { matchesLockfile, webBuildIsCurrent } from './setup.js';

let folder;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'lookbook-setup-'));
  return () => rmSync(folder, { recursive: true });
});

function write(path, content = {}) {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), JSON.stringify(content));
}

describe('the installed packages', () => {
  const installed = packages => write('node_modules/.package-lock.json', { packages });

  beforeEach(() => {
    write('package-lock.json', {
      packages: {
        '': { version: '1.0.0' },
        'node_modules/zod': { version: '4.0.0' },
        'node_modules/fsevents': { version: '2.0.0', optional: true },
      },
    });
  });

  it('are current without the optional packages of other systems', () => {
    installed({ 'node_modules/zod': { version: '4.0.0' } });
    expect(matchesLockfile(folder)).toBe(true);
  });

  it('are stale when there are none, one is missing or one has another version', () => {
    expect(matchesLockfile(folder)).toBe(false);
    installed({});
    expect(matchesLockfile(folder)).toBe(false);
    installed({ 'node_modules/zod': { version: '3.0.0' } });
    expect(matchesLockfile(folder)).toBe(false);
  });
});

describe('the browser build', () => {
  beforeEach(() => {
    ['package-lock.json', 'core/src/dates.ts', 'mobile/src/App.tsx'].forEach(path => write(path));
    for (const path of readdirSync(folder, { recursive: true }))
      utimesSync(join(folder, path), 1, 1);
    write('mobile/dist/web/index.html');
    utimesSync(join(folder, 'mobile/dist/web/index.html'), 2, 2);
  });

  it('stays current when only native projects and bundles change', () => {
    write('mobile/ios/Podfile');
    write('mobile/build/index.bundle');
    expect(webBuildIsCurrent(folder)).toBe(true);
  });

  it.each([
    ['the app changes', () => write('mobile/src/App.tsx')],
    ['core changes', () => write('core/src/dates.ts')],
    ['a package changes', () => write('package-lock.json')],
    ['a source file is deleted', () => rmSync(join(folder, 'mobile/src/App.tsx'))],
    ['it is missing', () => rmSync(join(folder, 'mobile/dist'), { recursive: true })],
  ])('is stale when %s', (_, change) => {
    change();
    expect(webBuildIsCurrent(folder)).toBe(false);
  });
});
