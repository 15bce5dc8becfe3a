import { create } from 'zustand';
import { useAccount } from '#/state/session/account';

export interface NoteDraft {
  text: string;
  /** The notes that the typing started from. */
  base: string;
}

/** Typed notes that are not saved yet, by Look. They outlast the screen if they cannot be saved. */
export const useNoteDrafts = create<Record<string, NoteDraft | undefined>>(() => ({}));

useAccount.subscribe(({ status }) => {
  if (status !== 'signedIn') useNoteDrafts.setState({}, true);
});
