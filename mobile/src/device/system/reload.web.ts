const keyOf = (name: string) => `lookbook.kept.${name}`;

/** Someone who opens the address anew expects the top of the page, unfiltered. */
const isNewVisit = () =>
  (performance.getEntriesByType('navigation') as PerformanceNavigationTiming[])[0]?.type ===
  'navigate';

export function takeKept<Value>(name: string): Value | undefined {
  try {
    const kept = sessionStorage.getItem(keyOf(name));
    sessionStorage.removeItem(keyOf(name));
    return kept === null || isNewVisit() ? undefined : JSON.parse(kept);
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
