export function watchConnectivity(
  _healthUrl: string,
  listener: (online: boolean) => void,
): () => void {
  const watching = new AbortController();
  const report = () => {
    if (!watching.signal.aborted) listener(navigator.onLine);
  };
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  queueMicrotask(report);
  return () => watching.abort();
}

export function watchForeground(listener: () => void): () => void {
  const report = () => {
    if (document.visibilityState === 'visible') listener();
  };
  document.addEventListener('visibilitychange', report);
  return () => document.removeEventListener('visibilitychange', report);
}
