type Release = () => void;

/** After a reload, the page that went away may hold on for a moment. */
const RELOAD_GRACE_MS = 700;
const ANSWER_WAIT_MS = 150;

function claimLock(name: string, onWaiting: () => void): Promise<Release> {
  return new Promise((resolve, reject) => {
    let granted = false;
    const notice = setTimeout(async () => {
      // On a busy page this timer can run ahead of a grant that is on its way.
      const { pending = [] } = await navigator.locks.query();
      if (!granted && pending.some(lock => lock.name === name)) onWaiting();
    }, RELOAD_GRACE_MS);
    const hold = () => {
      granted = true;
      clearTimeout(notice);
      return new Promise<void>(release => resolve(() => release()));
    };
    navigator.locks.request(name, hold).catch(reject);
  });
}

/** Asks the other tabs until none objects: the holder does, and so does any earlier claimant. */
async function claimByAsking(name: string, onWaiting: () => void): Promise<Release> {
  const channel = new BroadcastChannel(name);
  const ticket = Date.now() + Math.random();
  let holding = false;
  let refused = false;
  channel.onmessage = ({ data }: MessageEvent<{ asks?: number; refuses?: number }>) => {
    if (data.refuses === ticket) refused = true;
    if (data.asks && (holding || ticket < data.asks)) channel.postMessage({ refuses: data.asks });
  };
  for (let round = 0; !holding; round++) {
    if (round === 1) onWaiting();
    refused = false;
    channel.postMessage({ asks: ticket });
    await new Promise(done => setTimeout(done, round ? RELOAD_GRACE_MS : ANSWER_WAIT_MS));
    holding = !refused;
  }
  return () => channel.close();
}

export function claimInstance(name: string, onWaiting: () => void): Promise<Release> {
  // Browsers withhold Web Locks from plain-HTTP pages, such as a server on a home network.
  return window.isSecureContext ? claimLock(name, onWaiting) : claimByAsking(name, onWaiting);
}
