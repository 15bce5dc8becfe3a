export const up = (): Promise<void> => Promise.resolve();
