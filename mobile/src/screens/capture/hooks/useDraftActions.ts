import { useState } from 'react';
import { useAppNavigation } from '#/navigation/types';
import type { LookFields, LookForm } from '#/state/drafts/fields';
import { type LookDraft } from '#/state/drafts/look-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { attempt, showToast } from '#/state/session/toasts';

/** The ways to change, discard and save the draft that a screen has open. */
export function useDraftActions(draft: LookDraft) {
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const [saving, setSaving] = useState(false);
  const leave = () => navigation.isFocused() && navigation.goBack();

  const changeForm = (change: (form: LookForm) => LookForm) =>
    store.update(draft, ({ value }) => ({ value: change(value) }));

  return {
    saving,
    changeForm,
    change: (changes: Partial<LookFields>) =>
      changeForm(form => ({
        ...form,
        fields: { ...form.fields, ...changes },
        ...(changes.kind && { kindIsChosen: true }),
      })),
    discard: () => {
      store.discard(draft);
      leave();
    },
    /** Leaves the screen once `handOver` has taken the draft. */
    save: async (handOver: () => Promise<void>, confirmation?: string) => {
      const wasImport = draft.kind === 'import';
      setSaving(true);
      const taken = (await attempt(handOver())) && (wasImport || !store.find(draft));
      if (!taken) return setSaving(false);
      leave();
      if (confirmation) showToast(confirmation);
    },
  };
}
