import QuickLRU from 'quick-lru';

/** A browser draws a picture in the very frame that names it only while something holds it. */
const held = new QuickLRU<string, HTMLImageElement>({ maxSize: 200 });

function load(uri: string): Promise<unknown> | undefined {
  if (held.get(uri)) return;
  const image = new Image();
  held.set(uri, image);
  return new Promise(done => {
    image.onload = image.onerror = done;
    image.src = uri;
  });
}

export async function loadPictures(uris: readonly string[]): Promise<void> {
  await Promise.all(uris.map(load));
}
