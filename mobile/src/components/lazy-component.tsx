import { useEffect, useState, type ComponentType } from 'react';

/** The wait for a minor part of the first screen, whose code would hold up the photos. */
export const AFTER_FIRST_PHOTOS_MS = 700;

const notYetLoaded: (() => Promise<unknown>)[] = [];

/**
 * A component whose code loads when it is first shown, or earlier through `preloadComponents`.
 * Unlike `React.lazy` it never suspends: React holds a Suspense fallback for 300 ms, even when
 * the code has already arrived.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  waitMs = 0,
) {
  let loaded: ComponentType<Props> | undefined;
  const fetchCode = async () => (loaded ??= await load());
  notYetLoaded.push(fetchCode);

  return function Lazy(props: Props) {
    const [{ Component, error }, setState] = useState<{
      Component?: ComponentType<Props>;
      error?: unknown;
    }>({ Component: loaded });

    useEffect(() => {
      if (Component) return;
      const show = () =>
        fetchCode().then(
          arrived => setState({ Component: arrived }),
          (cause: unknown) => setState({ error: cause }),
        );
      if (waitMs === 0) return void show();
      const timer = setTimeout(show, waitMs);
      return () => clearTimeout(timer);
    }, [Component]);

    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  };
}

/** A sheet or dialog that costs nothing until it is first opened, and then stays mounted. */
export function lazyOverlay<Props extends { visible: boolean }>(
  load: () => Promise<ComponentType<Props>>,
) {
  const Lazy = lazyComponent(load);
  return function LazyOverlay(props: Props) {
    const [wasOpened, setWasOpened] = useState(false);
    if (props.visible && !wasOpened) setWasOpened(true);
    return wasOpened ? <Lazy {...props} /> : null;
  };
}

/** Loads the remaining screens one by one, so that they open at once and without a connection. */
export async function preloadComponents() {
  for (let next = notYetLoaded.shift(); next; next = notYetLoaded.shift()) {
    // A failure here shows when the component is needed and fails again.
    await next().catch(() => undefined);
  }
}
