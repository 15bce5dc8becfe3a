import type { SimilarLooks } from '@lookbook/core/api/recognition';
import { useEffect, useState } from 'react';
import { logError } from '#/device/system/log';
import { type LookDraft, withSuggestedKind } from '#/state/drafts/look-draft';
import { recognise } from '#/state/drafts/recognise';
import { useDraftStore } from '#/state/drafts/useDrafts';

/** An import's kind is suggested from this many of its photos. */
const SAMPLE = 3;

/** The draft's first photos, once all of them are prepared. */
function sampleOf({ photos }: LookDraft): string[] {
  const first = photos.slice(0, SAMPLE);
  return first.some(photo => photo.picked) ? [] : first.flatMap(photo => photo.file ?? []);
}

/**
 * Asks the server about the draft's photo while the user carries on, and suggests its kind unless
 * they have chosen one. Gives the ids of the likeliest Looks: undefined while it asks, and null if
 * there is no answer.
 */
export function useRecognition(draft: LookDraft, wantsLooks = false): string[] | null | undefined {
  const store = useDraftStore();
  const { kind, id } = draft;
  const isWanted = wantsLooks || (kind !== 'edit' && !draft.value.kindIsChosen);
  const sample = isWanted ? sampleOf(draft).join() : '';
  const [found, setFound] = useState<{ sample: string; answer?: SimilarLooks }>();

  useEffect(() => {
    if (!sample) return;
    const asking = new AbortController();
    const ask = (file: string) =>
      recognise(store.folder, file, asking.signal).catch((error: unknown) => {
        if (!asking.signal.aborted) logError(error, 'drafts.recognise');
        return undefined;
      });
    void Promise.all(sample.split(',').map(ask)).then(answers => {
      if (asking.signal.aborted) return;
      const hasPerson = answers.map(answer => answer?.hasPerson);
      store.update({ kind, id }, ({ value }) => ({ value: withSuggestedKind(value, hasPerson) }));
      setFound({ sample, answer: answers[0] });
    });
    return () => asking.abort();
  }, [store, kind, id, sample]);

  if (found?.sample !== sample) return undefined;
  return found.answer?.looks.map(look => look.lookId) ?? null;
}
