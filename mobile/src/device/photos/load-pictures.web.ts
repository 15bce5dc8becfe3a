const MOST_HELD = 300;

/** A browser draws a picture in the very frame that names it only while something holds it. */
const held = new Map<string, HTMLImageElement>();

function load(uri: string): Promise<unknown> | undefined {
  const image = held.get(uri) ?? new Image();
  held.delete(uri);
  held.set(uri, image);
  if (image.src) return;
  return new Promise(done => {
    image.onload = image.onerror = done;
    image.src = uri;
  });
}

export async function loadPictures(uris: readonly string[]): Promise<void> {
  const loads = uris.map(load);
  for (const oldest of [...held.keys()].slice(0, -MOST_HELD)) held.delete(oldest);
  await Promise.all(loads);
}
