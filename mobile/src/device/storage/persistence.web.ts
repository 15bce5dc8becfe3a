/** Otherwise a browser that is short of space may evict the queue with the rest of the site's data. */
export async function askForLastingStorage(): Promise<void> {
  // Browsers offer this only over HTTPS and on localhost.
  if ('storage' in navigator) await navigator.storage.persist();
}
