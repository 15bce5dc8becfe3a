import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { caller } from './support/caller';
import { useServer } from './support/use-server';

const textAt = async url => (await fetch(url)).text();

describe('with no settings', () => {
  const server = useServer();

  it('anybody can read the pages that /about names, and how to delete an account', async () => {
    const about = (await caller(server).get('/about')).body;
    expect(about.signUp).toBe('open');
    expect(await textAt(about.privacyUrl)).toContain('What is stored');
    expect(await textAt(about.termsUrl)).toContain('no tolerance for abuse');
    expect(await textAt(about.supportUrl)).toContain('A forgotten password');
    expect(await textAt(`${server.url}/delete-account`)).toContain('You do not need the app');
  });
});

describe('the operator', () => {
  const termsUrl = 'https://example.com/terms';
  const server = useServer({
    termsUrl,
    supportEmail: 'help@example.com',
    publicUrl: 'https://lookbook.example.com',
  });

  it('can link past a page', async () => {
    const about = (await caller(server).get('/about')).body;
    expect(about).toMatchObject({ termsUrl, privacyUrl: 'https://lookbook.example.com/privacy' });
    const { headers } = await fetch(`${server.url}/terms`, { redirect: 'manual' });
    expect(headers.get('location')).toBe(termsUrl);
    expect(await textAt(`${server.url}/support`)).toContain('mailto:help@example.com');
  });

  it('can replace one, which may run no script', async () => {
    await mkdir(join(server.dataDir, 'pages'));
    await writeFile(join(server.dataDir, 'pages', 'privacy.html'), '<p>Our own</p>');
    const answer = await fetch(`${server.url}/privacy`);
    expect(await answer.text()).toBe('<p>Our own</p>');
    expect(answer.headers.get('content-security-policy')).toContain("default-src 'none'");
  });
});
