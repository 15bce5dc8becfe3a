/**
 * What `keepForReload` held under this name when the page was reloaded. It is given out once.
 * A phone has no reload, and starts afresh.
 */
export function takeKept<Value>(_name: string): Value | undefined {
  return undefined;
}

/** Reads the value as the page goes away. Returns the way to stop. */
export function keepForReload(_name: string, _read: () => unknown): () => void {
  return () => undefined;
}
