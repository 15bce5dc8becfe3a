import { useEffect } from 'react';
import { choiceKey } from '#/device/storage/account-space';
import { logAs } from '#/device/system/log';
import { useImportedCount } from '#/state/drafts/imports';
import type { LookView } from '#/state/lookbook/lookbook';
import { createForSignIn, signInSignal } from '#/state/session/lifetime';
import { session } from '#/state/session/session';

const KEY = choiceKey('repeatsPutAway');

const useNewestPutAway = createForSignIn<string | undefined>(() => undefined);

async function load() {
  const signIn = signInSignal();
  const stored = await session().space.preferences.getMany([KEY]);
  if (!signIn.aborted) useNewestPutAway.setState(known => known ?? stored[KEY] ?? '', true);
}

/** Repeats among Looks added up to this time are not announced. Undefined until it is read. */
export function usePutAwayUpTo(): string | undefined {
  useEffect(() => void load().catch(logAs('repeats.load')), []);
  return useNewestPutAway();
}

export const forgetEndedImport = () => useImportedCount.setState(0);

export function putRepeatsAway(looks: readonly LookView[]): void {
  const newest = looks.reduce((time, { createdAt }) => (createdAt > time ? createdAt : time), '');
  useNewestPutAway.setState(newest, true);
  forgetEndedImport();
  session()
    .space.preferences.setMany({ [KEY]: newest })
    .catch(logAs('repeats.store'));
}
