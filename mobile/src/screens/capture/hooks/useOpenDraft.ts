import { useEffect, useState } from 'react';
import { newId } from '#/device/system/ids';
import { useAppNavigation } from '#/navigation/types';
import { type Draft, holdsWork } from '#/state/drafts/draft';
import type { LookFields } from '#/state/drafts/fields';
import { saveDraft } from '#/state/drafts/save-draft';
import { useDrafts, useDraftStore } from '#/state/drafts/useDrafts';
import { attempt, showToast } from '#/state/session/toasts';
import { t } from '#/translations';

/**
 * The draft that a screen works on. `begin` makes it when there is none to continue, and may
 * answer undefined until it has what it needs.
 */
export function useOpenDraft(
  givenId: string | undefined,
  begin: (id: string) => Draft | undefined,
): Draft | undefined {
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const { loaded, drafts } = useDrafts();
  const [id] = useState(() => givenId ?? newId());
  const current = drafts.find(draft => draft.id === id);

  // A draft that has been saved or discarded stays on the screen while that slides away.
  const [shown, setShown] = useState(current);
  if (current && current !== shown) setShown(current);

  useEffect(() => {
    const begun = loaded && !shown && !store.find(id) && begin(id);
    if (begun) store.add(begun);
  });

  useEffect(() => {
    // With the id in the browser's address, a reload finds the same draft.
    if (!givenId) navigation.setParams({ draftId: id });
  }, [navigation, givenId, id]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const left = store.find(id);
        if (!left || !holdsWork(left)) return store.discard(id);
        // The lookbook offers the draft at once, just where a toast would lie.
        if (navigation.getState().routes.at(-2)?.name === 'Lookbook') return;
        const onPress = () => store.discard(id);
        const discard = { testID: 'draft-toast-discard', label: t('common.discard'), onPress };
        // A new Look's draft goes only after a question, since its photos are lost with it.
        showToast(t('capture.draft.kept'), ...(left.type === 'edit' ? [discard] : []));
      }),
    [navigation, store, id],
  );

  return current ?? shown;
}

export function useDraftActions(draft: Draft) {
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const [saving, setSaving] = useState(false);
  const leave = () => navigation.isFocused() && navigation.goBack();

  return {
    saving,
    change: (changes: Partial<LookFields>) =>
      store.update(draft.id, ({ fields }) => ({ fields: { ...fields, ...changes } })),
    discard: () => {
      store.discard(draft.id);
      leave();
    },
    save: async (confirmation: string) => {
      setSaving(true);
      const queued = (await attempt(saveDraft(store, draft))) && !store.find(draft.id);
      if (!queued) return setSaving(false);
      leave();
      showToast(confirmation);
    },
  };
}
