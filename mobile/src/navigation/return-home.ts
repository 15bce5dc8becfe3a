/** A navigator that mounts afresh starts at home. */
export const returnHome = (remount: () => void) => remount();
