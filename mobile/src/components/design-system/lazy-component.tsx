import { type ComponentType, createContext, use, useEffect, useState } from 'react';
import { backoffDelay } from '#/api/backoff';
import { logAs } from '#/device/system/log';

/** How the app tells the user that a part's code is late, and whether it may yet come. */
export const LateCode = createContext<{ announce: () => void; isOffline: () => boolean }>({
  announce: () => {},
  isOffline: () => false,
});

interface Options {
  waitMs?: number;
  /** For a part that the user has not asked for: a failure to load is retried and never shown. */
  quiet?: boolean;
}

/** For a minor part of the first screen, whose code would hold up the photos. */
export const AFTER_FIRST_PHOTOS: Options = { waitMs: 700, quiet: true };

/** With the server in reach, code that keeps failing is broken or from an older release. */
const ATTEMPTS_WHILE_ONLINE = 3;

const notYetLoaded: (() => Promise<unknown>)[] = [];

/**
 * A component whose code loads when it is first shown, or earlier through `preloadComponents`.
 * Unlike `React.lazy` it never suspends: React holds a Suspense fallback for 300 ms, even when
 * the code has already arrived. In a browser that has lost its connection, it waits for it.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  { waitMs = 0, quiet }: Options = {},
) {
  let loaded: ComponentType<Props> | undefined;
  const fetchCode = async () => (loaded ??= await load());
  notYetLoaded.push(fetchCode);

  return function Lazy(props: Props) {
    const { announce, isOffline } = use(LateCode);
    const [{ Component, failures = 0, error }, setState] = useState<{
      Component?: ComponentType<Props>;
      failures?: number;
      error?: unknown;
    }>({ Component: loaded });

    useEffect(() => {
      if (Component) return;
      if (failures === 1 && !quiet) announce();
      const givesUp = () => !quiet && failures + 1 >= ATTEMPTS_WHILE_ONLINE && !isOffline();
      const show = () =>
        fetchCode().then(
          arrived => setState({ Component: arrived }),
          (cause: unknown) => setState({ failures: failures + 1, error: givesUp() && cause }),
        );
      const delay = failures ? backoffDelay(failures) : waitMs;
      if (delay === 0) return void show();
      const timer = setTimeout(show, delay);
      return () => clearTimeout(timer);
    }, [Component, failures, announce, isOffline]);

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
    await next().catch(logAs('preload'));
  }
}
