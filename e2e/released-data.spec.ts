// Each folder in releases/ holds what that release left behind, offline, in a browser and on its
// server. Add one with each release, and never change one.
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sqliteFile } from '../server/src/database/sqlite';
import { caller } from '../server/test/support/caller';
import { expect, succeeded, tap, test as base } from './support';
import { storeSession } from './support/phone';

const RELEASES = join(import.meta.dirname, 'releases');

/** Runs in the page. A photo is kept as a data address. */
async function fillDatabases(databases) {
  const valueOf = text => {
    const [, type, base64] = /^data:(.+);base64,(.*)/.exec(text) ?? [];
    return type ? new Blob([Uint8Array.from(atob(base64), c => c.charCodeAt(0))], { type }) : text;
  };
  for (const [name, entries] of Object.entries(databases)) {
    const opening = indexedDB.open(name, 1);
    opening.onupgradeneeded = () => {
      const store = opening.result.createObjectStore(
        name.startsWith('photos.') ? 'files' : 'entries',
      );
      for (const [key, text] of Object.entries(entries)) store.put(valueOf(text), key);
    };
    await new Promise(stored => (opening.onsuccess = () => stored(opening.result.close())));
  }
}

for (const release of readdirSync(RELEASES)) {
  const kept = name => join(RELEASES, release, name);
  const device = readFileSync(kept('device.json'), 'utf8');
  const { savedAt, secret } = JSON.parse(device);
  const now = new Date(Date.parse(savedAt) + 60_000);

  const test = base.extend({
    serverOptions: async ({}, use) => {
      const dataDir = mkdtempSync(join(tmpdir(), 'lookbook-release-'));
      cpSync(kept('images'), join(dataDir, 'images'), { recursive: true });
      writeFileSync(sqliteFile(dataDir), gunzipSync(readFileSync(kept('lookbook.sqlite.gz'))));
      await use({ dataDir, now: () => now });
      rmSync(dataDir, { recursive: true });
    },
  });

  test(`a device that release ${release} left opens whole offline, and then syncs`, async ({
    page,
    context,
    server,
    faults,
  }) => {
    const portOf = url => `-${new URL(url).port}.`;
    await page.clock.setSystemTime(now);
    await storeSession(page, server.url, secret);
    await page.evaluate(
      fillDatabases,
      JSON.parse(device.replaceAll(portOf(secret.serverUrl), portOf(server.url))).databases,
    );
    const client = caller(server, secret.token);
    const onServer = async () => succeeded(await client.get('/sync'));
    const before = await onServer();
    const [saved, edited] = ['Saved notes', 'Before'].map(notes =>
      before.looks.find(look => look.notes === notes),
    );

    faults.allow(/WebSocket/);
    await context.route(/\/api\/v1\//, route => route.abort());
    await page.routeWebSocket(/\/socket$/, socket =>
      isOffline ? socket.close() : socket.connectToServer(),
    );
    let isOffline = true;
    await page.goto('/');
    await expect(page.getByTestId(/^look-tile-/).locator('img')).toHaveCount(3);
    await tap(page, 'lookbook-add');
    await page
      .getByTestId('add-look-sheet')
      .getByTestId('draft-continue')
      .filter({ hasText: 'Unfinished Look' })
      .click();
    await expect(page.getByTestId('look-form-notes')).toHaveValue('Drafted Look');
    await expect(page.getByTestId('look-form-photo')).toBeVisible();
    await page.goto(`/look-form?lookId=${saved.id}`);
    await expect(page.getByTestId('look-form-notes')).toHaveValue('Drafted edit');
    await page.goto('/threads');
    await expect(page.getByTestId(/^message-/)).toContainText('Unsent message');
    await expect(page.getByTestId(/^thread-row-/)).toContainText('Draft: Half a message');

    isOffline = false;
    await context.unrouteAll();
    await page.reload();
    await page.getByTestId(/^unsent-retry-/).click();
    await expect
      .poll(async () => {
        const { looks, messages, photos } = await onServer();
        return {
          looks: looks.map(look => [look.notes, look.moodTags, look.wearCount]).sort(),
          messages: messages.map(message => [message.text, message.imageKey !== null]).sort(),
          covers: photos
            .filter(photo => photo.lookId === edited.id)
            .map(photo => photo.imageKey === edited.imageKey),
        };
      })
      .toEqual({
        looks: [
          ['Queued Look', [], 0],
          ['Queued notes', ['cosy'], 0],
          ['Saved notes', [], 2],
        ],
        messages: [
          ['Sent advice', false],
          ['Unsent message', true],
        ],
        covers: [false],
      });
  });
}
