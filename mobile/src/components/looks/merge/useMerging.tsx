import { useState } from 'react';
import { useOverlay } from '#/components/design-system/useOverlay';
import type { LookView } from '#/state/lookbook/lookbook';
import {
  isPastLimit,
  type MergeChoices,
  planMerge,
  type PlannedMerge,
} from '#/state/merging/merges';
import { showToast } from '#/state/session/toasts';
import { t } from '#/translations';
import { MergeChoicesSheet } from './MergeChoicesSheet';

type OnReady = (merges: PlannedMerge[]) => unknown;

/** Readies groups of Looks for merging, and first asks what stays wherever one is past a limit. */
export function useMerging() {
  const overlay = useOverlay();
  const [asked, setAsked] = useState<{ merges: PlannedMerge[]; onReady: OnReady }>();
  const tooFull = asked?.merges.find(isPastLimit);

  function prepare(groups: readonly (readonly LookView[])[], onReady: OnReady) {
    const merges = groups.flatMap(looks => planMerge(looks) ?? []);
    if (merges.length < groups.length) return showToast(t('merging.twoByStylists'));
    if (!merges.some(isPastLimit)) return void onReady(merges);
    setAsked({ merges, onReady });
    overlay.open();
  }

  function choose(choices: MergeChoices) {
    if (!asked) return;
    const merges = asked.merges.map(merge => (merge === tooFull ? { ...merge, choices } : merge));
    if (merges.some(isPastLimit)) setAsked({ ...asked, merges });
    else overlay.closeThen(() => asked.onReady(merges));
  }

  return {
    prepare,
    sheet: tooFull && <MergeChoicesSheet {...overlay.props} merge={tooFull} onChoose={choose} />,
  };
}
