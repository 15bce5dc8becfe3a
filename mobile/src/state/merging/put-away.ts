import * as z from 'zod';
import { logAs } from '#/device/system/log';
import { useImportedCount } from '#/state/drafts/imports';
import type { LookView } from '#/state/lookbook/lookbook';
import { deviceChoice } from '#/state/session/device-choice';

const newestPutAway = deviceChoice('repeatsPutAway', z.string(), '');

/** Repeats among Looks added up to this time are not announced. Undefined until it is read. */
export const usePutAwayUpTo = newestPutAway.useValue;

export const forgetEndedImport = () => useImportedCount.setState(0);

export function putRepeatsAway(looks: readonly LookView[]): void {
  const newest = looks.reduce((time, { createdAt }) => (createdAt > time ? createdAt : time), '');
  forgetEndedImport();
  newestPutAway.change(() => newest).catch(logAs('repeats.store'));
}
