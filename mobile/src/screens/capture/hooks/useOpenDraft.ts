import { useEffect, useState } from 'react';
import { newId } from '#/device/system/ids';
import { useAppNavigation } from '#/navigation/types';
import { holdsWork, isUnusable } from '#/state/drafts/draft';
import type { LookFields } from '#/state/drafts/fields';
import { type LookDraft } from '#/state/drafts/look-draft';
import { saveDraft } from '#/state/drafts/save-draft';
import { useDrafts, useDraftStore } from '#/state/drafts/useDrafts';
import { attempt, showToast } from '#/state/session/toasts';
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
  const [id] = useState(() => givenId ?? newId());
  const current = store.find({ kind, id });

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
    // With the id in the browser's address, a reload finds the same draft.
    if (!givenId) navigation.setParams({ draftId: id });
  }, [navigation, givenId, id]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const left = store.find({ kind, id });
        if (!left || !holdsWork(left)) return store.discard({ kind, id });
        // The lookbook offers the draft at once, just where a toast would lie.
        if (navigation.getState().routes.at(-2)?.name === 'Lookbook') return;
        const onPress = () => store.discard({ kind, id });
        const discard = { testID: 'draft-toast-discard', label: t('common.discard'), onPress };
        // Only what was typed just now goes without a question.
        const isSlight = kind === 'edit' && !foundWork && left.photos.every(isUnusable);
        showToast(t('capture.draft.kept'), ...(isSlight ? [discard] : []));
      }),
    [navigation, store, kind, id, foundWork],
  );

  return current ?? shown;
}

export function useDraftActions(draft: LookDraft) {
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const [saving, setSaving] = useState(false);
  const leave = () => navigation.isFocused() && navigation.goBack();

  return {
    saving,
    change: (changes: Partial<LookFields>) =>
      store.update(draft, ({ value }) => ({
        value: { ...value, fields: { ...value.fields, ...changes } },
      })),
    discard: () => {
      store.discard(draft);
      leave();
    },
    save: async (confirmation: string) => {
      setSaving(true);
      const queued = (await attempt(saveDraft(store, draft))) && !store.find(draft);
      if (!queued) return setSaving(false);
      leave();
      showToast(confirmation);
    },
  };
}
