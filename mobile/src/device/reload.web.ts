const keyOf = (name: string) => `lookbook.kept.${name}`;

export function takeKept<Value>(name: string): Value | undefined {
  try {
    const kept = sessionStorage.getItem(keyOf(name));
    sessionStorage.removeItem(keyOf(name));
    return kept === null ? undefined : JSON.parse(kept);
  } catch {
    // Where site data is blocked, the app must still start in order to say so.
    return undefined;
  }
}

export function keepForReload(name: string, read: () => unknown): () => void {
  const keep = () => sessionStorage.setItem(keyOf(name), JSON.stringify(read()));
  window.addEventListener('pagehide', keep);
  return () => window.removeEventListener('pagehide', keep);
}
