/* global self, caches, APP_FILES, VERSION */
// Lets the browser build start without a connection. It keeps the app's own files, never data.
// The `offline-start` plugin puts APP_FILES and VERSION in front of this text.
const CACHE = `app-${VERSION}`;
const PAGE_TIMEOUT_MS = 3000;

async function dropOlderVersions() {
  const older = (await caches.keys()).filter(name => name !== CACHE);
  await Promise.all(older.map(name => caches.delete(name)));
}

/** The server first, so that an upgrade shows at the next load. */
async function page(request) {
  const kept = await caches.match('/', { ignoreVary: true });
  if (!kept) return fetch(request);
  const fresh = fetch(request).then(
    answer => (answer.status < 500 ? answer : kept),
    () => kept,
  );
  return Promise.race([fresh, new Promise(done => setTimeout(done, PAGE_TIMEOUT_MS, kept))]);
}

/** An asset's name holds its hash, so a kept one is never stale. */
async function asset(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', event => {
  event.waitUntil(caches.open(CACHE).then(cache => cache.addAll(['/', ...APP_FILES])));
});

// A new version activates once no tab runs the old one, whose screens may still have to load.
self.addEventListener('activate', event => {
  event.waitUntil(dropOlderVersions().then(() => self.clients.claim()));
});

self.addEventListener('fetch', event => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (pathname.startsWith('/assets/')) event.respondWith(asset(request));
  else if (request.mode === 'navigate' && !pathname.startsWith('/api/')) {
    event.respondWith(page(request));
  }
});
