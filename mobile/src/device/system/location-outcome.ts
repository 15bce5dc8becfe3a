import { coarsePosition, type Position } from '@lookbook/core/weather/position';

export type LocationOutcome =
  | { status: 'found'; position: Position }
  /** Reading the position would show the system's prompt, which only a tap may cause. */
  | { status: 'unasked' }
  | { status: 'denied' }
  /** A page on plain HTTP, which browsers tell no position. */
  | { status: 'insecure' }
  /** Allowed, or not refused, but the device cannot tell where it is. */
  | { status: 'unavailable' };

const PERMISSION_DENIED = 1;
const TIMEOUT = 3;
// iOS counts the time that its prompt is open towards the timeout.
const OPTIONS = { enableHighAccuracy: false, timeout: 30_000, maximumAge: 30 * 60_000 };

interface PositionSource {
  getCurrentPosition(
    onFound: (found: { coords: { latitude: number; longitude: number } }) => void,
    onFailure: (failure: { code: number }) => void,
    options: typeof OPTIONS,
  ): void;
}

/**
 * The exact position ends here: the rest of the app sees only the coarse one. With `unaskedAfter`,
 * that many milliseconds of silence mean that the permission has to be asked for.
 */
export const locateWith = (
  source: PositionSource,
  unaskedAfter?: number,
): Promise<LocationOutcome> =>
  new Promise(resolve =>
    source.getCurrentPosition(
      ({ coords }) => {
        const position = coarsePosition({ lat: coords.latitude, lon: coords.longitude });
        resolve({ status: 'found', position });
      },
      ({ code }) => {
        if (code === TIMEOUT && unaskedAfter) resolve({ status: 'unasked' });
        else resolve({ status: code === PERMISSION_DENIED ? 'denied' : 'unavailable' });
      },
      { ...OPTIONS, timeout: unaskedAfter ?? OPTIONS.timeout },
    ),
  );
