import { useEffect, useState } from 'react';
import { useDraftId, useOnLeavingDraft } from '#/components/capture/useDraftScreen';
import { useAppNavigation } from '#/navigation/types';
import { holdsWork, isUnusable } from '#/state/drafts/draft';
import { type LookDraft } from '#/state/drafts/look-draft';
import { useDrafts, useDraftStore } from '#/state/drafts/useDrafts';
import { showToast } from '#/state/session/toasts';
import { t } from '#/translations';

/**
 * The draft that a screen works on. `begin` makes it when there is none to continue, and may
 * answer undefined until it has what it needs.
 */
export function useOpenDraft(
  kind: LookDraft['kind'],
  givenId: string | undefined,
  begin: (id: string) => LookDraft | undefined,
): LookDraft | undefined {
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const { loaded } = useDrafts();
  const id = useDraftId(givenId);
  const found = store.find({ kind, id });
  const isSaved = !!found?.value.saving;
  const current = isSaved ? undefined : found;

  // A draft that has been saved or discarded stays on the screen while that slides away.
  const [shown, setShown] = useState(current);
  if (current && current !== shown) setShown(current);

  const [foundWork, setFoundWork] = useState<boolean>();
  if (current && foundWork === undefined) setFoundWork(holdsWork(current));

  useEffect(() => {
    const begun = loaded && !shown && !store.find({ kind, id }) && begin(id);
    if (begun) store.add(begun);
  });

  useEffect(() => {
    // A browser's history can lead back to an import that is under way.
    if (isSaved && !shown) navigation.goBack();
  }, [navigation, isSaved, shown]);

  useOnLeavingDraft(isOfferedNext => {
    const left = store.find({ kind, id });
    if (left?.value.saving) return;
    if (!left || !holdsWork(left)) return store.discard({ kind, id });
    if (isOfferedNext) return;
    const onPress = () => store.discard({ kind, id });
    const discard = { testID: 'draft-toast-discard', label: t('common.discard'), onPress };
    // Only what was typed just now goes without a question.
    const isSlight = kind === 'edit' && !foundWork && left.photos.every(isUnusable);
    showToast(t('capture.draft.kept'), ...(isSlight ? [discard] : []));
  });

  return current ?? shown;
}
