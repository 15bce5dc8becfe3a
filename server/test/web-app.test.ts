import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { useServer } from './support/use-server';

const folder = mkdtempSync(join(tmpdir(), 'lookbook-web-'));
const webRoot = join(folder, 'web');
mkdirSync(join(webRoot, 'assets'), { recursive: true });
writeFileSync(join(folder, 'outside.txt'), 'Private');
writeFileSync(join(webRoot, 'index.html'), '<title>Lookbook</title>');
writeFileSync(join(webRoot, 'assets/app-1a2b.js'), 'start()');
writeFileSync(join(webRoot, 'assets/app-1a2b.js.br'), brotliCompressSync('start()'));
afterAll(() => rmSync(folder, { recursive: true }));

describe('the browser app', () => {
  const server = useServer({ webRoot });
  const get = (path, headers = {}) => fetch(server.url + path, { headers });

  it.each(['/', '/worn', '/pieces/size%201.5?ownerId=1'])('opens at %s', async path => {
    const page = await get(path, { accept: 'text/html' });
    expect([page.status, await page.text()]).toEqual([200, '<title>Lookbook</title>']);
    expect(page.headers.get('cache-control')).toContain('no-cache');
    expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(page.headers.get('content-security-policy')).not.toContain('upgrade-insecure');
  });

  it('serves hashed files compressed and for good', async () => {
    const file = await get('/assets/app-1a2b.js', { 'accept-encoding': 'br' });
    expect(await file.text()).toBe('start()');
    expect(file.headers.get('content-encoding')).toBe('br');
    expect(file.headers.get('cache-control')).toContain('immutable');
  });

  it.each(['/assets/gone.js', '/api/v2/looks', '/favicon.ico', '/..%2Foutside.txt', '/%00.txt'])(
    'refuses %s in the usual shape',
    async path => {
      const answer = await get(path);
      expect([400, 404]).toContain(answer.status);
      expect((await answer.json()).error.code).toMatch(/not_found|invalid/);
    },
  );
});

describe('without a browser build', () => {
  const server = useServer({ webRoot: join(folder, 'missing') });

  it('the API still answers', async () => {
    expect((await fetch(`${server.url}/worn`)).status).toBe(404);
    expect((await fetch(`${server.url}/api/v1/health`, { method: 'HEAD' })).status).toBe(204);
  });
});
