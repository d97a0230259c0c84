/* global self, caches, build */
// Keeps the app's own files, so that it opens without a network. The build defines `build`.

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(build.version).then((cache) => cache.addAll(build.files)));
  self.skipWaiting();
});

self.addEventListener('activate', (event) => {
  event.waitUntil(takeOver());
});

async function takeOver() {
  // The build before this one stays, for tabs that are still running it.
  const older = (await caches.keys()).filter((version) => version !== build.version).slice(0, -1);
  await Promise.all(older.map((version) => caches.delete(version)));
  await self.clients.claim();
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.origin || request.method !== 'GET' || pathname.startsWith('/api/')) return;
  event.respondWith(request.mode === 'navigate' ? newestPage(request) : keptFile(request));
});

async function newestPage(request) {
  try {
    return await fetch(request, { signal: AbortSignal.timeout(3000) });
  } catch {
    return caches.match('/index.html', { cacheName: build.version, ignoreVary: true });
  }
}

async function keptFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}
