/** The address would reopen the screen that failed, and its code may be from an older release. */
export const returnHome = (_remount: () => void) => window.location.assign('/');
