const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

let answer;

/** Says how the position request ends. Untold, the user denies it. */
export const location = {
  grant: (latitude, longitude) => (answer = { coords: { latitude, longitude } }),
  /** 1 denied, 2 unavailable, 3 timeout. */
  fail: code => (answer = { code, message: `Location error ${code}`, ...CODES }),
  reset: () => location.fail(CODES.PERMISSION_DENIED),
};

export default {
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((onPosition, onError) => {
    queueMicrotask(() => (answer.coords ? onPosition(answer) : onError?.(answer)));
  }),
};
