import { coarsePosition, type Position } from '@lookbook/core/weather/position';

export type LocationOutcome =
  | { status: 'found'; position: Position }
  /** Reading the position would show the system's prompt, which only a tap may cause. */
  | { status: 'unasked' }
  | { status: 'denied' }
  /** Allowed, or not refused, but the device cannot tell where it is. */
  | { status: 'unavailable' };

const PERMISSION_DENIED = 1;
// iOS counts the time that its prompt is open towards the timeout.
const OPTIONS = { enableHighAccuracy: false, timeout: 30_000, maximumAge: 30 * 60_000 };

interface PositionSource {
  getCurrentPosition(
    onFound: (found: { coords: { latitude: number; longitude: number } }) => void,
    onFailure: (failure: { code: number }) => void,
    options: typeof OPTIONS,
  ): void;
}

/** The exact position ends here: the rest of the app sees only the coarse one. */
export const locateWith = (source: PositionSource): Promise<LocationOutcome> =>
  new Promise(resolve =>
    source.getCurrentPosition(
      ({ coords }) => {
        const position = coarsePosition({ lat: coords.latitude, lon: coords.longitude });
        resolve({ status: 'found', position });
      },
      ({ code }) => resolve({ status: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      OPTIONS,
    ),
  );
