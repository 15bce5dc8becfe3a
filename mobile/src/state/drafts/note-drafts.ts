import { createForSignIn } from '#/state/session/lifetime';

export interface NoteDraft {
  text: string;
  /** The notes that the typing started from. */
  base: string;
}

/** Typed notes that are not saved yet, by Look. They outlast the screen if they cannot be saved. */
export const useNoteDrafts = createForSignIn<Record<string, NoteDraft | undefined>>(() => ({}));
